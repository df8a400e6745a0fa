import { eq } from 'drizzle-orm';

import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import type { ObservationDetail } from '@/types/observation';

import type { Database } from '../database';
import { getDraftRow } from '../drafts/draftRows';
import { getNextUpdatedAt } from '../nextUpdatedAt';
import { sightings } from '../schema';
import { mergeContent } from './mergeContent';
import { getObservation } from './observationQueries';
import { deleteObservation, type ObservationContent, updateObservation } from './observationWrites';
import { refreshLastObservedAt } from '../sightings/sightingWrites';

export interface MergePair {
  /** Deleted by the merge. */
  sourceId: string;
  targetId: string;
}

type MergeRefusal = 'mediaLimit' | 'sourceHasEditDraft';

export interface MergePlan {
  source: ObservationDetail;
  target: ObservationDetail;
  /** The content of the target after the merge. */
  content: ObservationContent;
  refusal: MergeRefusal | null;
}

export async function planMerge(
  database: Database,
  { sourceId, targetId }: MergePair,
): Promise<MergePlan> {
  const source = await getObservation(database, sourceId);
  const target = await getObservation(database, targetId);
  if (!source || !target || sourceId === targetId) {
    throw new Error(
      `sourceId ${sourceId} and targetId ${targetId} must identify two observations.`,
    );
  }
  const content = mergeContent(target, source);
  return { source, target, content, refusal: await findRefusal(database, sourceId, content) };
}

/** Moves the source's sightings, media, common names and notes to the target. Deletes no file. */
export async function mergeObservations(database: Database, pair: MergePair): Promise<void> {
  const { sourceId, targetId } = pair;
  await database.transaction(async (transaction) => {
    const { content, refusal } = await planMerge(transaction, pair);
    if (refusal) throw new Error(`Cannot merge ${sourceId} into ${targetId}: ${refusal}.`);

    await transaction
      .update(sightings)
      .set({ observationId: targetId, updatedAt: getNextUpdatedAt() })
      .where(eq(sightings.observationId, sourceId));
    // This frees the ids of the source's media rows, which the update inserts for the target.
    await deleteObservation(transaction, sourceId);
    await updateObservation(transaction, targetId, content);
    await refreshLastObservedAt(transaction, [targetId]);
  });
}

async function findRefusal(
  database: Database,
  sourceId: string,
  content: ObservationContent,
): Promise<MergeRefusal | null> {
  if (content.media.length > MAX_MEDIA_COUNT) return 'mediaLimit';
  // An edit draft has the id of its observation. That of the target is rebased when it is opened.
  return (await getDraftRow(database, sourceId)) ? 'sourceHasEditDraft' : null;
}
