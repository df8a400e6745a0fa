import { eq } from 'drizzle-orm';

import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import type { Media, MediaFiles, MediaInput } from '@/types/media';

import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { media } from '../schema';

export async function listMedia(database: Database, observationId: string): Promise<Media[]> {
  return database
    .select()
    .from(media)
    .where(eq(media.observationId, observationId))
    .orderBy(media.sortIndex);
}

/**
 * Makes `items` the observation's media, in that order; an added or moved item gets `updatedAt`.
 * Returns the files of the removed items, which the caller deletes after the commit.
 */
export async function replaceMedia(
  database: Database,
  observationId: string,
  items: readonly MediaInput[],
  updatedAt: string,
): Promise<MediaFiles[]> {
  if (items.length > MAX_MEDIA_COUNT) {
    throw new RangeError(`items has ${items.length} entries; the maximum is ${MAX_MEDIA_COUNT}.`);
  }
  return database.transaction(async (transaction) => {
    const previousItems = await transaction
      .delete(media)
      .where(eq(media.observationId, observationId))
      .returning();
    const rows = items.map((item, sortIndex) => {
      const unchangedItem = previousItems.find(
        (previous) => previous.id === item.id && previous.sortIndex === sortIndex,
      );
      return {
        ...item,
        observationId,
        sortIndex,
        updatedAt: unchangedItem?.updatedAt ?? updatedAt,
      };
    });
    await insertRows(transaction, media, rows);
    return previousItems.filter((previous) => !items.some((item) => item.id === previous.id));
  });
}
