import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const DEFAULT_ASPECT_RATIO = 7 / 6;

interface PhotoTileProps {
  title: ReactNode;
  subtitle?: ReactNode;
  uri: string | null;
  onPress: () => void;
  onLongPress?: () => void;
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
  subtitle,
  uri,
  onPress,
  onLongPress,
  accessibilityLabel,
  scientific,
  fallbackIcon,
  badge,
  trailing,
  selected,
  aspectRatio = DEFAULT_ASPECT_RATIO,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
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
          <View style={styles.textColumn}>
            <AppText
              variant="tile"
              scientific={scientific}
              numberOfLines={2}
              android_hyphenationFrequency="normal"
            >
              {title}
            </AppText>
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
