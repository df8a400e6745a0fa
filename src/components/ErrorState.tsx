import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const resolvedTitle = title ?? t('components.errorTitle');
  useAnnouncement(resolvedTitle);

  return (
    <EmptyState
      icon={CircleAlert}
      title={resolvedTitle}
      message={message ?? t('components.errorMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
