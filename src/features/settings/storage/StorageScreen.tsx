import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { StorageBreakdown } from './StorageBreakdown';
import { TileCacheSection } from './TileCacheSection';
import { useStorageUsage } from './useStorageUsage';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  const usageQuery = useStorageUsage();

  return (
    <Screen>
      <ScreenHeader title={t('storage.title')} onBack={router.back} />
      <QueryContent query={usageQuery}>
        {(usage) => (
          <ScrollBody>
            <StorageBreakdown usage={usage} />
            <TileCacheSection />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
