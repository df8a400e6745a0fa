import type { ReportProgress } from '@/core/progress';
import { saveDraft } from '@/features/observation/draft/saveDraft';

import type { Batch } from './batch';
import { convertToDraft, isGroupComplete } from './batchGroup';

export interface SaveCounts {
  observationCount: number;
  draftCount: number;
}

/**
 * Turns the complete groups into observations in one transaction, so that a failure or a
 * cancellation leaves every group a draft. Incomplete groups stay in `batch`, and stay drafts.
 */
export function saveBatch(batch: Batch, reportProgress: ReportProgress): Promise<SaveCounts> {
  const { database, fileSystem, store, mutex } = batch;
  return mutex.runExclusive(async () => {
    const { groups } = store.getState();
    const completeGroups = groups.filter(isGroupComplete);
    await database.transaction(async (transaction) => {
      for (const [index, group] of completeGroups.entries()) {
        await reportProgress(index / completeGroups.length);
        await saveDraft({ database: transaction, fileSystem }, convertToDraft(group));
      }
    });
    const incompleteGroups = groups.filter((group) => !completeGroups.includes(group));
    store.setState({ groups: incompleteGroups });
    return { observationCount: completeGroups.length, draftCount: incompleteGroups.length };
  });
}
