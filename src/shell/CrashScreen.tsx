import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/core/i18n/I18nProvider';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
