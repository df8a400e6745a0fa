import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Thumbnail } from '@/components/Thumbnail';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listObservations } from '@/db/observations/observationQueries';
import { useMediaUri } from '@/services/useMediaUri';
import type { ObservationSummary } from '@/types/observation';

import type { EditorFieldProps } from './useEditorForm';

const MAX_CANDIDATE_COUNT = 20;

interface ExistingObservationOfferProps extends EditorFieldProps {
  onSelect: (observationId: string) => void;
}

/** Appears when the chosen species is already recorded. */
export function ExistingObservationOffer({
  control,
  onSelect,
}: ExistingObservationOfferProps): ReactNode {
  const { t } = useTranslation();
  const taxonId = useWatch({ control, name: 'taxonId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: page } = useDatabaseQuery(
    ['existingObservations', taxonId],
    (database) => listObservations(database, { exactTaxonId: taxonId ?? undefined }),
    { isEnabled: taxonId !== null },
  );
  const candidates = page?.items.slice(0, MAX_CANDIDATE_COUNT) ?? [];
  if (candidates[0]?.taxon?.rank !== 'species') return null;

  function selectObservation(observationId: string): void {
    setIsSheetVisible(false);
    onSelect(observationId);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={CopyPlus}
        label={t('editor.existing.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('editor.existing.title')}
        subtitle={t('editor.existing.explanation')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          {candidates.map((observation) => (
            <CandidateRow
              key={observation.id}
              observation={observation}
              onPress={() => selectObservation(observation.id)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

interface CandidateRowProps {
  observation: ObservationSummary;
  onPress: () => void;
}

function CandidateRow({ observation, onPress }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormatter();
  const getName = useObservationName();
  const thumbUri = useMediaUri(observation.coverThumbUri);
  const sightingCount = t('common.sightingCount', { count: observation.sightingCount });

  return (
    <ListRow
      leading={<Thumbnail uri={thumbUri} />}
      title={getName(observation).text}
      subtitle={`${sightingCount} · ${formatRecent(observation.lastObservedAt)}`}
      showChevron
      onPress={onPress}
    />
  );
}
