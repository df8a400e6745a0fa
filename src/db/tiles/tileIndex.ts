import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { isInList } from '../isInList';
import { cachedTiles } from '../schema';

export type TileEntry = typeof cachedTiles.$inferSelect;

export async function getTileEntry(database: Database, key: string): Promise<TileEntry | null> {
  const [entry] = await database.select().from(cachedTiles).where(eq(cachedTiles.key, key));
  return entry ?? null;
}

export async function getTotalTileBytes(database: Database): Promise<number> {
  const [row] = await database
    .select({ byteCount: sql<number | null>`sum(${cachedTiles.byteCount})` })
    .from(cachedTiles);
  return row?.byteCount ?? 0;
}

export async function saveTileEntries(
  database: Database,
  entries: readonly TileEntry[],
): Promise<void> {
  const keys = entries.map((entry) => entry.key);
  await database.transaction(async (transaction) => {
    await deleteTileEntries(transaction, keys);
    await insertRows(transaction, cachedTiles, entries);
  });
}

/** The least recently used tiles that together hold at least `byteCount` bytes. */
export async function listOldestTileKeys(database: Database, byteCount: number): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    SELECT key FROM (
      SELECT key, sum(byte_count) OVER (ORDER BY last_used_at, rowid) - byte_count AS older_bytes
      FROM cached_tiles
    )
    WHERE older_bytes < ${byteCount}
  `);
  return rows.map(([key]) => key);
}

export async function deleteTileEntries(
  database: Database,
  keys: readonly string[],
): Promise<void> {
  await database.delete(cachedTiles).where(isInList(cachedTiles.key, keys));
}

export async function deleteAllTileEntries(database: Database): Promise<void> {
  await database.delete(cachedTiles);
}
