import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ObservationDetail } from '@/types/observation';

import { MergeFlow } from './MergeFlow';
import { ObservationPicker } from './ObservationPicker';
import { useMoveSighting } from './useMoveSighting';

interface MoveSightingFlowProps {
  source: ObservationDetail;
  sightingId: string;
  /** Moving the only sighting of `source` merges `source` into the target. */
  onMerged: (targetId: string) => void;
  onClose: () => void;
}

export function MoveSightingFlow({
  source,
  sightingId,
  onMerged,
  onClose,
}: MoveSightingFlowProps): ReactNode {
  const { t } = useTranslation();
  const { moveToObservation, moveToNewObservation } = useMoveSighting(source, sightingId);

  if (source.sightingCount === 1) {
    return (
      <MergeFlow
        source={source}
        notice={t('repair.move.onlySighting')}
        onMerged={onMerged}
        onClose={onClose}
      />
    );
  }

  return (
    <ObservationPicker
      title={t('repair.move.pickerTitle')}
      source={source}
      header={
        <Card>
          <ListRow
            leading={<Thumbnail uri={null} fallbackIcon={Plus} tone="primary" />}
            title={t('repair.move.newObservation')}
            subtitle={t('repair.move.newObservationHint')}
            onPress={() => {
              onClose();
              moveToNewObservation();
            }}
          />
        </Card>
      }
      onSelect={(target) => {
        onClose();
        moveToObservation(target);
      }}
      onClose={onClose}
    />
  );
}
