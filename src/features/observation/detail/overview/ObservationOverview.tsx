import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { isItalicRank } from '@/core/observation/displayName';
import { useObservationName } from '@/core/observation/useObservationName';

import { IdentifyButton } from './IdentifyButton';
import { SightingStats } from './SightingStats';
import { TaxonPath } from './TaxonPath';
import { MarkdownNotes } from '../../notes/MarkdownNotes';
import type { DisplayedObservation } from '../useDisplayedObservation';

export function ObservationOverview({
  observation,
}: {
  observation: DisplayedObservation;
}): ReactNode {
  const getObservationName = useObservationName();
  const { taxon, taxonPath, commonNames, notesMd } = observation;
  const name = getObservationName(observation);

  return (
    <>
      <View>
        <AppText variant="title" scientific={name.isItalic} accessibilityRole="header" selectable>
          {name.text}
        </AppText>
        {taxon && taxon.name !== name.text && (
          <AppText
            variant="section"
            color="onSurfaceVariant"
            scientific={isItalicRank(taxon.rank)}
            selectable
          >
            {taxon.name}
          </AppText>
        )}
        {taxon && <TaxonPath path={taxonPath} />}
      </View>
      {!taxon && <IdentifyButton observation={observation} />}
      <SightingStats observation={observation} />
      {/* A single common name is already the title. */}
      {commonNames.length > 1 && (
        <ChipGroup>
          {commonNames.map((commonName) => (
            <Chip key={commonName} label={commonName} />
          ))}
        </ChipGroup>
      )}
      {notesMd.trim() !== '' && <MarkdownNotes markdown={notesMd} />}
    </>
  );
}
