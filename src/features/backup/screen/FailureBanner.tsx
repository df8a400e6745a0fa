import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { describeError } from './describeError';

export interface Failure {
  operation: 'backup' | 'restore';
  error: Error;
}

export function FailureBanner({ operation, error }: Failure): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="error"
      title={t(`backup.failure.${operation}.title`)}
      message={describeError(error, `backup.failure.${operation}.message`, t)}
    />
  );
}
