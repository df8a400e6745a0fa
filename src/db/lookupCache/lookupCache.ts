import { eq } from 'drizzle-orm';

import { getTimestamp } from '@/core/datetime/timestamp';

import type { Database } from '../database';
import { lookupCache } from '../schema';

export async function getCachedResponse(database: Database, query: string): Promise<string | null> {
  const [row] = await database.select().from(lookupCache).where(eq(lookupCache.query, query));
  return row?.responseJson ?? null;
}

export async function cacheResponse(
  database: Database,
  query: string,
  responseJson: string,
): Promise<void> {
  const columns = { responseJson, fetchedAt: getTimestamp() };
  await database
    .insert(lookupCache)
    .values({ query, ...columns })
    .onConflictDoUpdate({ target: lookupCache.query, set: columns });
}
