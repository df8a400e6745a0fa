import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { metadata } from './schema';

type MetadataKey = typeof metadata.$inferSelect.key;

export async function getMetadata(database: Database, key: MetadataKey): Promise<string | null> {
  const [row] = await database.select().from(metadata).where(eq(metadata.key, key));
  return row?.value ?? null;
}

export async function setMetadata(
  database: Database,
  key: MetadataKey,
  value: string,
): Promise<void> {
  await database
    .insert(metadata)
    .values({ key, value })
    .onConflictDoUpdate({ target: metadata.key, set: { value } });
}
