import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

export async function countRows(
  database: Database,
  table: SQLiteTable,
  condition?: SQL,
): Promise<number> {
  const [row] = await database.select({ rowCount: count() }).from(table).where(condition);
  return row?.rowCount ?? 0;
}
