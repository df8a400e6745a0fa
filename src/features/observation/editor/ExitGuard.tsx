import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { EditorActions } from './useEditorActions';
import type { DraftSession } from '../draft/draftSession';

interface ExitGuardProps {
  session: DraftSession;
  actions: EditorActions;
}

/** Keeps the editor open for as long as its session, and confirms an exit with unsaved changes. */
export function ExitGuard({ session, actions }: ExitGuardProps): ReactNode {
  const { t } = useTranslation();
  const isClosed = useStore(session.store, (state) => state.isClosed);
  const variant = useStore(session.store, ({ draft }) => (draft.base ? 'edit' : 'new'));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  usePreventRemove(!isClosed, () => {
    const { hasChanges, pendingCount } = session.store.getState();
    if (hasChanges || pendingCount > 0) setIsDialogVisible(true);
    else void session.keepDraft();
  });

  useEffect(() => {
    if (isClosed) router.back();
  }, [isClosed]);

  return (
    <ConfirmDialog
      visible={isDialogVisible && !isClosed}
      title={t(`editor.exit.${variant}Title`)}
      message={t(`editor.exit.${variant}Message`)}
      actions={[
        { label: t('editor.keepAsDraft'), onPress: actions.keepDraft },
        { label: t('common.discard'), variant: 'destructiveTonal', onPress: actions.discardDraft },
      ]}
      cancelLabel={t('common.keepEditing')}
      onClose={() => setIsDialogVisible(false)}
    />
  );
}
