import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import type { SqlValue } from '@/services/sqlDriver';

import type { Database } from './database';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAM_COUNT = 32_766;

/**
 * Inserts complete rows with few statements. Drizzle's insert builder allocates several objects
 * per value, which dominates the time of a bulk write.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
  }));
  const columnNames = columns.map(({ column }) => `"${column.name}"`).join(',');
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const chunks = splitIntoChunks<Record<string, unknown>>(
    rows,
    Math.floor(MAX_PARAM_COUNT / columns.length),
  );

  await database.transaction(async (transaction) => {
    for (const chunk of chunks) {
      const params: SqlValue[] = [];
      for (const row of chunk) {
        for (const { field, column } of columns) {
          const value = row[field];
          params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
        }
      }
      const values = chunk.map(() => rowPlaceholders).join(',');
      await transaction.execute(
        `INSERT INTO "${getTableName(table)}" (${columnNames}) VALUES ${values}`,
        params,
      );
    }
  });
}
