import { isStorageFullError } from '@/core/isStorageFullError';
import type { ReportProgress } from '@/core/progress';
import { storePickedMedia } from '@/features/observation/media/storeMedia';
import type { PickedMedia } from '@/services/mediaPicker';

import { type Batch, editGroups } from './batch';
import { createGroup } from './batchGroup';

/**
 * Stores the pending items one at a time, so that at most one full-size image is decoded, and
 * writes a draft for each finished group. After a rejection, another call resumes the work.
 */
export async function prepareBatch(batch: Batch, reportProgress: ReportProgress): Promise<void> {
  const { store } = batch;
  const { pendingGroups } = store.getState();
  const itemCount = pendingGroups.flat().length;
  let processedCount = 0;
  store.setState({ hasStarted: true });

  for (const [groupIndex, sources] of pendingGroups.entries()) {
    const laterGroups = pendingGroups.slice(groupIndex + 1);
    for (const [sourceIndex, source] of sources.entries()) {
      await reportProgress(processedCount / itemCount);
      await stageItem(batch, source);
      store.setState({ pendingGroups: [sources.slice(sourceIndex + 1), ...laterGroups] });
      processedCount += 1;
    }
    const { stagedItems } = store.getState();
    if (stagedItems.length > 0) {
      await editGroups(batch, (groups) => [...groups, createGroup(stagedItems)]);
    }
    store.setState({ pendingGroups: laterGroups, stagedItems: [] });
  }
}

async function stageItem(batch: Batch, source: PickedMedia): Promise<void> {
  const { stagedItems, unreadableFileNames } = batch.store.getState();
  try {
    const media = await storePickedMedia(batch, source);
    batch.store.setState({ stagedItems: [...stagedItems, { source, media }] });
  } catch (error) {
    // A full disk would fail every remaining item as well.
    if (isStorageFullError(error)) throw error;
    batch.store.setState({ unreadableFileNames: [...unreadableFileNames, source.fileName] });
  }
}
