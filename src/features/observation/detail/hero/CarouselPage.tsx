import { Image } from 'expo-image';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { motion, radius, spacing } from '@/core/theme/tokens';
import { useMediaUri } from '@/services/useMediaUri';
import type { Media } from '@/types/media';

import { UnavailableMedia } from '../../viewer/UnavailableMedia';
import { useMediaSource } from '../../viewer/useMediaSource';

interface CarouselPageProps {
  item: Media;
  index: number;
  count: number;
  style: ViewStyle;
}

export function CarouselPage({ item, index, count, style }: CarouselPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, onError } = useMediaSource(item);
  const thumbnailUri = useMediaUri(item.thumbUri);
  const { id: mediaId, observationId, kind } = item;

  if (uri === null) {
    return (
      <View style={[styles.page, styles.unavailable, style]}>
        <UnavailableMedia kind={kind} />
      </View>
    );
  }

  return (
    <Touchable
      accessibilityLabel={t(`detail.media.${kind}`, { number: index + 1, total: count })}
      onPress={() => router.navigate({ pathname: '/viewer', params: { observationId, mediaId } })}
      pressedStyle={styles.pressed}
      style={[styles.page, style]}
    >
      {kind === 'photo' ? (
        <Image
          source={uri}
          placeholder={thumbnailUri}
          placeholderContentFit="cover"
          cachePolicy="memory"
          transition={motion.shortMs}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Image source={thumbnailUri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
          <View style={styles.playBadge}>
            <Icon icon={Play} size={32} color="onPhotoOverlay" />
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  unavailable: { paddingTop: spacing.xxxl },
  pressed: { opacity: 0.9 },
  playBadge: {
    alignSelf: 'center',
    padding: spacing.lg,
    backgroundColor: colors.photoOverlay,
    borderRadius: radius.card,
  },
}));
