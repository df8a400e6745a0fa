import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Position } from '@/types/position';

import { MapView } from './MapView';
import type { MapPoint } from './page/protocol';

interface PickerMapProps {
  position: Position | null;
  /** The user has tapped the map or dragged the marker. */
  onChange: (position: Position) => void;
  accuracyM?: number | null;
  userPosition?: MapPoint | null;
  /** Adds the own-position button, which centres the map on `userPosition` once that is known. */
  onLocate?: () => void;
  isLocating?: boolean;
  /** Where the map starts while `position` is null. */
  initialCenter?: Position | null;
  style?: StyleProp<ViewStyle>;
}

export function PickerMap({
  position,
  onChange,
  accuracyM = null,
  userPosition,
  onLocate,
  isLocating = false,
  initialCenter,
  style,
}: PickerMapProps): ReactNode {
  return (
    <MapView
      mode="pick"
      position={position && { ...position, accuracyM }}
      userPosition={userPosition}
      initialCenter={position ? null : initialCenter}
      locator={onLocate && { onLocate, isLocating }}
      onPickPosition={onChange}
      style={style ?? styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
