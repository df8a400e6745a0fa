import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/support/renderApp';

import type { Device } from './backupFixture';

export async function renderBackupScreen({ database, fileSystem }: Device) {
  const app = await renderApp({
    url: '/backup',
    database,
    services: createFakeServices(fileSystem),
  });

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  return { ...app, pressButton };
}
