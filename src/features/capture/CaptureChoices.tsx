import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import { createDraft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import { MediaAccessBanner } from '@/features/observation/media/MediaAccessBanner';
import { useLibraryPicker } from '@/features/observation/media/useLibraryPicker';
import { useMediaAccess } from '@/features/observation/media/useMediaAccess';
import { openDraft } from '@/features/observation/navigation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { createSightingForm } from '@/features/sighting/sightingForm';
import type { MediaKind } from '@/types/media';

import { CaptureChoice } from './CaptureChoice';
import { MAX_SELECTION_COUNT, useLibraryImport } from './useLibraryImport';

/** Mounting it starts the position watch. */
export function CaptureChoices({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const registry = useDraftRegistry();
  const access = useMediaAccess();
  const { getFreshFix } = useCurrentPosition();
  const { pickMedia } = useLibraryPicker();
  const startImport = useLibraryImport();
  const [isPicking, setIsPicking] = useState(false);
  const groupStyle = useBreakpoint().hasLargeFont ? styles.column : styles.row;

  function openCamera(mode: MediaKind): void {
    onClose();
    router.navigate({ pathname: '/camera', params: { mode } });
  }

  async function importLibraryMedia(): Promise<void> {
    setIsPicking(true);
    const selection = await pickMedia(MAX_SELECTION_COUNT);
    setIsPicking(false);
    if (!selection) return;
    onClose();
    startImport(selection);
  }

  function startPositionDraft(): void {
    const session = registry.startSession(
      createDraft({ sighting: createSightingForm(getFreshFix()) }),
    );
    onClose();
    openDraft(session.id);
  }

  return (
    <>
      <View style={groupStyle}>
        <CaptureChoice
          icon={Camera}
          label={t('capture.photo')}
          isPrimary
          disabled={access.isCameraDenied}
          onPress={() => openCamera('photo')}
        />
        <CaptureChoice
          icon={Video}
          label={t('capture.video')}
          disabled={access.isCameraDenied}
          onPress={() => openCamera('video')}
        />
      </View>
      <View style={groupStyle}>
        <CaptureChoice
          icon={Images}
          label={t('capture.library')}
          disabled={access.isLibraryDenied}
          loading={isPicking}
          onPress={importLibraryMedia}
        />
        <CaptureChoice
          icon={MapPin}
          label={t('capture.positionOnly')}
          onPress={startPositionDraft}
        />
      </View>
      <MediaAccessBanner {...access} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
});
