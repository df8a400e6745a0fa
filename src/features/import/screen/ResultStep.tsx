import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';

interface ResultStepProps {
  sightingCount: number;
  unplacedNameCount: number;
  onImportAnother: () => void;
}

export function ResultStep({
  sightingCount,
  unplacedNameCount,
  onImportAnother,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const title = t('importRecords.result.title', { count: sightingCount });
  useAnnouncement(title);

  return (
    <EmptyState
      icon={Check}
      title={title}
      message={
        unplacedNameCount > 0
          ? t('importRecords.result.unplaced', { count: unplacedNameCount })
          : t('importRecords.result.message')
      }
      action={{
        label: t('importRecords.result.showGallery'),
        onPress: () => router.dismissTo('/'),
      }}
      secondaryAction={{ label: t('importRecords.result.importAnother'), onPress: onImportAnother }}
    />
  );
}
