import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useIsScreenFocused } from '@/components/overlay/useIsScreenFocused';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { isPoorAccuracy } from './positionNotice';
import { createGpsPosition } from './positionValue';
import { isLocationBlocked } from './tracker/watchLocation';
import { useCurrentPosition } from './useCurrentPosition';

/** Runs the watch while its screen is focused. */
export function AccuracyBadge(): ReactNode {
  const { t } = useTranslation();
  const { formatOrigin } = usePositionFormatter();
  const { access, fix } = useCurrentPosition(useIsScreenFocused());

  if (isLocationBlocked(access)) {
    return <Badge icon={LocateOff} tone="warning" label={t('position.badge.unavailable')} />;
  }
  if (!fix) return <Badge icon={Locate} tone="neutral" label={t('position.badge.searching')} />;

  const accuracy = formatOrigin(createGpsPosition(fix));
  return (
    <Badge
      icon={LocateFixed}
      tone={isPoorAccuracy(fix.accuracyM) ? 'warning' : 'primary'}
      label={accuracy}
      accessibilityLabel={t('position.badge.accuracy', { accuracy })}
    />
  );
}
