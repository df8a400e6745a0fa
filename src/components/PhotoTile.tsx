import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { getTileFontSize } from './getTileFontSize';
import { HighlightedText } from './HighlightedText';
import type { IconComponent } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const DEFAULT_ASPECT_RATIO = 7 / 6;

interface PhotoTileProps {
  title: string;
  /** Highlighted in `title`. */
  query?: string;
  subtitle?: ReactNode;
  uri: string | null;
  onPress: () => void;
  accessibilityLabel?: string;
  scientific?: boolean;
  fallbackIcon?: IconComponent;
  /** Drawn over the top left corner of the photo. */
  badge?: ReactNode;
  /** Drawn beside `title` and `subtitle`. */
  trailing?: ReactNode;
  selected?: boolean;
  aspectRatio?: number;
}

export function PhotoTile({
  title,
  query = '',
  subtitle,
  uri,
  onPress,
  accessibilityLabel,
  scientific,
  fallbackIcon,
  badge,
  trailing,
  selected,
  aspectRatio = DEFAULT_ASPECT_RATIO,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [textWidth, setTextWidth] = useState(Infinity);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <View style={{ aspectRatio }}>
          <Thumbnail
            uri={uri}
            size="fill"
            tone="primary"
            fallbackIcon={fallbackIcon}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.badges}>{badge}</View>
        </View>
        <View style={styles.caption}>
          <View
            style={styles.textColumn}
            onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
          >
            <HighlightedText
              text={title}
              query={query}
              variant="tile"
              scientific={scientific}
              numberOfLines={2}
              android_hyphenationFrequency="normal"
              style={{ fontSize: getTileFontSize(title, textWidth / fontScale) }}
            />
            {Boolean(subtitle) && (
              <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
      </Card>
      {selected && <View style={styles.selectionRing} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1 },
  card: { flexGrow: 1 },
  badges: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  textColumn: { flex: 1 },
  selectionRing: {
    position: 'absolute',
    inset: -2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.card + 2,
  },
}));
