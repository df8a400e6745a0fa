import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { Locator } from '@/features/map/controls/MapControls';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { useToast } from '@/stores/toastStore';
import type { LocationFix } from '@/types/position';

/** Neither asks for the permission nor uses the GPS before the own-position button is pressed. */
export function useUserLocator(): { locator: Locator; fix: LocationFix | null } {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const [pressCount, setPressCount] = useState(0);
  const isEnabled = pressCount > 0 && isFocused;
  const { access, fix } = useCurrentPosition(isEnabled);
  const blockedAccess = isLocationBlocked(access) ? access : null;

  useEffect(() => {
    if (pressCount === 0 || !blockedAccess) return;
    showToast({
      message: t(`position.notices.${blockedAccess}.title`),
      tone: 'info',
      ...(blockedAccess === 'denied' && { action: openSettingsAction }),
    });
  }, [openSettingsAction, pressCount, blockedAccess, showToast, t]);

  // Otherwise a return to this screen would ask for the permission again.
  if (!isFocused && pressCount > 0) setPressCount(0);

  return {
    fix: isEnabled ? fix : null,
    locator: {
      onLocate: () => setPressCount(pressCount + 1),
      isLocating: isEnabled && !blockedAccess && !fix,
    },
  };
}
