import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import type { ObservationFilter } from '@/types/observation';
import type { Position } from '@/types/position';

import { MapView } from './MapView';
import { openDistribution } from './openDistribution';
import type { MapContent } from './page/useMapState';
import { PositionMapOverlay } from './PositionMapOverlay';
import { usePins } from './usePins';

interface PositionProps {
  position: Position;
  accuracyM?: number | null;
}

interface FilterProps {
  filter: ObservationFilter;
}

type MiniMapProps = (PositionProps | FilterProps) & { style?: StyleProp<ViewStyle> };

/** One position, or the pins of a filter. It takes only taps, so the page around it still scrolls. */
export function MiniMap(props: MiniMapProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, props.style]}>
      {'filter' in props ? <FilterMiniMap {...props} /> : <PositionMiniMap {...props} />}
    </View>
  );
}

function PositionMiniMap({ position, accuracyM = null }: PositionProps): ReactNode {
  const [isFullScreen, setIsFullScreen] = useState(false);
  const point = { ...position, accuracyM };
  return (
    <>
      <StaticMap position={point} onPress={() => setIsFullScreen(true)} />
      <PositionMapOverlay
        point={point}
        visible={isFullScreen}
        onClose={() => setIsFullScreen(false)}
      />
    </>
  );
}

function FilterMiniMap({ filter }: FilterProps): ReactNode {
  const pinsQuery = usePins(filter);

  return (
    <QueryContent query={pinsQuery}>
      {(pins) => <StaticMap pins={pins} onPress={() => openDistribution(filter)} />}
    </QueryContent>
  );
}

function StaticMap({
  onPress,
  ...content
}: Pick<MapContent, 'pins' | 'position'> & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapView {...content} mode="static" style={StyleSheet.absoluteFill}>
      <Touchable
        accessibilityLabel={t('map.open')}
        onPress={onPress}
        pressedStyle={styles.pressed}
        style={StyleSheet.absoluteFill}
      />
    </MapView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: 160, backgroundColor: colors.surfaceVariant },
  pressed: { backgroundColor: colors.pressed },
}));
