import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';
import { useToast } from '@/stores/toastStore';

/** Opens a URL in another app, and shows a message when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showToast } = useToast();
  return (url) => {
    linking.openUrl(url).catch(() => showToast({ message: t('common.linkFailed'), tone: 'error' }));
  };
}
