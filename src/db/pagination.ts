import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Page, PageCursor } from '@/types/page';

export const PAGE_SIZE = 60;

/** Keyset condition for rows in descending `(timeColumn, idColumn)` order. */
export function isAfterCursor(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  cursor: PageCursor | null,
): SQL | undefined {
  return cursor ? sql`(${timeColumn}, ${idColumn}) < (${cursor.time}, ${cursor.id})` : undefined;
}

export function createPage<Item extends { id: string }>(
  items: Item[],
  getTime: (item: Item) => string,
): Page<Item> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? { time: getTime(lastItem), id: lastItem.id } : null };
}
