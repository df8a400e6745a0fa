import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { deleteDraftRow } from '@/db/drafts/draftRows';
import { type DraftStorage, writeDraft } from '@/features/observation/draft/draftStorage';
import type { MediaServices } from '@/features/observation/media/storeMedia';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';
import { deleteMediaFiles } from '@/services/mediaFiles';
import type { PickedMedia } from '@/services/mediaPicker';
import type { MediaInput } from '@/types/media';

import { type BatchGroup, convertToDraft, type StoredItem } from './batchGroup';
import { groupPhotos } from './groupPhotos';

export interface BatchState {
  /** False until the first call of `prepareBatch`. */
  hasStarted: boolean;
  /** Each is persisted as a draft, and so survives the process. */
  groups: BatchGroup[];
  /** Per proposed group, the items that are still in the picker's cache. */
  pendingGroups: PickedMedia[][];
  /** The items of the first pending group that are stored already. No row refers to them yet. */
  stagedItems: StoredItem[];
  unreadableFileNames: string[];
}

export interface Batch extends DraftStorage, MediaServices {
  store: StoreApi<BatchState>;
  /** Serializes edits and Save. */
  mutex: Mutex;
}

export type GroupEdit = (groups: BatchGroup[]) => BatchGroup[];

export function createBatch(
  { database, fileSystem, imageProcessor }: DraftStorage & MediaServices,
  { items, problems }: ValidatedSelection,
): Batch {
  const store = createStore<BatchState>(() => ({
    hasStarted: false,
    groups: [],
    pendingGroups: groupPhotos(items),
    stagedItems: [],
    unreadableFileNames: problems.unreadableFileNames,
  }));
  return { database, fileSystem, imageProcessor, store, mutex: new Mutex() };
}

/** The number of items that belong to no stored group yet. */
export function countPendingItems({ pendingGroups, stagedItems }: BatchState): number {
  return pendingGroups.flat().length + stagedItems.length;
}

export function countItems(state: BatchState): number {
  return listGroupMedia(state.groups).length + countPendingItems(state);
}

/** Updates the drafts in one transaction, then deletes the files of items that `edit` dropped. */
export function editGroups(batch: Batch, edit: GroupEdit): Promise<void> {
  return batch.mutex.runExclusive(async () => {
    const oldGroups = batch.store.getState().groups;
    const groups = edit(oldGroups);
    await batch.database.transaction(async (transaction) => {
      for (const group of subtractList(oldGroups, groups)) {
        await deleteDraftRow(transaction, group.id);
      }
      for (const group of subtractList(groups, oldGroups)) {
        await writeDraft(transaction, convertToDraft(group));
      }
    });
    batch.store.setState({ groups });
    const droppedMedia = subtractList(listGroupMedia(oldGroups), listGroupMedia(groups));
    await deleteMediaFiles(batch.fileSystem, droppedMedia);
  });
}

/** Abandons what an interrupted `prepareBatch` has left. Never rejects. */
export async function dropPendingItems({ store, fileSystem }: Batch): Promise<void> {
  const stagedMedia = store.getState().stagedItems.map(({ media }) => media);
  store.setState({ pendingGroups: [], stagedItems: [] });
  await deleteMediaFiles(fileSystem, stagedMedia);
}

export async function discardBatch(batch: Batch): Promise<void> {
  await editGroups(batch, () => []);
  await dropPendingItems(batch);
}

function listGroupMedia(groups: BatchGroup[]): MediaInput[] {
  return groups.flatMap(({ items }) => items.map(({ media }) => media));
}

/** Compares by identity, which an edit preserves for everything that it does not change. */
function subtractList<Item>(items: Item[], excludedItems: Item[]): Item[] {
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}
