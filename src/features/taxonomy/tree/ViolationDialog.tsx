import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { describeViolation } from '../describeViolation';
import type { TreeEditState } from './useTreeEdit';

/** Explains a rejected edit. For a name collision, it offers to merge. */
export function ViolationDialog({ treeEdit }: { treeEdit: TreeEditState }): ReactNode {
  const { t } = useTranslation();
  const { violation, retryWithMerge, dismissViolation } = treeEdit;
  if (!violation) return null;
  const canMerge = violation.kind === 'duplicateName';

  return (
    <ConfirmDialog
      visible
      title={t(canMerge ? 'taxonomy.merge.title' : 'taxonomy.violation.title')}
      message={describeViolation(violation, t)}
      actions={canMerge ? [{ label: t('taxonomy.merge.confirm'), onPress: retryWithMerge }] : []}
      cancelLabel={t(canMerge ? 'common.cancel' : 'common.close')}
      onClose={dismissViolation}
    >
      {canMerge && (
        <AppText color="onSurfaceVariant">
          {t('taxonomy.merge.message', {
            rank: t(`taxonomy.inlineRank.${violation.sibling.rank}`),
          })}
        </AppText>
      )}
    </ConfirmDialog>
  );
}
