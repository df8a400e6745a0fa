import { desc, eq } from 'drizzle-orm';

import type { SightingInput } from '@/types/sighting';

import type { Database } from '../database';
import { observations } from '../schema';
import { createObservation, deleteObservation } from './observationWrites';
import { addSighting, deleteSighting, LastSightingError } from '../sightings/sightingWrites';

export interface SightingIds {
  observationId: string;
  sightingId: string;
}

/** Adds `sighting` to the taxon's most recently sighted observation, or creates an observation. */
export function addTaxonSighting(
  database: Database,
  taxonId: string,
  sighting: SightingInput,
): Promise<SightingIds> {
  return database.transaction(async (transaction) => {
    const [latest] = await transaction
      .select({ id: observations.id })
      .from(observations)
      .where(eq(observations.taxonId, taxonId))
      .orderBy(desc(observations.lastObservedAt), desc(observations.id))
      .limit(1);
    if (!latest) {
      const content = { taxonId, commonNames: [], notesMd: '', media: [] };
      return createObservation(transaction, content, sighting);
    }
    const sightingId = await addSighting(transaction, latest.id, sighting);
    return { observationId: latest.id, sightingId };
  });
}

/** Reverts `addTaxonSighting`, including the observation when it has no other sighting. */
export function undoTaxonSighting(
  database: Database,
  { observationId, sightingId }: SightingIds,
): Promise<void> {
  return database.transaction(async (transaction) => {
    try {
      await deleteSighting(transaction, sightingId);
    } catch (error) {
      if (!(error instanceof LastSightingError)) throw error;
      await deleteObservation(transaction, observationId);
    }
  });
}
