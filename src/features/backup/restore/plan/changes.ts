import type { RowChanges } from '@/db/backup/restoreWrites';
import type { ObservationSummary } from '@/types/observation';

export interface SkippedChange {
  reason: 'duplicateName' | 'invalidParent' | 'lastSighting' | 'noSighting' | 'mediaLimit';
  /** Names the taxon or observation that the change concerns. */
  subject: Pick<ObservationSummary, 'commonNames' | 'taxon'>;
}

export function indexRowsById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** On a tie the local row stays, which makes a second run change nothing. */
export function isNewOrNewer(
  backupRow: { updatedAt: string },
  localRow: { updatedAt: string } | null | undefined,
): boolean {
  return !localRow || backupRow.updatedAt > localRow.updatedAt;
}

/** An unchanged row of `mergedRows` is the same object as in `localRows`. */
export function diffRows<Row extends { id: string }>(
  localRows: readonly Row[],
  mergedRows: readonly Row[],
): RowChanges<Row> {
  const localById = indexRowsById(localRows);
  const changedRows = mergedRows.filter((row) => localById.get(row.id) !== row);
  return {
    inserts: changedRows.filter((row) => !localById.has(row.id)),
    updates: changedRows.filter((row) => localById.has(row.id)),
  };
}

/**
 * Repeats `tryChange` on the rejected items until it accepts no more, because one change can make
 * another valid. Returns the items that stay rejected.
 */
export function applyChangesUntilStable<Item>(
  items: readonly Item[],
  tryChange: (item: Item) => boolean,
): readonly Item[] {
  let pendingItems = items;
  let previousCount: number;
  do {
    previousCount = pendingItems.length;
    pendingItems = pendingItems.filter((item) => !tryChange(item));
  } while (pendingItems.length < previousCount);
  return pendingItems;
}
