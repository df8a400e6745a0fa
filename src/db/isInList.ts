import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but with one parameter, so that `values` has no length limit. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
