import { act, screen } from '@testing-library/react-native';

import { startCapture, takePhoto } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { countTaps } from '@test/support/countTaps';
import { createNotebook } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp, type RenderedApp } from '@test/support/renderApp';

const FOX_WITH_PHOTO = { taxon: { name: 'Vulpes vulpes' }, media: [{ kind: 'photo' }] };
const EARLIER_FOX = { media: [] };

let app: RenderedApp;

beforeEach(async () => {
  const database = await createNotebook([{ taxonName: 'Vulpes vulpes' }]);
  app = await renderApp({ database });
});

async function captureFoxPhoto() {
  await takePhoto(app.user);
  await pressButton(app.user, 'Save as Red fox');
}

async function captureFirstFoxPhoto() {
  await startCapture(app.user, 'Camera photo');
  await captureFoxPhoto();
}

test('a photo of a recent species takes 4 taps from the gallery', async () => {
  expect(await countTaps(app.user, captureFirstFoxPhoto)).toBe(4);
  expect(await readObservations(app.database)).toMatchObject([FOX_WITH_PHOTO, EARLIER_FOX]);
});

test('each further one takes 2 taps', async () => {
  await captureFirstFoxPhoto();

  expect(await countTaps(app.user, captureFoxPhoto)).toBe(2);
  expect(await readObservations(app.database)).toMatchObject([
    FOX_WITH_PHOTO,
    FOX_WITH_PHOTO,
    EARLIER_FOX,
  ]);
});

test('Undo returns the photo to the camera, where another chip can save it', async () => {
  await captureFirstFoxPhoto();

  await pressButton(app.user, 'Undo');
  await pressButton(app.user, 'Identify later');

  expect(await readObservations(app.database)).toMatchObject([
    { taxon: null, media: [{ kind: 'photo' }] },
    EARLIER_FOX,
  ]);
});

test('Undo after the camera is closed leaves a draft', async () => {
  await captureFirstFoxPhoto();
  await pressButton(app.user, 'Close');

  await pressButton(app.user, 'Undo');
  await pressButton(app.user, /^Continue draft/);

  expect(await screen.findByRole('button', { name: 'Photo 1, Cover' })).toBeOnTheScreen();
});

test('without a position, a chip keeps a named draft with a notice', async () => {
  app.services.location.fix = null;

  await captureFirstFoxPhoto();

  expect(await screen.findByText(/^No position for this shot/)).toBeOnTheScreen();
  await pressButton(app.user, 'Close');
  expect(
    await screen.findByRole('button', { name: /^Continue draft: Red fox.*Needs a position/ }),
  ).toBeOnTheScreen();
});

test('with a fix worse than 100 m, a chip saves with a warning', async () => {
  app.services.location.fix = { lat: 46.948, lon: 7.4474, accuracyM: 240 };

  await captureFirstFoxPhoto();

  expect(
    await screen.findByText('Saved: Red fox. The position may be off by more than 100 m.'),
  ).toBeOnTheScreen();
});

test.each([
  [5, [FOX_WITH_PHOTO, EARLIER_FOX]],
  [11 * 60, [EARLIER_FOX]],
])(
  'a first fix %i s after the chip leads to the observations %j',
  async (delaySeconds, expected) => {
    app.services.location.fix = null;
    await captureFirstFoxPhoto();
    await screen.findByText(/^No position for this shot/);

    jest.setSystemTime(Date.now() + delaySeconds * 1000);
    await act(async () => app.services.location.emitFix({ lat: 46.5, lon: 8.1, accuracyM: 8 }));
    await advanceTime(1000);

    expect(await readObservations(app.database)).toMatchObject(expected);
  },
);
