import type { Steps } from '@/core/progress';
import { sortParentsFirst } from '@/core/taxonomy/sortParentsFirst';
import { type NotebookRecords, RECORD_TYPES } from '@/db/backup/notebookRecords';

import { isMediaName } from './entryNames';
import { ArchiveError } from '../errors';

/** Checks the invariants that the restore planner relies on. */
export function* validateRelations(records: NotebookRecords): Steps<void> {
  const { taxa, observations, sightings, media } = records;

  const unsafeItem = media.find(
    (item) => !isMediaName(item.fileUri) || !isMediaName(item.thumbUri),
  );
  if (unsafeItem) {
    throw new ArchiveError(
      'unsafePath',
      `Media ${unsafeItem.id} refers to a file outside the media directory.`,
    );
  }

  for (const [index, type] of RECORD_TYPES.entries()) {
    yield index / RECORD_TYPES.length;
    assertUnique(
      `${type}.id`,
      records[type].map(({ id }) => id),
    );
  }
  assertUnique(
    'sightings.importKey',
    sightings.flatMap(({ importKey }) => importKey ?? []),
  );
  yield 1;

  if (sortParentsFirst(taxa).length !== taxa.length) {
    throw new ArchiveError('corrupt', 'taxa.parentId forms a cycle or refers to a missing taxon.');
  }
  const observationIds = observations.map(({ id }) => id);
  const sightingObservationIds = sightings.map(({ observationId }) => observationId);
  assertSubset(
    'observations.taxonId',
    observations.flatMap(({ taxonId }) => taxonId ?? []),
    taxa.map(({ id }) => id),
  );
  assertSubset(
    'media.observationId',
    media.map(({ observationId }) => observationId),
    observationIds,
  );
  assertSubset('sightings.observationId', sightingObservationIds, observationIds);
  assertSubset('observations.id', observationIds, sightingObservationIds);
}

function assertUnique(field: string, values: readonly string[]): void {
  if (new Set(values).size !== values.length) {
    throw new ArchiveError('corrupt', `${field} has duplicate values.`);
  }
}

function assertSubset(field: string, ids: readonly string[], relatedIds: readonly string[]): void {
  const relatedIdSet = new Set(relatedIds);
  const unmatchedId = ids.find((id) => !relatedIdSet.has(id));
  if (unmatchedId !== undefined) {
    throw new ArchiveError('corrupt', `${field} ${unmatchedId} has no related record.`);
  }
}
