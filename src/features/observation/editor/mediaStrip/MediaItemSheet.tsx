import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius } from '@/core/theme/tokens';
import { useMediaUri } from '@/services/useMediaUri';
import type { MediaInput } from '@/types/media';

interface MediaItemSheetProps {
  item: MediaInput;
  index: number;
  count: number;
  onMove: (index: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** A larger view of one item, and the way to reorder it without dragging. */
export function MediaItemSheet({
  item,
  index,
  count,
  onMove,
  onRemove,
  onClose,
}: MediaItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const imageUri = useMediaUri(item.kind === 'photo' ? item.fileUri : item.thumbUri);

  function moveItem(targetIndex: number): void {
    onClose();
    onMove(targetIndex);
  }

  function removeItem(): void {
    onClose();
    onRemove();
  }

  return (
    <BottomSheet
      visible
      title={t(`editor.media.${item.kind}`, { number: index + 1 })}
      onClose={onClose}
    >
      <Image source={imageUri} contentFit="contain" cachePolicy="none" style={styles.image} />
      <ListGroup>
        {index > 0 && (
          <ListRow icon={Star} title={t('editor.media.makeCover')} onPress={() => moveItem(0)} />
        )}
        {index > 1 && (
          <ListRow
            icon={ArrowLeft}
            title={t('editor.media.moveLeft')}
            onPress={() => moveItem(index - 1)}
          />
        )}
        {index < count - 1 && (
          <ListRow
            icon={ArrowRight}
            title={t('editor.media.moveRight')}
            onPress={() => moveItem(index + 1)}
          />
        )}
        <ListRow icon={Trash} title={t('editor.media.remove')} destructive onPress={removeItem} />
      </ListGroup>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { height: 270, backgroundColor: colors.surfaceVariant, borderRadius: radius.card },
}));
