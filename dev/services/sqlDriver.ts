import initSqlJs from 'sql.js';
import wasmUri from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlDriver, SqlValue } from '@/services/sqlDriver';

interface MemorySqlDriver extends SqlDriver {
  exportBytes: () => Uint8Array;
}

export async function openMemorySqlDriver(
  initialBytes: Uint8Array | null,
): Promise<MemorySqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUri });
  const connection = new Database(initialBytes);
  return {
    execute: async (statement, params) =>
      (connection.exec(statement, params)[0]?.values ?? []) as SqlValue[][],
    exportBytes: () => {
      const bytes = connection.export();
      // `export` reopens the connection, which resets its pragmas.
      connection.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}

/** Calls `saveBytes` with the whole database after each committed write. */
export function persistWrites(
  driver: MemorySqlDriver,
  saveBytes: (bytes: Uint8Array) => Promise<void>,
): SqlDriver {
  let isInTransaction = false;
  return {
    execute: async (statement, params) => {
      const rows = await driver.execute(statement, params);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(statement))
        isInTransaction = statement.startsWith('BEGIN');
      if (!isInTransaction && /^\s*(COMMIT|INSERT|UPDATE|DELETE)/i.test(statement)) {
        await saveBytes(driver.exportBytes());
      }
      return rows;
    },
  };
}
