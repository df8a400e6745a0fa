import { getErrorMessageKey } from '@/core/i18n/getErrorMessageKey';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';
import { useToast } from '@/stores/toastStore';

interface SaveFeedback {
  /** A haptic tick and a short confirmation, with an Undo action when `onUndo` is given. */
  showSaved: (message: string, onUndo?: () => void) => void;
  showSaveError: (error: unknown) => void;
}

export function useSaveFeedback(): SaveFeedback {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();

  return {
    showSaved: (message, onUndo) => {
      haptics.playSuccess();
      showToast({
        message,
        tone: 'success',
        ...(onUndo && { action: { label: t('common.undo'), onPress: onUndo } }),
      });
    },
    showSaveError: (error) => {
      const message = t(getErrorMessageKey(error, 'common.saveFailed'));
      showToast({ message, tone: 'error' });
    },
  };
}
