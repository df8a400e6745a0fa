import { type RefObject, useRef, useState } from 'react';

import { getErrorMessageKey } from '@/core/i18n/getErrorMessageKey';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT, MAX_VIDEO_SECONDS } from '@/core/media/limits';
import { type DraftSession, getMediaCount } from '@/features/observation/draft/draftSession';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/useServices';
import { useSettings } from '@/stores/settingsStore';
import { useToast } from '@/stores/toastStore';
import type { MediaKind } from '@/types/media';

import { addShot } from './addShot';

interface Shutter {
  isCapturing: boolean;
  /** Takes a photo, or starts or stops a recording. */
  pressShutter: () => void;
  /** Stops a recording, and resolves once the camera view can unmount without losing a shot. */
  finishCapture: () => Promise<void>;
}

export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  session: DraftSession,
  mode: MediaKind,
): Shutter {
  const { t } = useTranslation();
  const services = useServices();
  const { saveToLibrary } = useSettings();
  const { showToast } = useToast();
  const { getFreshFix } = useCurrentPosition();
  const captureRef = useRef<Promise<void>>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  function showError(message: string): void {
    showToast({ message, tone: 'error' });
  }

  function startCapture(camera: CameraHandle): void {
    const fix = getFreshFix();
    const file =
      mode === 'photo'
        ? camera.takePhoto(fix)
        : services.keepAwake.runTask(() => camera.recordVideo(MAX_VIDEO_SECONDS));
    services.haptics.playImpact();
    setIsCapturing(true);
    captureRef.current = Promise.allSettled([file]).then(() => {
      captureRef.current = null;
      setIsCapturing(false);
    });
    addShot(services, session, { file, fix, saveToLibrary }).then(
      ({ savedToLibrary }) => {
        if (saveToLibrary && !savedToLibrary) showError(t('capture.camera.libraryFailed'));
      },
      (error: unknown) => showError(t(getErrorMessageKey(error, 'capture.camera.shotFailed'))),
    );
  }

  async function finishCapture(): Promise<void> {
    if (captureRef.current && mode === 'video') cameraRef.current?.stopRecording();
    await captureRef.current;
  }

  function pressShutter(): void {
    // On iOS, a second concurrent capture rejects or never settles.
    if (captureRef.current) {
      void finishCapture();
    } else if (getMediaCount(session.store.getState()) >= MAX_MEDIA_COUNT) {
      showError(t('editor.media.limit', { max: MAX_MEDIA_COUNT }));
    } else if (cameraRef.current) {
      startCapture(cameraRef.current);
    }
  }

  return { isCapturing, pressShutter, finishCapture };
}
