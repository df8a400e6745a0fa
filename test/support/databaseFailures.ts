import type { Database } from '@/db/database';

/** Makes statements such as `INSERT ON media` fail. Returns a function that removes the failure. */
export async function injectFullDisk(database: Database, event: string) {
  await database.execute(
    `CREATE TRIGGER full_disk BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => database.execute('DROP TRIGGER full_disk');
}

export async function disableWrites(database: Database) {
  await database.execute('PRAGMA query_only = ON');
}
