import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { canResetStarterTree, resetStarterTree } from '@/db/taxa/resetStarterTree';

export function ResetTreeRow(): ReactNode {
  const { t } = useTranslation();
  const { showSaved, showSaveError } = useSaveFeedback();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // While this is unknown the confirmation is shown; `resetStarterTree` enforces the rule itself.
  const isBlocked = useDatabaseQuery(['canResetStarterTree'], canResetStarterTree).data === false;
  const reset = useDatabaseMutation(resetStarterTree, {
    onSuccess: () => showSaved(t('settings.resetTree.done')),
    onError: showSaveError,
  });

  function closeDialog(): void {
    setIsDialogVisible(false);
  }

  function openTreeEditor(): void {
    closeDialog();
    router.navigate('/tree');
  }

  return (
    <>
      <ListRow
        icon={RotateCcw}
        title={t('settings.resetTree.label')}
        subtitle={t('settings.resetTree.rule')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible && !isBlocked}
        onClose={closeDialog}
        title={t('settings.resetTree.confirmTitle')}
        message={t('settings.resetTree.confirmMessage')}
        actions={[
          {
            label: t('settings.resetTree.confirm'),
            variant: 'destructive',
            loading: reset.isPending,
            onPress: () => reset.mutate(undefined, { onSettled: closeDialog }),
          },
        ]}
      />
      <ConfirmDialog
        visible={isDialogVisible && isBlocked}
        onClose={closeDialog}
        title={t('settings.resetTree.blockedTitle')}
        message={t('settings.resetTree.blockedMessage')}
        actions={[{ label: t('settings.resetTree.editTree'), onPress: openTreeEditor }]}
        cancelLabel={t('common.close')}
      />
    </>
  );
}
