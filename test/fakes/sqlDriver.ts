import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/services/sqlDriver';

/** Real SQLite for Node. `source` is a file path or a serialized database. */
export function createNodeSqlDriver(
  source: string | Buffer = ':memory:',
): SqlDriver & { connection: Sqlite.Database } {
  const connection = new Sqlite(source);
  // expo-sqlite opens with foreign keys off, and better-sqlite3 with them on.
  connection.pragma('foreign_keys = OFF');
  return {
    connection,
    execute: async (text, params = []) => {
      try {
        const statement = connection.prepare(text);
        if (statement.reader) return statement.raw().all(params) as SqlValue[][];
        statement.run(params);
        return [];
      } catch (error) {
        // The native addon creates its errors in the realm of the first test file that loaded it.
        throw new Error((error as Error).message);
      }
    },
  };
}
