import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { useTileCacheUsage } from '@/features/map/tiles/useTileCacheUsage';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { renderInApp } from '@test/support/renderApp';
import { storeTestTile } from '@test/support/storeTestTile';

function ClearButton() {
  const { byteCount, clearCache } = useTileCacheUsage();
  return <Button label={`Clear ${byteCount} bytes`} onPress={clearCache} />;
}

async function renderClearButton() {
  const database = await createTestDatabase();
  const services = createFakeServices();
  await storeTestTile(database, services.fileSystem, 100);
  return renderInApp(<ClearButton />, { database, services });
}

test('reports a size of zero after clearing', async () => {
  const { user } = await renderClearButton();
  await pressButton(user, 'Clear 100 bytes');
  expect(await screen.findByRole('button', { name: 'Clear 0 bytes' })).toBeVisible();
});

test('shows a message when clearing fails', async () => {
  const { services, user } = await renderClearButton();
  jest.spyOn(services.fileSystem, 'deleteDirectory').mockRejectedValue(new Error('EIO'));
  await pressButton(user, 'Clear 100 bytes');
  expect(await screen.findByText(/could not be cleared/)).toBeOnTheScreen();
});
