import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTheme } from '@/core/theme/ThemeProvider';
import { useSettings } from '@/stores/settingsStore';
import type { Position } from '@/types/position';

import type { MapPins, MapState } from './mapState';
import type { MapConfig, MapMarker, MapPoint } from './protocol';

export interface MapContent {
  mode: MapConfig['mode'];
  pins?: MapPins | null;
  /** The view moves to it whenever it changes, unless the user has just picked it. */
  position?: MapPoint | null;
  selection?: MapMarker | null;
  userPosition?: MapPoint | null;
  initialCenter?: Position | null;
}

function createMarker(point: MapPoint | null | undefined, label: string): MapMarker | null {
  return point ? { lat: point.lat, lon: point.lon, accuracyM: point.accuracyM, label } : null;
}

/** Completes `content` with the user's settings, theme and language. */
export function useMapState(content: MapContent): MapState {
  const { t, locale } = useTranslation();
  const { colorScheme } = useTheme();
  const { baseMap } = useSettings();

  return {
    config: { mode: content.mode, colorScheme, locale, pinLabel: t('map.pinLabel') },
    baseMap,
    initialCenter: content.initialCenter ?? null,
    pins: content.pins ?? null,
    position: createMarker(content.position, t('map.position')),
    selection: createMarker(content.selection, content.selection?.label ?? ''),
    user: createMarker(content.userPosition, t('map.userPosition')),
  };
}
