import { sql } from 'drizzle-orm';

import type { Database } from '../database';

/** Returns those of `relativeUris` that no media row uses as its original or thumbnail. */
export async function findUnreferencedUris(
  database: Database,
  relativeUris: readonly string[],
): Promise<string[]> {
  if (relativeUris.length === 0) return [];
  const rows = await database.values<[string]>(sql`
    SELECT value FROM json_each(${JSON.stringify(relativeUris)})
    EXCEPT SELECT file_uri FROM media
    EXCEPT SELECT thumb_uri FROM media
  `);
  return rows.map(([uri]) => uri);
}
