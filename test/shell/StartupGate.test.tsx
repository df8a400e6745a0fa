import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { Services } from '@/services/services';
import { StartupGate } from '@/shell/StartupGate';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';

function renderGate(openSqlDriver: Services['openSqlDriver']) {
  const services = { ...createFakeServices(), openSqlDriver };
  render(
    <StartupGate createServices={() => services}>
      <Text>Notebook</Text>
    </StartupGate>,
  );
}

test('a database that fails to open shows an error screen', async () => {
  renderGate(() => Promise.reject(new Error('SQLITE_CANTOPEN')));

  expect(await screen.findByText('Your notebook could not be opened')).toBeOnTheScreen();
});

test('Retry opens the database again', async () => {
  renderGate(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
      .mockResolvedValue(createNodeSqlDriver()),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Notebook')).toBeOnTheScreen();
});

test('a database from a newer version prompts for an update', async () => {
  const driver = createNodeSqlDriver();
  await driver.execute('PRAGMA user_version = 999');

  renderGate(async () => driver);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});
