import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_FILE_NAME = 'notebook.db';

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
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
