import { act, screen } from '@testing-library/react-native';

import { writeDraft } from '@/features/observation/draft/draftStorage';
import { PICKER_DRAFT_ID_KEY } from '@/features/observation/media/useLibraryPicker';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openCaptureSheet, saveObservation, startCapture } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildDraft } from '@test/support/draftFixture';
import { buildMedia } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';
import { renderApp } from '@test/support/renderApp';

async function openSheetWithDeniedPermission(deniedService: 'camera' | 'mediaPicker') {
  const app = await renderApp();
  app.services[deniedService].permission.status = 'denied';
  await openCaptureSheet(app.user);
  return app;
}

test('opening the sheet starts the position watch', async () => {
  const { user, services } = await renderApp();
  expect(services.location.getWatchCount()).toBe(0);

  await openCaptureSheet(user);

  expect(services.location.getWatchCount()).toBe(1);
});

test('"Position only" saves an observation without media', async () => {
  const { user, database } = await renderApp();

  await startCapture(user, 'Position only');
  await saveObservation(user);

  expect(await readObservations(database)).toMatchObject([
    { media: [], sightings: [{ source: 'gps' }] },
  ]);
});

describe('a denied permission', () => {
  test.each([
    ['camera', 'Camera photo'],
    ['camera', 'Camera video'],
    ['mediaPicker', 'Import from library'],
  ] as const)('of the %s disables "%s"', async (deniedService, name) => {
    await openSheetWithDeniedPermission(deniedService);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('links to the system settings', async () => {
    const { user, services } = await openSheetWithDeniedPermission('camera');

    await pressButton(user, 'Open settings');

    expect(services.linking.openSettings).toHaveBeenCalled();
  });

  test('is read again on return to the app', async () => {
    const { services } = await openSheetWithDeniedPermission('camera');

    await act(async () => services.appState.setForeground(false));
    services.camera.permission.status = 'granted';
    await act(async () => services.appState.setForeground(true));

    expect(screen.getByRole('button', { name: 'Camera photo' })).toBeEnabled();
  });
});

describe('a library import', () => {
  test('refuses an over-long video by name', async () => {
    const { user, services } = await renderApp();
    services.mediaPicker.setNextSelection([
      { kind: 'video', fileName: 'dawn.mov', durationMs: 95_000 },
    ]);

    await startCapture(user, 'Import from library');

    expect(await screen.findByText(/^dawn\.mov is longer than 60 seconds/)).toBeOnTheScreen();
  });

  test('reports that a video has no date', async () => {
    const { user, services } = await renderApp();
    services.mediaPicker.setNextSelection([{ kind: 'video', durationMs: 5000 }]);

    await startCapture(user, 'Import from library');

    expect(await screen.findByText(/^Videos are imported without their date/)).toBeOnTheScreen();
  });

  test('prompts before it gives an old photo the current position', async () => {
    const { user, services } = await renderApp();
    services.mediaPicker.setNextSelection([{ exif: { DateTimeOriginal: '2025:08:02 14:05:00' } }]);
    await startCapture(user, 'Import from library');

    await pressButton(user, 'Save observation');

    expect(await screen.findByText('Were you here?')).toBeOnTheScreen();
  });

  test('explains positions that Android has redacted', async () => {
    const { user, services } = await renderApp();
    const selection = await services.mediaPicker.createSelection([
      { exif: { GPSLatitude: 0, GPSLongitude: 0 } },
    ]);
    services.mediaPicker.pickMedia.mockResolvedValue({ ...selection, isPositionRedacted: true });

    await startCapture(user, 'Import from library');

    expect(await screen.findByText(/^Android hides where photos were taken/)).toBeOnTheScreen();
  });

  test('resumes in its draft after Android has destroyed the activity', async () => {
    const services = createFakeServices();
    const database = await createTestDatabase();
    await writeDraft(database, buildDraft({ id: 'draft', media: [buildMedia()] }));
    await services.keyValueStorage.setItem(PICKER_DRAFT_ID_KEY, 'draft');
    services.mediaPicker.getPendingSelection.mockResolvedValueOnce(
      await services.mediaPicker.createSelection([{}]),
    );

    await renderApp({ services, database });

    expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  });
});
