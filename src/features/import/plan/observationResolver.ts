import type { ExistingObservation } from '@/db/import/importQueries';
import type { Observation } from '@/types/observation';
import type { Taxon } from '@/types/taxon';

import { buildObservation } from './buildRows';
import { createIdSequence } from './createIdSequence';
import type { ImportRecord } from '../rows/importRecord';

interface ObservationResolver {
  resolveObservationId: (record: ImportRecord, taxon: Taxon | null) => string;
  /** The observations that `resolveObservationId` has added so far. */
  createdObservations: Observation[];
}

/**
 * Rows of one species share an observation, also with earlier imports. They never join one that the
 * user recorded, which can stand for a single tree or animal. A Dryas export keeps its own grouping.
 */
export function createObservationResolver(
  existingObservations: readonly ExistingObservation[],
  timestamp: string,
): ObservationResolver {
  const createdObservations: Observation[] = [];
  const createId = createIdSequence();
  const usedIds = new Set(existingObservations.map(({ id }) => id));
  const idsByGroupKey = new Map<string, string>();
  for (const { id, taxonId, hasImportedSightings } of existingObservations) {
    idsByGroupKey.set(createGroupKey(id, taxonId), id);
    if (hasImportedSightings) idsByGroupKey.set(createGroupKey(null, taxonId), id);
  }

  function resolveObservationId(record: ImportRecord, taxon: Taxon | null): string {
    const originalId = record.origin?.observationId ?? null;
    const groupKey = createGroupKey(originalId, taxon?.id ?? null);
    const isGrouped = originalId !== null || taxon?.rank === 'species';
    const groupId = isGrouped ? idsByGroupKey.get(groupKey) : undefined;
    if (groupId) return groupId;

    const id = originalId !== null && !usedIds.has(originalId) ? originalId : createId();
    usedIds.add(id);
    idsByGroupKey.set(groupKey, id);
    createdObservations.push(buildObservation(record, { id, taxon, timestamp }));
    return id;
  }

  return { resolveObservationId, createdObservations };
}

function createGroupKey(observationId: string | null, taxonId: string | null): string {
  return `${observationId}/${taxonId}`;
}
