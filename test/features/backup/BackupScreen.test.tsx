import { screen } from '@testing-library/react-native';

import { upsertDraftRow } from '@/db/drafts/draftRows';
import { resolveMediaUri } from '@/services/mediaFiles';
import { pressButton } from '@test/support/commonSteps';
import { advanceTime } from '@test/support/renderApp';

import { createDevice, createDeviceWithPhoto } from './backupFixture';
import { renderBackupScreen } from './renderBackupScreen';

test('records a backup that is saved to a directory', async () => {
  const { user } = await renderBackupScreen(await createDeviceWithPhoto());

  await pressButton(user, 'Save to a folder');
  await pressButton(user, 'Done');

  expect(await screen.findByText('Last backup: today')).toBeOnTheScreen();
});

test.each([
  ['Yes, it is saved', 'Last backup: today'],
  ['No, or not sure', 'No backup yet'],
])('after the share sheet, "%s" leads to "%s"', async (buttonName, expectedStatus) => {
  const { user } = await renderBackupScreen(await createDeviceWithPhoto());

  await pressButton(user, 'Share backup');
  await pressButton(user, buttonName);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('does not count a records-only backup as a backup of the photos', async () => {
  const { user } = await renderBackupScreen(await createDeviceWithPhoto());

  await user.press(await screen.findByRole('radio', { name: /Records only/ }));
  await pressButton(user, 'Save to a folder');
  await pressButton(user, 'Done');

  expect(await screen.findByText('1 photo or video to back up')).toBeOnTheScreen();
});

test('reports that a photo was missing', async () => {
  const device = await createDeviceWithPhoto();
  await device.fileSystem.deleteFile(resolveMediaUri(device.fileSystem, device.photo.fileUri));
  const { user } = await renderBackupScreen(device);

  await pressButton(user, 'Save to a folder');

  expect(await screen.findByText(/1 photo or video is missing on this device/)).toBeOnTheScreen();
});

test('warns that drafts are not included', async () => {
  const device = await createDeviceWithPhoto();
  await upsertDraftRow(device.database, { id: 'draft', version: 1, payload: '{}' });

  await renderBackupScreen(device);

  expect(await screen.findByText(/1 draft is not included/)).toBeOnTheScreen();
});

test('warns beforehand when the device lacks the space', async () => {
  const device = await createDeviceWithPhoto();
  device.fileSystem.availableBytes = 10;

  await renderBackupScreen(device);

  expect(await screen.findByText(/Only 1\skB is free/)).toBeOnTheScreen();
});

test('reports a failed write and records no backup', async () => {
  const device = await createDeviceWithPhoto();
  const { user } = await renderBackupScreen(device);
  jest.spyOn(device.fileSystem, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(user, 'Save to a folder');

  expect(await screen.findByText(/The storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('records no backup after Cancel', async () => {
  const device = await createDeviceWithPhoto();
  const { user } = await renderBackupScreen(device);
  jest
    .spyOn(device.fileSystem, 'getFileInfo')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 10_000, null)));

  await pressButton(user, 'Save to a folder');
  await pressButton(user, 'Cancel');
  await advanceTime(10_000);

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('backs up the tree of a notebook without observations', async () => {
  const { user } = await renderBackupScreen(await createDevice());

  await pressButton(user, 'Back up my tree instead');
  await pressButton(user, 'Save to a folder');

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
});
