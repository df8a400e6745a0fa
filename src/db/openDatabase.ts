import type { SqlDriver } from '@/services/sqlDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations.generated.json';

/** The default of 2 MB is smaller than the indexes that one search reads in a large notebook. */
const PAGE_CACHE_KIB = 32_000;

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.execute('PRAGMA synchronous = FULL');
  // Before the journal mode is set, so that a database from a newer version stays untouched.
  await migrateDatabase(driver, migrations);
  await driver.execute('PRAGMA journal_mode = WAL');
  await driver.execute('PRAGMA foreign_keys = ON');
  await driver.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  return createDatabase(driver);
}
