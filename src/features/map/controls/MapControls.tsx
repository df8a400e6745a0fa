import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { BaseMapToggle } from './BaseMapToggle';
import { LocateButton } from './LocateButton';
import { MapNotice, type TileNoticeKind } from './MapNotice';
import type { MapCommand, MapPoint } from '../page/protocol';

/** Below this height, as above the keyboard, the zoom buttons would overlap the top row. */
const MIN_HEIGHT_WITH_ZOOM_BUTTONS = 208;

export interface Locator {
  onLocate: () => void;
  isLocating: boolean;
}

interface MapControlsProps {
  locator: Locator | undefined;
  userPosition: MapPoint | null;
  tileNotice: TileNoticeKind | null;
  onCommand: (command: MapCommand) => void;
}

export function MapControls({
  locator,
  userPosition,
  tileNotice,
  onCommand,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  const notice = locator?.isLocating ? 'locating' : tileNotice;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.controls]}
    >
      <View style={styles.row}>
        <View style={styles.flexible}>
          <BaseMapToggle />
        </View>
        {locator && (
          <LocateButton
            {...locator}
            userPosition={userPosition}
            onLocated={(point) => onCommand({ type: 'centerOn', point })}
          />
        )}
      </View>
      <View style={[styles.row, styles.bottomRow]}>
        <View style={styles.flexible}>{notice && <MapNotice kind={notice} />}</View>
        {height >= MIN_HEIGHT_WITH_ZOOM_BUTTONS && (
          <View style={styles.zoomButtons}>
            <IconButton
              icon={Plus}
              variant="outlined"
              accessibilityLabel={t('map.zoomIn')}
              onPress={() => onCommand({ type: 'zoomBy', delta: 1 })}
            />
            <IconButton
              icon={Minus}
              variant="outlined"
              accessibilityLabel={t('map.zoomOut')}
              onPress={() => onCommand({ type: 'zoomBy', delta: -1 })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    // Clears the scale bar and the attribution.
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'box-none' },
  bottomRow: { alignItems: 'flex-end' },
  flexible: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  zoomButtons: { gap: spacing.xs },
});
