import { useEffect, useImperativeHandle } from 'react';

import type { SourceFile } from '@/core/media/sourceFile';
import type { CameraViewProps } from '@/services/camera';
import type { FileSystem } from '@/services/fileSystem';
import type { MediaKind } from '@/types/media';

import { createFakePermission } from './permission';

/** Writes its shots into the cache directory. The content of the first is "shot 1". */
export function createFakeCamera(fileSystem: FileSystem) {
  let shotCount = 0;
  let endRecording = () => {};

  async function writeShot(kind: MediaKind): Promise<SourceFile> {
    shotCount += 1;
    const uri = `${fileSystem.cacheDirectory}shot-${shotCount}.${kind === 'photo' ? 'jpg' : 'mov'}`;
    await fileSystem.writeBytes(uri, Buffer.from(`shot ${shotCount}`));
    return { uri, kind, mimeType: null };
  }

  async function recordVideo(maxSeconds: number) {
    await new Promise<void>((resolve) => {
      endRecording = resolve;
      setTimeout(resolve, maxSeconds * 1000);
    });
    return writeShot('video');
  }

  function View({ ref, ...props }: CameraViewProps) {
    const { mode, onReady, onError } = props;
    useImperativeHandle(ref, () => ({
      takePhoto: camera.takePhoto,
      recordVideo,
      stopRecording: () => endRecording(),
    }));
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [mode, onReady, onError]);
    useEffect(() => {
      setViewProps(props);
      return () => setViewProps(null);
    });
    return null;
  }

  function setViewProps(props: Omit<CameraViewProps, 'ref'> | null) {
    camera.viewProps = props;
  }

  const camera = {
    permission: createFakePermission(),
    microphonePermission: createFakePermission(),
    View,
    isAvailable: true,
    /** Null while no view is mounted. */
    viewProps: null as Omit<CameraViewProps, 'ref'> | null,
    takePhoto: jest.fn(() => writeShot('photo')),
    writeShot,
  };
  return camera;
}
