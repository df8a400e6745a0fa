import { and, eq, ne, sql } from 'drizzle-orm';

import { createId } from '@/core/createId';
import { getTimestamp } from '@/core/datetime/timestamp';
import type { SightingInput } from '@/types/sighting';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { getNextUpdatedAt } from '../nextUpdatedAt';
import { observations, sightings } from '../schema';
import { getSighting } from './sightingQueries';

export class LastSightingError extends Error {
  constructor(sightingId: string) {
    super(`sightingId ${sightingId} is the only sighting of its observation.`);
  }
}

/** Returns the new sighting's id. */
export async function addSighting(
  database: Database,
  observationId: string,
  input: SightingInput,
): Promise<string> {
  const id = createId();
  const timestamp = getTimestamp();
  await database.transaction(async (transaction) => {
    await transaction.insert(sightings).values({
      ...input,
      id,
      observationId,
      importKey: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    await refreshLastObservedAt(transaction, [observationId]);
  });
  return id;
}

export async function updateSighting(
  database: Database,
  sightingId: string,
  changes: Partial<SightingInput>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [sighting] = await transaction
      .update(sightings)
      .set({ ...changes, updatedAt: getNextUpdatedAt() })
      .where(eq(sightings.id, sightingId))
      .returning({ observationId: sightings.observationId });
    if (!sighting) throw new Error(`sightingId ${sightingId} does not exist.`);
    await refreshLastObservedAt(transaction, [sighting.observationId]);
  });
}

/** Throws `LastSightingError` rather than leave an observation without a sighting. */
export async function deleteSighting(database: Database, sightingId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const sighting = await getSighting(transaction, sightingId);
    if (!sighting) return;
    const [otherSighting] = await transaction
      .select({ id: sightings.id })
      .from(sightings)
      .where(and(eq(sightings.observationId, sighting.observationId), ne(sightings.id, sightingId)))
      .limit(1);
    if (!otherSighting) throw new LastSightingError(sightingId);
    await transaction.delete(sightings).where(eq(sightings.id, sightingId));
    await refreshLastObservedAt(transaction, [sighting.observationId]);
  });
}

/** Must run in the transaction of every write that adds, moves, redates or deletes a sighting. */
export async function refreshLastObservedAt(
  database: Database,
  observationIds: readonly string[],
): Promise<void> {
  await database
    .update(observations)
    .set({
      lastObservedAt: sql`(SELECT max(observed_at) FROM sightings WHERE observation_id = observations.id)`,
    })
    .where(isInList(observations.id, observationIds));
}
