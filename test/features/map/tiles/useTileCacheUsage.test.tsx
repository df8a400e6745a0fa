import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { createTileStore } from '@/features/map/tiles/tileStore';
import { useTileCacheUsage } from '@/features/map/tiles/useTileCacheUsage';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { renderInApp } from '@test/support/renderApp';

function ClearButton() {
  const { sizeBytes, clearCache } = useTileCacheUsage();
  return <Button label={`Clear ${sizeBytes} bytes`} onPress={clearCache} />;
}

async function renderWithStoredTile() {
  const database = await createTestDatabase();
  const services = createFakeServices();
  const store = createTileStore(database, services.fileSystem);
  store.writeTile('a', {
    bytes: new Uint8Array(100),
    mimeType: 'image/png',
    etag: null,
    lastModified: null,
    expiresAt: 0,
  });
  await store.flushChanges();
  return renderInApp(<ClearButton />, { database, services });
}

test('reports a size of zero after clearing', async () => {
  const { user } = await renderWithStoredTile();
  await user.press(await screen.findByRole('button', { name: 'Clear 100 bytes' }));
  expect(await screen.findByRole('button', { name: 'Clear 0 bytes' })).toBeVisible();
});

test('shows a message when clearing fails', async () => {
  const { services, user } = await renderWithStoredTile();
  jest.spyOn(services.fileSystem, 'deleteDirectory').mockRejectedValue(new Error('EIO'));
  await user.press(await screen.findByRole('button', { name: 'Clear 100 bytes' }));
  expect(await screen.findByText(/could not be cleared/)).toBeOnTheScreen();
});
