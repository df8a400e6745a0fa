import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, spacing } from '@/core/theme/tokens';
import { useMediaUri } from '@/services/useMediaUri';
import type { MediaInput } from '@/types/media';

import { TILE_SIZE } from './tileLayout';

interface MediaTileProps {
  item: MediaInput;
  index: number;
  onPress: () => void;
  onRemove: () => void;
}

export function MediaTile({ item, index, onPress, onRemove }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbUri = useMediaUri(item.thumbUri);
  const label = t(`editor.media.${item.kind}`, { number: index + 1 });
  const isCover = index === 0;

  return (
    <View>
      <Touchable
        accessibilityLabel={isCover ? `${label}, ${t('editor.media.cover')}` : label}
        accessibilityHint={t('editor.media.hint')}
        onPress={onPress}
        style={styles.tile}
      >
        <Thumbnail uri={thumbUri} size="fill" style={styles.thumbnail} />
        {item.kind === 'video' && (
          <View style={[styles.overlay, styles.videoMark]}>
            <Icon icon={Play} size={16} color="onPhotoOverlay" />
          </View>
        )}
        {isCover && (
          <View style={[styles.overlay, styles.coverLabel]}>
            <AppText
              variant="tabStrong"
              color="onPhotoOverlay"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t('editor.media.cover')}
            </AppText>
          </View>
        )}
      </Touchable>
      <IconButton
        icon={X}
        variant="overPhoto"
        size="small"
        accessibilityLabel={t('components.remove', { label })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

export function PendingMediaTile(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <ActivityIndicator accessibilityLabel={t('editor.media.pending')} color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
    borderRadius: radius.control,
  },
  // The tile, not its image, is the target of a drag.
  thumbnail: { pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    left: spacing.xs,
    backgroundColor: colors.photoOverlay,
    borderRadius: radius.chip,
  },
  videoMark: { top: spacing.xs, padding: spacing.xs },
  coverLabel: {
    bottom: spacing.xs,
    maxWidth: TILE_SIZE - spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
