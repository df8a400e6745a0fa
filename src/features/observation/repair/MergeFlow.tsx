import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { Observation } from '@/types/observation';

import { MergeDialog } from './MergeDialog';
import { ObservationPicker } from './ObservationPicker';

interface MergeFlowProps {
  source: Observation;
  /** Explains a merge that the user did not ask for by name. */
  notice?: string;
  onMerged: (targetId: string) => void;
  onClose: () => void;
}

export function MergeFlow({ source, notice, onMerged, onClose }: MergeFlowProps): ReactNode {
  const { t } = useTranslation();
  const [targetId, setTargetId] = useState<string | null>(null);

  return (
    <>
      <ObservationPicker
        title={t('repair.merge.pickerTitle')}
        source={source}
        header={notice !== undefined && <Banner tone="info" message={notice} />}
        onSelect={(target) => setTargetId(target.id)}
        onClose={onClose}
      />
      {targetId !== null && (
        <MergeDialog
          pair={{ sourceId: source.id, targetId }}
          onMerged={() => onMerged(targetId)}
          onClose={() => setTargetId(null)}
        />
      )}
    </>
  );
}
