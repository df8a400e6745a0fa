import type { SqlDriver } from '@/services/sqlDriver';

import { runTransaction } from './database';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}.`,
    );
  }
}

/**
 * Applies the pending migrations in one transaction. `migrations[n]` holds the statements that
 * take `user_version` from n to n + 1. Foreign keys are left disabled.
 */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[][],
): Promise<void> {
  const [versionRow] = await driver.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length)
    throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  // With foreign keys on, rebuilding a table would cascade and delete its child rows.
  // SQLite ignores this pragma inside a transaction.
  await driver.execute('PRAGMA foreign_keys = OFF');
  await runTransaction(driver, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await driver.execute(statement);
    }
    const violations = await driver.execute('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(
        `Migration from user_version ${storedVersion} violates ${violations.length} foreign keys.`,
      );
    }
    await driver.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
