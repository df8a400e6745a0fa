import { screen } from '@testing-library/react-native';

import { mergeObservations } from '@/db/observations/mergeObservations';
import { pressButton } from '@test/support/commonSteps';
import { insertObservation } from '@test/support/factories';

import { corruptEntry } from './archiveEdits';
import {
  createArchive,
  createDevice,
  createDeviceWithPhoto,
  type Device,
  readRecords,
} from './backupFixture';
import { renderBackupScreen } from './renderBackupScreen';

async function chooseArchive(device: Device, archive: Uint8Array) {
  const app = await renderBackupScreen(device);
  app.services.documentPicker.setPickedFile('backup.zip', archive);
  await pressButton(app.user, /Choose a backup|Restore from a backup/);
  return app;
}

test('restores into an empty notebook and opens the gallery', async () => {
  const archive = await createArchive(await createDeviceWithPhoto());
  const { user } = await chooseArchive(await createDevice(), archive);

  await pressButton(user, 'Restore');
  await pressButton(user, 'Open gallery');

  expect(await screen.findByText('Fox')).toBeOnTheScreen();
});

test('previews what a merge adds', async () => {
  await chooseArchive(
    await createDeviceWithPhoto(),
    await createArchive(await createDeviceWithPhoto()),
  );

  expect(await screen.findByLabelText('Sightings: +2')).toBeOnTheScreen();
});

test('reports before a merge that deleted records are restored', async () => {
  await chooseArchive(
    await createDeviceWithPhoto(),
    await createArchive(await createDeviceWithPhoto()),
  );

  expect(await screen.findByText(/deleted since this backup come back/)).toBeOnTheScreen();
});

test('reports when a backup adds nothing', async () => {
  const device = await createDeviceWithPhoto();

  await chooseArchive(device, await createArchive(device));

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('names the observation of a skipped change', async () => {
  const device = await createDeviceWithPhoto();
  const archive = await createArchive(device);
  const targetId = await insertObservation(device.database, { commonNames: ['Vixen'] });
  await mergeObservations(device.database, { sourceId: device.observationId, targetId });

  await chooseArchive(device, archive);

  expect(await screen.findByText('1 change is skipped')).toBeOnTheScreen();
  expect(screen.getByText('Vixen')).toBeOnTheScreen();
});

test('explains why a file is refused', async () => {
  const archive = await createArchive(await createDeviceWithPhoto());

  await chooseArchive(await createDevice(), archive.slice(0, -10));

  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
});

test('offers to restore the rest when a photo is corrupt', async () => {
  const source = await createDeviceWithPhoto();
  const target = await createDevice();
  const { user } = await chooseArchive(
    target,
    corruptEntry(await createArchive(source), source.photo.fileUri),
  );

  await pressButton(user, 'Restore');
  await pressButton(user, 'Restore the rest');

  expect(await screen.findByText(/1 damaged file was left out/)).toBeOnTheScreen();
  expect(await readRecords(target)).toEqual(await readRecords(source));
});

test('deletes its working copy when the preview is cancelled', async () => {
  const target = await createDevice();
  const { user } = await chooseArchive(target, await createArchive(await createDeviceWithPhoto()));
  await screen.findByText('Ready to restore');

  await pressButton(user, 'Cancel');

  expect(await target.fileSystem.getDirectoryBytes(target.fileSystem.cacheDirectory)).toBe(0);
});
