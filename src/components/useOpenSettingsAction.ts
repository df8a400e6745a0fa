import { useMemo } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';

import type { ButtonAction } from './Button';

/** Opens the app's page in the system settings. The result is stable, so effects can depend on it. */
export function useOpenSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { linking } = useServices();
  return useMemo(
    () => ({ label: t('common.openSettings'), onPress: () => void linking.openSettings() }),
    [linking, t],
  );
}
