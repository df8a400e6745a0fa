import { eq } from 'drizzle-orm';

import { createId } from '@/core/createId';
import { getTimestamp } from '@/core/datetime/timestamp';
import { createSearchKey } from '@/core/text/searchKey';
import type { MediaFiles, MediaInput } from '@/types/media';
import type { ObservationInput } from '@/types/observation';
import type { SightingInput } from '@/types/sighting';

import type { Database } from '../database';
import { getNextUpdatedAt } from '../nextUpdatedAt';
import { observations } from '../schema';
import { listMedia, replaceMedia } from './observationMedia';
import { addSighting } from '../sightings/sightingWrites';

export interface ObservationContent extends ObservationInput {
  media: readonly MediaInput[];
}

/** Creates an observation together with its first sighting. */
export async function createObservation(
  database: Database,
  content: ObservationContent,
  sighting: SightingInput,
): Promise<{ observationId: string; sightingId: string }> {
  const observationId = createId();
  const timestamp = getTimestamp();
  return database.transaction(async (transaction) => {
    await transaction.insert(observations).values({
      ...createEditableColumns(content),
      id: observationId,
      lastObservedAt: sighting.observedAt,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    await replaceMedia(transaction, observationId, content.media, timestamp);
    return { observationId, sightingId: await addSighting(transaction, observationId, sighting) };
  });
}

/** Returns the files of the removed media, which the caller deletes after the commit. */
export async function updateObservation(
  database: Database,
  observationId: string,
  content: ObservationContent,
): Promise<MediaFiles[]> {
  return database.transaction(async (transaction) => {
    const [updatedRow] = await transaction
      .update(observations)
      .set({ ...createEditableColumns(content), updatedAt: getNextUpdatedAt() })
      .where(eq(observations.id, observationId))
      .returning({ updatedAt: observations.updatedAt });
    if (!updatedRow) throw new Error(`observationId ${observationId} does not exist.`);
    return replaceMedia(transaction, observationId, content.media, updatedRow.updatedAt);
  });
}

/** Returns the files of its media, which the caller deletes after the commit. */
export async function deleteObservation(
  database: Database,
  observationId: string,
): Promise<MediaFiles[]> {
  return database.transaction(async (transaction) => {
    const removedMedia = await listMedia(transaction, observationId);
    await transaction.delete(observations).where(eq(observations.id, observationId));
    return removedMedia;
  });
}

function createEditableColumns({
  taxonId,
  commonNames,
  notesMd,
}: ObservationInput): ObservationInput & { searchKey: string } {
  return { taxonId, commonNames, notesMd, searchKey: createSearchKey(commonNames) };
}
