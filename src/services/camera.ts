import type { ComponentType, Ref } from 'react';

import type { SourceFile } from '@/core/media/sourceFile';
import type { MediaKind } from '@/types/media';
import type { Position } from '@/types/position';

import type { Permission } from './permission';

export type FlashMode = 'off' | 'auto' | 'on';

/** Usable after `onReady`, for one capture at a time. */
export interface CameraHandle {
  /** Writes `position` into the photo's EXIF data. */
  takePhoto: (position: Position | null) => Promise<SourceFile>;
  /** Resolves after `stopRecording` or `maxSeconds`. On iOS, unmounting the view rejects it. */
  recordVideo: (maxSeconds: number) => Promise<SourceFile>;
  stopRecording: () => void;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** A change restarts the camera, which then calls `onReady` again. */
  mode: MediaKind;
  flash: FlashMode;
  /** From 0 (no zoom) to 1 (the device's maximum). */
  zoom: number;
  /** Must be true without microphone access, or Android rejects the recording. */
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  permission: Permission;
  microphonePermission: Permission;
  /** Fills its parent. Mount one at a time: on Android, unmounting one unbinds them all. */
  View: ComponentType<CameraViewProps>;
}
