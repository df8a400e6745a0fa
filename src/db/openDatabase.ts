import type { SqlDriver } from '@/services/sqlDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations.generated.json';

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.execute('PRAGMA synchronous = FULL');
  // Before the journal mode is set, so that a database from a newer version stays untouched.
  await migrateDatabase(driver, migrations);
  await driver.execute('PRAGMA journal_mode = WAL');
  await driver.execute('PRAGMA foreign_keys = ON');
  return createDatabase(driver);
}
