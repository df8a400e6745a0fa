import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useRef } from 'react';

import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { MapPoint } from '../page/protocol';

interface LocateButtonProps {
  userPosition: MapPoint | null;
  isLocating: boolean;
  onLocate: () => void;
  /** Called once for each press, as soon as `userPosition` is known. */
  onLocated: (point: MapPoint) => void;
}

export function LocateButton({
  userPosition,
  isLocating,
  onLocate,
  onLocated,
}: LocateButtonProps): ReactNode {
  const { t } = useTranslation();
  const isAwaitingPositionRef = useRef(false);

  useEffect(() => {
    if (!isAwaitingPositionRef.current || !userPosition) return;
    isAwaitingPositionRef.current = false;
    onLocated(userPosition);
  }, [onLocated, userPosition]);

  function locateUser(): void {
    isAwaitingPositionRef.current = userPosition === null;
    if (userPosition) onLocated(userPosition);
    onLocate();
  }

  return (
    <IconButton
      icon={isLocating ? Locate : LocateFixed}
      variant={isLocating ? 'tonal' : 'outlined'}
      accessibilityLabel={t('map.locate')}
      onPress={locateUser}
    />
  );
}
