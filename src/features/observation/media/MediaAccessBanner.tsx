import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { MediaAccess } from './useMediaAccess';

/** Explains why a camera or library option is disabled. */
export function MediaAccessBanner({ isCameraDenied, isLibraryDenied }: MediaAccess): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  if (!isCameraDenied && !isLibraryDenied) return null;

  const deniedSource = isCameraDenied ? 'camera' : 'library';
  return (
    <Banner
      message={t(`capture.denied.${isCameraDenied && isLibraryDenied ? 'both' : deniedSource}`)}
      actions={[openSettingsAction]}
    />
  );
}
