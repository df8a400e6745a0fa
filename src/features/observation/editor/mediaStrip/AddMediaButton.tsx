import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import { useToast } from '@/stores/toastStore';
import type { MediaKind } from '@/types/media';

import { TILE_SIZE } from './tileLayout';
import type { DraftSession } from '../../draft/draftSession';
import { MediaAccessBanner } from '../../media/MediaAccessBanner';
import { useLibraryPicker } from '../../media/useLibraryPicker';
import { useMediaAccess } from '../../media/useMediaAccess';

interface AddMediaButtonProps {
  session: DraftSession;
  mediaCount: number;
}

export function AddMediaButton({ session, mediaCount }: AddMediaButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useToast();
  const access = useMediaAccess();
  const { pickMedia, addSelectionToDraft } = useLibraryPicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  function openSheet(): void {
    if (mediaCount < MAX_MEDIA_COUNT) setIsSheetVisible(true);
    else showToast({ message: t('editor.media.limit', { max: MAX_MEDIA_COUNT }), tone: 'info' });
  }

  function openCamera(mode: MediaKind): void {
    setIsSheetVisible(false);
    router.navigate({ pathname: '/camera', params: { draftId: session.id, mode } });
  }

  async function importLibraryMedia(): Promise<void> {
    // The sheet covers Save until the system has copied the selection, which can take a while.
    setIsPicking(true);
    const selection = await pickMedia(MAX_MEDIA_COUNT - mediaCount, session.id);
    setIsPicking(false);
    setIsSheetVisible(false);
    if (selection) await addSelectionToDraft(session, selection);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('editor.media.add')}
        onPress={openSheet}
        style={[styles.button, mediaCount === 0 && styles.wideButton]}
      >
        <Icon icon={ImagePlus} size={24} color="primary" />
        {mediaCount === 0 ? (
          <AppText variant="label" color="primary" align="center">
            {t('editor.media.add')}
          </AppText>
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            {mediaCount}/{MAX_MEDIA_COUNT}
          </AppText>
        )}
      </Touchable>
      <BottomSheet
        visible={isSheetVisible}
        title={t('editor.media.add')}
        subtitle={t('editor.media.count', { total: mediaCount, max: MAX_MEDIA_COUNT })}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <ListRow
            icon={Camera}
            title={t('capture.photo')}
            disabled={access.isCameraDenied || isPicking}
            onPress={() => openCamera('photo')}
          />
          <ListRow
            icon={Video}
            title={t('capture.video')}
            disabled={access.isCameraDenied || isPicking}
            onPress={() => openCamera('video')}
          />
          <ListRow
            icon={Images}
            title={t('capture.library')}
            disabled={access.isLibraryDenied || isPicking}
            accessory={isPicking && <ActivityIndicator />}
            onPress={importLibraryMedia}
          />
        </ListGroup>
        <MediaAccessBanner {...access} />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  wideButton: { flex: 1 },
}));
