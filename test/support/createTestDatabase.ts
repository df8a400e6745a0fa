import { openDatabase } from '@/db/openDatabase';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';

let starterSnapshot: Buffer | undefined;

async function createStarterSnapshot() {
  const driver = createNodeSqlDriver();
  await seedStarterTree(await openDatabase(driver));
  return driver.connection.serialize();
}

/** A driver whose in-memory database holds the schema and the starter tree. */
export async function createSeededSqlDriver() {
  starterSnapshot ??= await createStarterSnapshot();
  return createNodeSqlDriver(starterSnapshot);
}

/** A freshly installed notebook. */
export async function createTestDatabase({ hasStarterTree = true } = {}) {
  return openDatabase(hasStarterTree ? await createSeededSqlDriver() : createNodeSqlDriver());
}
