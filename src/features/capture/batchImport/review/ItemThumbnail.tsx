import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import { useMediaUri } from '@/services/useMediaUri';

import type { StoredItem } from '../batchGroup';

const THUMBNAIL_SIZE = 72;
const NARROW_THUMBNAIL_SIZE = 60;

export function ItemThumbnail({ item }: { item: StoredItem }): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
  const uri = useMediaUri(item.media.thumbUri);

  return (
    <View accessible role="img" accessibilityLabel={item.source.fileName}>
      <Thumbnail uri={uri} size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
      {item.media.kind === 'video' && (
        <View style={styles.videoBadge}>
          <Icon icon={Video} size={16} color="onPhotoOverlay" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  videoBadge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.photoOverlay,
    borderRadius: radius.chip,
  },
}));
