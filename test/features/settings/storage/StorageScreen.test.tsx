import { screen } from '@testing-library/react-native';

import { resolveMediaUri } from '@/services/mediaFiles';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { writeMedia } from '@test/support/factories';
import { renderApp, type RenderedApp } from '@test/support/renderApp';
import { storeTestTile } from '@test/support/storeTestTile';

async function renderStorage(services = createFakeServices()) {
  const { fileSystem } = services;
  const database = await createTestDatabase();
  const { fileUri } = await writeMedia(fileSystem);
  await fileSystem.writeBytes(resolveMediaUri(fileSystem, fileUri), new Uint8Array(2_500_000));
  await storeTestTile(database, fileSystem, 40_000);
  return renderApp({ url: '/storage', database, services });
}

async function clearSavedMaps({ user }: RenderedApp) {
  await screen.findByLabelText('Saved maps, 40 kB');
  await user.press(screen.getByRole('button', { name: 'Clear saved maps' }));
  await pressButton(user, 'Clear');
}

test('the page lists the size of each category', async () => {
  await renderStorage();

  expect(await screen.findByLabelText('Saved maps, 40 kB')).toBeVisible();
  expect(screen.getByLabelText('Photos and videos, 2.5 MB')).toBeVisible();
  expect(screen.getByLabelText(/^Records and tree, [\d.]+ MB$/)).toBeVisible();
});

test('saved maps can be cleared', async () => {
  await clearSavedMaps(await renderStorage());

  expect(await screen.findByLabelText('Saved maps, 0 kB')).toBeVisible();
});

test('a write does not measure the media directory again', async () => {
  const services = createFakeServices();
  const getDirectoryBytes = jest.spyOn(services.fileSystem, 'getDirectoryBytes');

  await clearSavedMaps(await renderStorage(services));

  await screen.findByLabelText('Saved maps, 0 kB');
  expect(getDirectoryBytes).toHaveBeenCalledTimes(1);
});

test('a failed measurement can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileSystem, 'getDirectoryBytes').mockRejectedValueOnce(new Error('EIO'));
  const { user } = await renderStorage(services);

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Photos and videos, 2.5 MB')).toBeVisible();
});
