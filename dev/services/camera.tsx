import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { SourceFile } from '@/core/media/sourceFile';
import type { Camera, CameraViewProps } from '@/services/camera';
import type { MediaKind } from '@/types/media';

import type { PreviewOptions } from '../previewOptions';
import { createPreviewPermission } from './permission';
import { SAMPLE_IMAGES } from '../sample/sampleImages';

const FRAME_INTERVAL_MS = 100;
const MAX_ZOOM_FACTOR = 5;
const VIDEO_MIME_TYPE = 'video/webm';
const SCENE_URIS = Object.values(SAMPLE_IMAGES).map(({ photo }) => Asset.fromModule(photo).uri);

export function createPreviewCamera(options: PreviewOptions): Camera {
  return {
    permission: createPreviewPermission(options, 'camera'),
    microphonePermission: createPreviewPermission(options, 'microphone'),
    View: PreviewCameraView,
  };
}

/** Draws a sample image on a canvas and captures that canvas. Each photo advances to the next image. */
function PreviewCameraView({ ref, mode, zoom, onReady, onError }: CameraViewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const [sceneIndex, setSceneIndex] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => {
      if (canvasRef.current && imageRef.current)
        drawScene(canvasRef.current, imageRef.current, zoom);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [zoom]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const blob = await new Promise<Blob | null>((resolve) =>
        canvasRef.current?.toBlob(resolve, 'image/jpeg'),
      );
      setSceneIndex((index) => (index + 1) % SCENE_URIS.length);
      return createSourceFile(blob, 'photo');
    },
    recordVideo: async (maxSeconds) => {
      const stream = canvasRef.current?.captureStream() ?? new MediaStream();
      const recorder = new MediaRecorder(stream, { mimeType: VIDEO_MIME_TYPE });
      recorderRef.current = recorder;
      recorder.start();
      setTimeout(() => recorder.stop(), maxSeconds * 1000);
      const { data } = await new Promise<BlobEvent>((resolve) =>
        recorder.addEventListener('dataavailable', resolve),
      );
      return createSourceFile(new Blob([data], { type: VIDEO_MIME_TYPE }), 'video');
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <>
      <img
        key={mode}
        ref={imageRef}
        src={SCENE_URIS[sceneIndex]}
        alt=""
        hidden
        onLoad={onReady}
        onError={onError}
      />
      <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />
    </>
  );
}

function drawScene(canvas: HTMLCanvasElement, image: HTMLImageElement, zoom: number): void {
  if (!image.complete) return;
  canvas.width = canvas.clientWidth * 2;
  canvas.height = canvas.clientHeight * 2;
  const coverScale = Math.max(
    canvas.width / image.naturalWidth,
    canvas.height / image.naturalHeight,
  );
  const scale = coverScale * MAX_ZOOM_FACTOR ** zoom;
  const width = image.naturalWidth * scale;
  const height = image.naturalHeight * scale;
  canvas
    .getContext('2d')
    ?.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
}

function createSourceFile(blob: Blob | null, kind: MediaKind): SourceFile {
  if (!blob?.size) throw new Error(`The canvas produced an empty ${kind}.`);
  return { uri: URL.createObjectURL(blob), kind, mimeType: blob.type };
}
