import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { NewerDatabaseError } from '@/db/migrateDatabase';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const message =
    error instanceof NewerDatabaseError
      ? t('shell.startup.newerVersion')
      : t('shell.startup.message');
  return (
    <Screen>
      <ErrorState title={t('shell.startup.title')} message={message} onRetry={onRetry} />
    </Screen>
  );
}
