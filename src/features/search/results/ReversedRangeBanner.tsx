import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTranslation } from '@/core/i18n/I18nProvider';

export function ReversedRangeBanner({ onSwap }: { onSwap: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Banner
        icon={CalendarX}
        title={t('search.reversed.title')}
        message={t('search.reversed.message')}
        actions={[{ label: t('search.reversed.swap'), onPress: onSwap }]}
      />
    </ScrollBody>
  );
}
