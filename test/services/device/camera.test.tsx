import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle, CameraViewProps } from '@/services/camera';
import { createDeviceCamera } from '@/services/device/camera';

const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const record = jest.spyOn(CameraView.prototype, 'recordAsync');

const { View } = createDeviceCamera();
const ref = createRef<CameraHandle>();

function createView(props: Partial<CameraViewProps>) {
  return (
    <View
      ref={ref}
      mode="photo"
      flash="off"
      zoom={0}
      isMuted={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />
  );
}

function renderCamera(props: Partial<CameraViewProps> = {}) {
  render(createView(props));
  return ref.current!;
}

test('writes a signed position into the EXIF data', async () => {
  takePicture.mockResolvedValue({
    uri: 'file:///Camera/1.jpg',
    width: 3024,
    height: 4032,
    format: 'jpg',
  });

  await renderCamera().takePhoto({ lat: -33.8, lon: 151.2 });

  expect(takePicture).toHaveBeenCalledWith(
    expect.objectContaining({
      exif: true,
      additionalExif: { GPSLatitude: -33.8, GPSLongitude: 151.2 },
    }),
  );
});

test('returns a recording as a video file', async () => {
  record.mockResolvedValue({ uri: 'file:///Camera/1.mov' });

  expect(await renderCamera({ mode: 'video' }).recordVideo(60)).toMatchObject({
    uri: 'file:///Camera/1.mov',
    kind: 'video',
  });
});

test('limits a recording in seconds', async () => {
  record.mockResolvedValue({ uri: 'file:///Camera/1.mov' });

  await renderCamera({ mode: 'video' }).recordVideo(45);

  expect(record).toHaveBeenLastCalledWith({ maxDuration: 45 });
});

test('rejects when a recording produces no file', async () => {
  record.mockResolvedValue(undefined);

  await expect(renderCamera({ mode: 'video' }).recordVideo(60)).rejects.toThrow('no video');
});

test('uses the torch as the flash of a video', () => {
  renderCamera({ mode: 'video', flash: 'on' });

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    mode: 'video',
    flash: 'off',
    enableTorch: true,
  });
});

test('a change of mode replaces the native view only on iOS', () => {
  renderCamera({ mode: 'photo' });
  const photoView = screen.UNSAFE_getByType(CameraView).instance;

  screen.rerender(createView({ mode: 'video' }));

  const isReplaced = screen.UNSAFE_getByType(CameraView).instance !== photoView;
  expect(isReplaced).toBe(Platform.OS === 'ios');
});
