import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius } from '@/core/theme/tokens';

import { Icon, type IconComponent } from './Icon';

const MAX_ICON_SIZE = 36;

interface ThumbnailProps {
  uri: string | null;
  size?: number | 'fill';
  /** Shown when `uri` is null. */
  fallbackIcon?: IconComponent;
  tone?: 'neutral' | 'primary';
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({
  uri,
  size = 48,
  fallbackIcon = MapPin,
  tone = 'neutral',
  style,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  // A URI instead of a boolean, because a recycled list cell keeps its state for the next item.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isFill = size === 'fill';

  return (
    <View
      style={[
        styles.container,
        styles[tone],
        isFill ? styles.fill : { width: size, height: size, borderRadius: radius.chip },
        style,
      ]}
    >
      {uri === null || uri === failedUri ? (
        <Icon
          icon={uri === null ? fallbackIcon : ImageOff}
          size={isFill ? MAX_ICON_SIZE : Math.min(size / 2, MAX_ICON_SIZE)}
          color={tone === 'primary' ? 'primary' : 'onSurfaceVariant'}
        />
      ) : (
        <Image
          testID="thumbnail-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fill: { width: '100%', height: '100%' },
  neutral: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primaryContainer },
}));
