import { CameraView, Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '../camera';
import type { PermissionStatus } from '../permission';

const JPEG_QUALITY = 0.92;

export function createDeviceCamera(): Camera {
  return {
    permission: {
      getStatus: async () => readStatus(await ExpoCamera.getCameraPermissionsAsync()),
      requestAccess: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    },
    microphonePermission: {
      getStatus: async () => readStatus(await ExpoCamera.getMicrophonePermissionsAsync()),
      requestAccess: async () => (await ExpoCamera.requestMicrophonePermissionsAsync()).status,
    },
    View: DeviceCameraView,
  };
}

/** Android reports an expired one-time grant as denied, although it would prompt again. */
function readStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

function DeviceCameraView({
  ref,
  mode,
  flash,
  zoom,
  isMuted,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const isVideo = mode === 'video';

  useImperativeHandle(ref, () => ({
    takePhoto: async (position) => {
      const photo = await viewRef.current?.takePictureAsync({
        quality: JPEG_QUALITY,
        // Android plays it even in silent mode, which startles animals.
        shutterSound: false,
        // Without `exif`, both platforms write the file without any metadata.
        exif: true,
        ...(position && {
          additionalExif: { GPSLatitude: position.lat, GPSLongitude: position.lon },
        }),
      });
      if (!photo) throw new Error('takePictureAsync returned no photo.');
      return { uri: photo.uri, kind: 'photo', mimeType: 'image/jpeg' };
    },
    recordVideo: async (maxSeconds) => {
      const video = await viewRef.current?.recordAsync({ maxDuration: maxSeconds });
      if (!video) throw new Error('recordAsync returned no video.');
      return { uri: video.uri, kind: 'video', mimeType: null };
    },
    stopRecording: () => viewRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      // iOS calls `onCameraReady` once per mount. Android must keep its view, because the removal
      // of the old one can unbind the camera after the new one has bound it.
      key={Platform.OS === 'ios' ? mode : undefined}
      ref={viewRef}
      mode={isVideo ? 'video' : 'picture'}
      flash={isVideo ? 'off' : flash}
      enableTorch={isVideo && flash === 'on'}
      zoom={zoom}
      mute={isMuted}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
