export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (statement: string, params?: SqlValue[]) => Promise<SqlValue[][]>;
}
