import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsScreenFocused } from '@/components/overlay/useIsScreenFocused';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useIsForeground } from '@/services/useIsForeground';
import type { Position } from '@/types/position';

import { MapAttribution } from './controls/MapAttribution';
import { type Locator, MapControls } from './controls/MapControls';
import { MiniMapNotice } from './controls/MiniMapNotice';
import { MapPage, type MapPageHandle } from './page/MapPage';
import type { MapEvent, TileFailure } from './page/protocol';
import { type MapContent, useMapState } from './page/useMapState';

const TILE_RETRY_INTERVAL_MS = 10_000;

interface MapViewProps extends MapContent {
  /** Adds the own-position button. */
  locator?: Locator;
  onPickPosition?: (position: Position) => void;
  onSelectPins?: (pinIds: number[]) => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map and its controls, but under the attribution. */
  children?: ReactNode;
}

export function MapView({
  locator,
  onPickPosition,
  onSelectPins,
  style,
  children,
  ...content
}: MapViewProps): ReactNode {
  const styles = useStyles();
  const state = useMapState(content);
  const pageRef = useRef<MapPageHandle>(null);
  const [hasSwissCoverage, setHasSwissCoverage] = useState(true);
  const [tileFailure, setTileFailure] = useState<TileFailure | null>(null);
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();
  const shouldRetryTiles = tileFailure !== null && isFocused && isForeground;
  const isStatic = content.mode === 'static';
  const displayedBaseMap = hasSwissCoverage ? state.baseMap : 'osm';
  const tileNotice = tileFailure ?? (displayedBaseMap === state.baseMap ? null : 'fallback');

  useEffect(() => {
    if (!shouldRetryTiles) return undefined;
    const timer = setInterval(
      () => pageRef.current?.sendCommand({ type: 'retryTiles' }),
      TILE_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [shouldRetryTiles]);

  function handleEvent(event: MapEvent): void {
    switch (event.type) {
      case 'ready':
        setHasSwissCoverage(true);
        return setTileFailure(null);
      case 'coverageChanged':
        return setHasSwissCoverage(event.hasSwissCoverage);
      case 'tileFailureChanged':
        return setTileFailure(event.failure);
      case 'positionPicked':
        return onPickPosition?.(event.position);
      case 'pinsSelected':
        return onSelectPins?.(event.pinIds);
    }
  }

  return (
    <View style={[styles.map, style]}>
      <View aria-hidden={isStatic} style={[StyleSheet.absoluteFill, isStatic && styles.staticPage]}>
        <MapPage ref={pageRef} state={state} onEvent={handleEvent} />
      </View>
      {isStatic && tileNotice && <MiniMapNotice kind={tileNotice} />}
      {!isStatic && (
        <MapControls
          locator={locator}
          userPosition={content.userPosition ?? null}
          onCommand={(command) => pageRef.current?.sendCommand(command)}
          tileNotice={tileNotice}
        />
      )}
      {children}
      <MapAttribution baseMap={displayedBaseMap} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  staticPage: { pointerEvents: 'none' },
}));
