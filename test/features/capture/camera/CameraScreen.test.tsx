import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { saveObservation, takePhoto } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp, type RenderOptions } from '@test/support/renderApp';

function renderCamera(options: RenderOptions = {}) {
  return renderApp({ url: '/camera', ...options });
}

describe('photos', () => {
  test('several shots in a row are counted', async () => {
    const { user } = await renderCamera();

    await takePhoto(user);
    await takePhoto(user);

    expect(screen.getByRole('button', { name: 'Review 2 shots' })).toBeOnTheScreen();
  });

  test('a press during a capture starts no second one', async () => {
    const { services } = await renderCamera();
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(0);

    expect(services.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('a shot before the first fix takes that fix, and not a later one', async () => {
    const services = createFakeServices();
    services.location.fix = null;
    const { user, database } = await renderCamera({ services });
    await takePhoto(user);

    await act(async () => services.location.emitFix({ lat: 46.5 }));
    await advanceTime(60_000);
    await act(async () => services.location.emitFix({ lat: 46.6 }));
    await pressButton(user, 'Next');
    await saveObservation(user);

    expect(await readObservations(database)).toMatchObject([{ sightings: [{ lat: 46.5 }] }]);
  });

  test('a full disk is reported', async () => {
    const { user, services } = await renderCamera();
    services.fileSystem.availableBytes = 0;

    await takePhoto(user);

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  test.each([
    [{}, 0],
    [{ saveToLibrary: true }, 1],
  ])('the settings %j give %i copies in the library', async (settings, copyCount) => {
    const services = createFakeServices();
    services.photoLibrary.permission.status = 'undetermined';
    const { user } = await renderCamera({ services, settings });

    await takePhoto(user);

    expect(services.photoLibrary.saveFile).toHaveBeenCalledTimes(copyCount);
  });

  test.each([
    ['Flash: off', { flash: 'auto' }],
    ['Zoom in', { zoom: 0.15 }],
  ])('"%s" sets %j', async (name, viewProps) => {
    const { user, services } = await renderCamera();

    await pressButton(user, name);

    expect(services.camera.viewProps).toMatchObject(viewProps);
  });
});

describe('a recording', () => {
  async function startRecording() {
    const app = await renderCamera({ url: '/camera?mode=video' });
    await pressButton(app.user, 'Start recording');
    return app;
  }

  test('shows its elapsed time', async () => {
    await startRecording();

    await advanceTime(12_300);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12 / 1:00');
  });

  test('ends after 60 seconds', async () => {
    await startRecording();

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Review 1 shot' })).toBeOnTheScreen();
  });

  test('is kept as a draft when the camera is closed during it', async () => {
    const { user } = await startRecording();

    await pressButton(user, 'Close');

    expect(await screen.findByRole('button', { name: /^Continue draft/ })).toBeOnTheScreen();
  });

  test('is muted, with a notice, without microphone access', async () => {
    const services = createFakeServices();
    services.camera.microphonePermission.status = 'denied';

    await renderCamera({ url: '/camera?mode=video', services });

    expect(await screen.findByText(/videos have no sound/)).toBeOnTheScreen();
    expect(services.camera.viewProps).toMatchObject({ isMuted: true });
  });
});

test.each([
  ['photo', 'Video', 'Start recording'],
  ['video', 'Photo', 'Take photo'],
])('in %s mode, choosing "%s" enables "%s"', async (initialMode, mode, shutterName) => {
  const { user } = await renderCamera({ url: `/camera?mode=${initialMode}` });

  await user.press(await screen.findByRole('radio', { name: mode }));

  expect(
    await screen.findByRole('button', { name: shutterName, disabled: false }),
  ).toBeOnTheScreen();
});

test('refusing the prompt leads to the system settings', async () => {
  const services = createFakeServices();
  Object.assign(services.camera.permission, { status: 'undetermined', promptResult: 'denied' });
  const { user } = await renderCamera({ services });

  await pressButton(user, 'Open settings');

  expect(services.linking.openSettings).toHaveBeenCalled();
});

test('a camera that failed to start can be retried', async () => {
  const services = createFakeServices();
  services.camera.isAvailable = false;
  const { user } = await renderCamera({ services });
  await screen.findByText('The camera did not start');

  services.camera.isAvailable = true;
  await pressButton(user, 'Retry');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
