import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { getMediaCount } from '@/features/observation/draft/draftSession';
import { AutosaveBanner } from '@/features/observation/editor/AutosaveBanner';
import { useFixRefinement } from '@/features/position/useFixRefinement';
import type { CameraHandle, FlashMode } from '@/services/camera';
import { useServices } from '@/services/useServices';
import { useSettings } from '@/stores/settingsStore';
import type { MediaKind } from '@/types/media';

import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { QuickSaveChips } from './QuickSaveChips';
import { useCameraExit } from './useCameraExit';
import { useCameraSession } from './useCameraSession';
import { useRequestedAccess } from './useRequestedAccess';
import { useShutter } from './useShutter';
import { VideoStatus } from './VideoStatus';
import { Viewfinder, type ViewfinderStatus } from './Viewfinder';

interface CameraContentProps {
  draftId: string | undefined;
  initialMode: MediaKind;
}

export function CameraContent({ draftId, initialMode }: CameraContentProps): ReactNode {
  const { t } = useTranslation();
  const { camera, photoLibrary } = useServices();
  const { saveToLibrary } = useSettings();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const cameraRef = useRef<CameraHandle>(null);
  const [mode, setMode] = useState(initialMode);
  const [flash, setFlash] = useState<FlashMode>('off');
  const [status, setStatus] = useState<ViewfinderStatus>('starting');

  // The system shows one permission prompt at a time.
  const microphoneAccess = useRequestedAccess(camera.microphonePermission, mode === 'video');
  const isPromptVisible = mode === 'video' && microphoneAccess === 'pending';
  useRequestedAccess(photoLibrary.permission, saveToLibrary && !isPromptVisible);

  const { session, isOpenedByEditor, saveDraftAsTaxon } = useCameraSession(draftId);
  const hasShots = useStore(session.store, (state) => getMediaCount(state) > 0);
  const sighting = useStore(session.store, ({ draft }) => draft.sighting);
  const { isCapturing, pressShutter, finishCapture } = useShutter(cameraRef, session, mode);
  const isRecording = isCapturing && mode === 'video';
  useFixRefinement(sighting, session.refineSighting);
  useCameraExit({ session, isOpenedByEditor, finishCapture });

  function changeMode(nextMode: MediaKind): void {
    if (isCapturing || nextMode === mode) return;
    setMode(nextMode);
    setFlash('off');
    setStatus('starting');
  }

  function openEditor(): void {
    if (isOpenedByEditor) router.back();
    else router.replace({ pathname: '/editor', params: { draftId: session.id } });
  }

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <CameraHeader mode={mode} flash={flash} onChangeFlash={setFlash} />
        <Viewfinder
          cameraProps={
            isPromptVisible
              ? null
              : { ref: cameraRef, mode, flash, isMuted: microphoneAccess !== 'granted' }
          }
          isLandscape={isLandscape}
          status={status}
          onChangeStatus={setStatus}
          header={
            mode === 'video' && (
              <VideoStatus isRecording={isRecording} isMuted={microphoneAccess === 'denied'} />
            )
          }
        >
          <AutosaveBanner session={session} />
          <QuickSaveChips
            visible={hasShots && !isRecording && !isOpenedByEditor}
            onSelect={saveDraftAsTaxon}
          />
        </Viewfinder>
      </View>
      <CameraControls
        session={session}
        mode={mode}
        isLandscape={isLandscape}
        isReady={status === 'ready'}
        isRecording={isRecording}
        nextLabel={t(isOpenedByEditor ? 'common.done' : 'capture.camera.next')}
        onChangeMode={changeMode}
        onPressShutter={pressShutter}
        onNext={openEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
