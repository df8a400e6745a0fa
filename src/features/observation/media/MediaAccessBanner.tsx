import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { usePermissionStatus } from '@/services/usePermissionStatus';
import { useServices } from '@/services/useServices';

interface MediaAccess {
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
}

export function useMediaAccess(): MediaAccess {
  const { camera, mediaPicker } = useServices();
  return {
    isCameraDenied: usePermissionStatus(camera.permission) === 'denied',
    isLibraryDenied: usePermissionStatus(mediaPicker.permission) === 'denied',
  };
}

/** Explains why a camera or library option is disabled. */
export function MediaAccessBanner({ isCameraDenied, isLibraryDenied }: MediaAccess): ReactNode {
  const { t } = useTranslation();
  const { linking } = useServices();
  if (!isCameraDenied && !isLibraryDenied) return null;

  const deniedSource = isCameraDenied ? 'camera' : 'library';
  return (
    <Banner
      message={t(`capture.denied.${isCameraDenied && isLibraryDenied ? 'both' : deniedSource}`)}
      actions={[{ label: t('common.openSettings'), onPress: () => void linking.openSettings() }]}
    />
  );
}
