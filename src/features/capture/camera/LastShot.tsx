import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { radius, sizes } from '@/core/theme/tokens';
import { useMediaUri } from '@/services/useMediaUri';
import type { MediaInput } from '@/types/media';

interface LastShotProps {
  /** Undefined while the first shot is being stored. */
  item: MediaInput | undefined;
  count: number;
  onPress: () => void;
}

export function LastShot({ item, count, onPress }: LastShotProps): ReactNode {
  const { t } = useTranslation();
  const thumbUri = useMediaUri(item?.thumbUri ?? null);

  return (
    <Touchable
      accessibilityLabel={t('capture.camera.reviewShots', { count })}
      onPress={() => onPress()}
    >
      <Thumbnail
        uri={thumbUri}
        size={sizes.primaryAction}
        fallbackIcon={Camera}
        style={styles.thumbnail}
      />
      <Badge tone="overPhoto" label={String(count)} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.control },
  count: { position: 'absolute', top: 2, right: 2 },
});
