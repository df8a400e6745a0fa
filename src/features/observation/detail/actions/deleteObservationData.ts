import { getDraftRow } from '@/db/drafts/draftRows';
import { deleteObservation } from '@/db/observations/observationWrites';
import { deleteMediaFiles } from '@/services/mediaFiles';

import { createDraft } from '../../draft/draft';
import type { DraftRegistry } from '../../draft/draftRegistry';
import { deleteDraftAfter, type DraftStorage, parseDraftRow } from '../../draft/draftStorage';

/**
 * Deletes an observation and its edit draft in one transaction, then the files of both. Rejects
 * only when nothing was deleted.
 */
export async function deleteObservationData(
  storage: DraftStorage,
  draftRegistry: DraftRegistry,
  observationId: string,
): Promise<void> {
  const draftRow = await getDraftRow(storage.database, observationId);
  // The files of an unreadable draft are left to `cleanUpMediaFiles`.
  const draft = (draftRow && parseDraftRow(draftRow)) ?? createDraft({ id: observationId });
  const removedMedia = await deleteDraftAfter(storage, draft, (transaction) =>
    deleteObservation(transaction, observationId),
  );
  await Promise.allSettled([
    deleteMediaFiles(storage.fileSystem, removedMedia),
    // An open session would store its draft again.
    draftRegistry.findSession(observationId)?.discardDraft(),
  ]);
}
