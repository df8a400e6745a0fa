import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/core/i18n/I18nProvider';

export function EmptyBatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Images}
      title={t('batchImport.empty.title')}
      message={t('batchImport.empty.message')}
      action={{ label: t('common.back'), onPress: router.back }}
    />
  );
}
