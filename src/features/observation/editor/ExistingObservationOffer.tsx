import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listObservations } from '@/db/observations/observationQueries';

import type { EditorFieldProps } from './useEditorForm';
import { ObservationRow } from '../list/ObservationRow';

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
            <ObservationRow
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
