import { eq } from 'drizzle-orm';

import { createId } from '@/core/createId';
import { getTimestamp } from '@/core/datetime/timestamp';
import { createSearchKey } from '@/core/text/searchKey';
import type { Sighting } from '@/types/sighting';

import type { Database } from '../database';
import { getNextUpdatedAt } from '../nextUpdatedAt';
import { observations, sightings } from '../schema';
import { countSightings, getSighting } from '../sightings/sightingQueries';
import { LastSightingError, refreshLastObservedAt } from '../sightings/sightingWrites';

/** Throws `LastSightingError` rather than leave an observation without a sighting. */
export async function moveSighting(
  database: Database,
  sightingId: string,
  targetId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { observationId: sourceId } = await getRequiredSighting(transaction, sightingId);
    const sightingCount = await countSightings(transaction, { observationId: sourceId });
    if (sightingCount === 1) throw new LastSightingError(sightingId);

    await transaction
      .update(sightings)
      .set({ observationId: targetId, updatedAt: getNextUpdatedAt() })
      .where(eq(sightings.id, sightingId));
    await refreshLastObservedAt(transaction, [sourceId, targetId]);
  });
}

/** Returns the id of the new observation, which has `taxonId` and no names, notes or media. */
export async function moveSightingToNewObservation(
  database: Database,
  sightingId: string,
  taxonId: string | null,
): Promise<string> {
  const observationId = createId();
  const timestamp = getTimestamp();
  await database.transaction(async (transaction) => {
    const { observedAt } = await getRequiredSighting(transaction, sightingId);
    await transaction.insert(observations).values({
      id: observationId,
      taxonId,
      commonNames: [],
      searchKey: createSearchKey([]),
      notesMd: '',
      lastObservedAt: observedAt,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    await moveSighting(transaction, sightingId, observationId);
  });
  return observationId;
}

async function getRequiredSighting(database: Database, sightingId: string): Promise<Sighting> {
  const sighting = await getSighting(database, sightingId);
  if (!sighting) throw new Error(`sightingId ${sightingId} does not exist.`);
  return sighting;
}
