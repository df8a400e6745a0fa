import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';

interface ObservationFallbackProps {
  query: UseQueryResult;
  onBack?: () => void;
  onClose?: () => void;
}

/** The screen for an observation that is loading, failed to load or does not exist. */
export function ObservationFallback({
  query,
  onBack,
  onClose,
}: ObservationFallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader onBack={onBack} onClose={onClose} />
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={t('detail.notFound.title')}
            message={t('detail.notFound.message')}
            {...(onBack && { action: { label: t('common.close'), onPress: onBack } })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
