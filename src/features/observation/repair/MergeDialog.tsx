import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { mergeObservations, type MergePair, planMerge } from '@/db/observations/mergeObservations';

import { MergeRefusalDialog } from './MergeRefusalDialog';
import { ContentSummary } from '../ContentSummary';

interface MergeDialogProps {
  pair: MergePair;
  onMerged: () => void;
  onClose: () => void;
}

export function MergeDialog({ pair, onMerged, onClose }: MergeDialogProps): ReactNode {
  const { t, language } = useTranslation();
  const { showSaved, showSaveError } = useSaveFeedback();
  const getObservationName = useObservationName();
  const plan = useDatabaseQuery(['mergePlan', pair], (database) => planMerge(database, pair));
  const merge = useDatabaseMutation(mergeObservations, {
    onSuccess: () => {
      onMerged();
      showSaved(t('repair.merge.done'));
    },
    onError: showSaveError,
  });
  const submitMerge = useSubmitGuard(merge);

  if (!plan.data) {
    return (
      <ConfirmDialog
        visible={plan.isError}
        title={t('components.errorTitle')}
        actions={[{ label: t('common.retry'), onPress: () => plan.refetch() }]}
        onClose={onClose}
      />
    );
  }

  const { source, target, content, refusal } = plan.data;
  if (refusal) {
    return <MergeRefusalDialog plan={plan.data} onClose={onClose} />;
  }

  return (
    <ConfirmDialog
      visible
      title={t('repair.merge.title', {
        source: getObservationName(source).text,
        target: getObservationName(target).text,
      })}
      message={t('repair.merge.message')}
      actions={[
        {
          label: t('repair.merge.confirm'),
          loading: merge.isPending,
          onPress: () => submitMerge(pair),
        },
      ]}
      onClose={onClose}
    >
      <ContentSummary
        content={content}
        sightingCount={source.sightingCount + target.sightingCount}
      />
      {source.taxon && target.taxon && source.taxon.id !== target.taxon.id && (
        <Banner
          message={t('repair.merge.taxonChange', {
            source: getTaxonDisplayName(source.taxon, language).text,
            target: getTaxonDisplayName(target.taxon, language).text,
          })}
        />
      )}
    </ConfirmDialog>
  );
}
