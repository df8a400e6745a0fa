import { groupByKey } from '@/core/collections/groupByKey';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import type { Media } from '@/types/media';

import { applyChangesUntilStable, isNewOrNewer } from './changes';
import { createChildRows } from './childRows';

/** `rejectedMedia` holds the backup items that would exceed `MAX_MEDIA_COUNT`. */
export function mergeMedia(
  localMedia: readonly Media[],
  backupMedia: readonly Media[],
  substituteObservationIds: ReadonlyMap<string, string>,
): { media: Media[]; rejectedMedia: readonly Media[] } {
  const rows = createChildRows(localMedia);
  const changedObservationIds = new Set<string>();

  const candidates = backupMedia
    .filter((item) => isNewOrNewer(item, rows.getRow(item.id)))
    .map((item) => {
      const observationId = substituteObservationIds.get(item.observationId);
      // The offset sorts the item after the substitute's own media.
      return observationId
        ? { ...item, observationId, sortIndex: item.sortIndex + MAX_MEDIA_COUNT }
        : item;
    });

  const rejectedMedia = applyChangesUntilStable(candidates, (item) => {
    const localItem = rows.getRow(item.id);
    const isAddition = localItem?.observationId !== item.observationId;
    if (isAddition && rows.countRows(item.observationId) >= MAX_MEDIA_COUNT) return false;
    rows.putRow(item);
    changedObservationIds.add(item.observationId);
    if (localItem) changedObservationIds.add(localItem.observationId);
    return true;
  });

  const groups = [...groupByKey(rows.listRows(), (item) => item.observationId)];
  const media = groups.flatMap(([observationId, items]) =>
    changedObservationIds.has(observationId) ? renumberItems(items) : items,
  );
  return { media, rejectedMedia };
}

/** The sort is stable, so a local item stays ahead of an added item with the same index. */
function renumberItems(items: readonly Media[]): Media[] {
  return [...items]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map((item, sortIndex) => (item.sortIndex === sortIndex ? item : { ...item, sortIndex }));
}
