import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { LargeTitle } from '@/components/layout/LargeTitle';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ObservationCounts } from '@/db/observations/observationQueries';

export function GalleryHeader({ counts }: { counts: ObservationCounts | undefined }): ReactNode {
  const { t } = useTranslation();
  const title = t('shell.tabs.gallery');
  if (!counts?.observationCount) return <LargeTitle title={title} />;

  return (
    <LargeTitle
      title={title}
      subtitle={[
        t('common.observationCount', { count: counts.observationCount }),
        t('common.speciesCount', { count: counts.speciesCount }),
      ].join(' · ')}
      actions={
        <IconButton
          icon={MapIcon}
          variant="outlined"
          accessibilityLabel={t('gallery.showMap')}
          onPress={() => router.navigate('/distribution')}
        />
      }
    />
  );
}
