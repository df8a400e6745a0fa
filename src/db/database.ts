import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver, SqlValue } from '@/services/sqlDriver';

type QueryBuilders = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'values' | 'run'
>;

/** The connection, or a handle to a transaction on it. */
export interface Database extends QueryBuilders, SqlDriver {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback` must use only its
   * `transaction` parameter, because the connection is locked. A nested call joins the outer one.
   */
  transaction: <Result>(callback: (transaction: Database) => Promise<Result>) => Promise<Result>;
}

export function createDatabase(driver: SqlDriver): Database {
  // Without the mutex, a concurrent statement would run inside another caller's transaction.
  const mutex = new Mutex();
  const transaction: Database = createHandle(driver.execute, (callback) => callback(transaction));

  return createHandle(
    (statement, params) => mutex.runExclusive(() => driver.execute(statement, params)),
    (callback) => mutex.runExclusive(() => runTransaction(driver, () => callback(transaction))),
  );
}

export async function runTransaction<Result>(
  driver: SqlDriver,
  callback: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createHandle(
  execute: Database['execute'],
  transaction: Database['transaction'],
): Database {
  const queryBuilders: QueryBuilders = drizzle(async (statement, params: SqlValue[], method) => {
    const rows = await execute(statement, params);
    // For `get`, Drizzle expects the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return Object.assign(queryBuilders, { execute, transaction });
}
