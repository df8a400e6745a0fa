import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Camera from 'lucide-react-native/icons/camera';
import FileInput from 'lucide-react-native/icons/file-input';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';

export function GalleryEmptyState({ onCapture }: { onCapture: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <EmptyState
        title={t('gallery.empty.title')}
        message={t('gallery.empty.message')}
        action={{ label: t('gallery.empty.capture'), icon: Camera, onPress: onCapture }}
        secondaryAction={{
          label: t('gallery.empty.bringRecords'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('gallery.existingRecords.title')}
        actions={[
          {
            label: t('gallery.existingRecords.restore'),
            description: t('gallery.existingRecords.restoreHint'),
            icon: ArchiveRestore,
            onPress: () => router.navigate('/backup'),
          },
          {
            label: t('gallery.existingRecords.import'),
            description: t('gallery.existingRecords.importHint'),
            icon: FileInput,
            onPress: () => router.navigate('/import'),
          },
        ]}
      />
    </>
  );
}
