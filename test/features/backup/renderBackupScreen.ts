import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/support/renderApp';

import type { Device } from './backupFixture';

export function renderBackupScreen({ database, fileSystem }: Device) {
  return renderApp({
    url: '/backup',
    database,
    services: createFakeServices(fileSystem),
  });
}
