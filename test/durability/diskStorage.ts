import path from 'node:path';

import { openDatabase } from '@/db/openDatabase';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { createNodeFileSystem } from '@test/support/nodeFileSystem';

export type DiskStorage = Awaited<ReturnType<typeof openDiskStorage>>;

/** Opens or creates a notebook whose database and media are real files below `directory`. */
export async function openDiskStorage(directory: string) {
  const fileSystem = createNodeFileSystem(directory);
  const driver = createNodeSqlDriver(path.join(directory, 'notebook.db'));
  return {
    database: await openDatabase(driver),
    fileSystem,
    closeDatabase: () => driver.connection.close(),
  };
}
