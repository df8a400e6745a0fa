import { desc, eq } from 'drizzle-orm';

import { getTimestamp } from '@/core/datetime/timestamp';

import { countRows } from '../countRows';
import type { Database } from '../database';
import { drafts } from '../schema';

export type DraftRow = typeof drafts.$inferSelect;

export async function upsertDraftRow(
  database: Database,
  content: Omit<DraftRow, 'updatedAt'>,
): Promise<void> {
  const row = { ...content, updatedAt: getTimestamp() };
  await database.insert(drafts).values(row).onConflictDoUpdate({ target: drafts.id, set: row });
}

export async function getDraftRow(database: Database, draftId: string): Promise<DraftRow | null> {
  const [row] = await database.select().from(drafts).where(eq(drafts.id, draftId));
  return row ?? null;
}

/** Most recently changed first. Without `limit`, returns every row. */
export async function listDraftRows(database: Database, limit?: number): Promise<DraftRow[]> {
  const query = database.select().from(drafts).orderBy(desc(drafts.updatedAt), desc(drafts.id));
  return limit === undefined ? query : query.limit(limit);
}

export function countDraftRows(database: Database): Promise<number> {
  return countRows(database, drafts);
}

export async function deleteDraftRow(database: Database, draftId: string): Promise<void> {
  await database.delete(drafts).where(eq(drafts.id, draftId));
}
