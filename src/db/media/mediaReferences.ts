import { sql } from 'drizzle-orm';

import type { Database } from '../database';

/** Returns those of `relativeUris` that no media row uses as its original or thumbnail. */
export async function findUnreferencedUris(
  database: Database,
  relativeUris: readonly string[],
): Promise<string[]> {
  if (relativeUris.length === 0) return [];
  const rows = await database.values<[string]>(sql`
    SELECT DISTINCT value FROM json_each(${JSON.stringify(relativeUris)})
    WHERE value NOT IN (SELECT file_uri FROM media) AND value NOT IN (SELECT thumb_uri FROM media)
  `);
  return rows.map(([uri]) => uri);
}
