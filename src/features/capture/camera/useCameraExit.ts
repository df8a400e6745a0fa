import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { useToast } from '@/stores/toastStore';

interface CameraExitOptions {
  session: DraftSession;
  isOpenedByEditor: boolean;
  finishCapture: () => Promise<void>;
}

/** Delays any exit until a running capture has ended. Without an editor, the draft stays stored. */
export function useCameraExit({
  session,
  isOpenedByEditor,
  finishCapture,
}: CameraExitOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSaveError } = useSaveFeedback();
  const { showToast } = useToast();

  async function exitCamera(action: NavigationAction): Promise<void> {
    await finishCapture();
    const continuesInEditor = isOpenedByEditor || action.type === 'REPLACE';
    if (!continuesInEditor) {
      await session.keepDraft();
      if (session.store.getState().hasChanges)
        showToast({ message: t('editor.keptAsDraft'), tone: 'info' });
    }
    // A second press during the wait must not close the screen below as well.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => void exitCamera(data.action).catch(showSaveError));
}
