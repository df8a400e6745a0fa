import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_FILE_NAME = 'notebook.db';

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  // This runs again when Android recreates the activity. By default both calls share one native
  // connection, which Android destroys as soon as the first `connection` is garbage-collected.
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    execute: async (source, params = []) => {
      const statement = await connection.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
