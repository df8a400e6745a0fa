import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog, type DialogAction } from '@/components/overlay/ConfirmDialog';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { countPendingItems } from './batch';
import type { BatchImport } from './useBatchImport';

/** Stops a running task and asks before the screen closes with unsaved photos. */
export function BatchExitGuard({ batchImport }: { batchImport: BatchImport }): ReactNode {
  const { t } = useTranslation();
  const { batch, phase, prepareTask, saveTask, keepDrafts, discardDrafts } = batchImport;
  const hasGroups = useStore(batch.store, ({ groups }) => groups.length > 0);
  const pendingCount = useStore(batch.store, countPendingItems);
  const [isExitRequested, setIsExitRequested] = useState(false);

  usePreventRemove(phase !== 'closed' && (hasGroups || pendingCount > 0), () => {
    prepareTask.cancelTask();
    saveTask.cancelTask();
    setIsExitRequested(true);
  });

  useEffect(() => {
    if (phase === 'closed') router.back();
  }, [phase]);

  const keepAction: DialogAction = { label: t('batchImport.exit.keep'), onPress: keepDrafts };
  const discardAction: DialogAction = {
    label: t('common.discard'),
    variant: 'destructiveTonal',
    onPress: discardDrafts,
  };
  const sentences = [
    hasGroups && t('batchImport.exit.drafts'),
    pendingCount > 0 && t('batchImport.exit.pending', { count: pendingCount }),
    t('batchImport.libraryUnchanged'),
  ];

  return (
    <ConfirmDialog
      visible={isExitRequested && phase === 'reviewing'}
      title={t('batchImport.exit.title')}
      message={sentences.filter(Boolean).join(' ')}
      actions={hasGroups ? [keepAction, discardAction] : [discardAction]}
      cancelLabel={t('common.keepEditing')}
      onClose={() => setIsExitRequested(false)}
    />
  );
}
