import type { NotebookRecords } from '@/db/backup/notebookRecords';
import type { Media } from '@/types/media';
import type { Observation } from '@/types/observation';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';
import { buildMedia, buildSighting } from '@test/support/factories';

export const CREATED_AT = '2026-01-01T00:00:00.000Z';
export const EARLIER_EDIT = '2026-02-01T00:00:00.000Z';
export const LATER_EDIT = '2026-03-01T00:00:00.000Z';

const TIMESTAMPS = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

/** The name defaults to `id`. */
export function buildTaxonRecord(id: string, overrides: Partial<Taxon> = {}): Taxon {
  return {
    id,
    name: id,
    parentId: null,
    rank: 'other',
    commonNames: {},
    isStarter: false,
    externalKey: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** The common name defaults to `id`. */
export function buildObservationRecord(
  id: string,
  overrides: Partial<Observation> = {},
): Observation {
  return { id, taxonId: null, commonNames: [id], notesMd: '', ...TIMESTAMPS, ...overrides };
}

export function buildSightingRecord(
  id: string,
  observationId: string,
  overrides: Partial<Sighting> = {},
): Sighting {
  return { ...buildSighting(), id, observationId, importKey: null, ...TIMESTAMPS, ...overrides };
}

export function buildMediaRecord(
  id: string,
  observationId: string,
  overrides: Partial<Media> = {},
): Media {
  return {
    ...buildMedia({ id }),
    observationId,
    sortIndex: 0,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Adds the observations that `records` refer to, and a sighting to each observation without one. */
export function buildRecords({
  taxa = [],
  observations = [],
  sightings = [],
  media = [],
}: Partial<NotebookRecords>): NotebookRecords {
  const referencedIds = new Set([...sightings, ...media].map(({ observationId }) => observationId));
  const missingIds = [...referencedIds].filter((id) => !observations.some((row) => row.id === id));
  const allObservations = [...observations, ...missingIds.map((id) => buildObservationRecord(id))];
  const addedSightings = allObservations
    .filter(({ id }) => !sightings.some(({ observationId }) => observationId === id))
    .map(({ id }) => buildSightingRecord(`${id}-sighting`, id));
  return {
    taxa,
    observations: allObservations,
    sightings: [...sightings, ...addedSightings],
    media,
  };
}
