import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { ObservationGrid } from '@/features/observation/list/ObservationGrid';
import { ObservationSplitView } from '@/features/observation/list/ObservationSplitView';

export function UnidentifiedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ObservationSplitView>
      <Screen>
        <ScreenHeader title={t('common.toIdentify')} onBack={router.back} />
        <ObservationGrid
          filter={{ isUnidentified: true }}
          emptyState={
            <EmptyState
              icon={CircleCheck}
              title={t('album.allIdentifiedTitle')}
              message={t('album.allIdentifiedMessage')}
            />
          }
        />
      </Screen>
    </ObservationSplitView>
  );
}
