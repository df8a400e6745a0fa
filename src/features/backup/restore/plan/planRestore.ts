import type { Steps } from '@/core/progress';
import type { NotebookRecords } from '@/db/backup/notebookRecords';
import type { NotebookChanges } from '@/db/backup/restoreWrites';
import type { Taxon } from '@/types/taxon';

import { diffRows, indexRowsById, type SkippedChange } from './changes';
import { mergeMedia } from './mergeMedia';
import { mergeObservations } from './mergeObservations';
import { mergeSightings } from './mergeSightings';
import { mergeTaxa } from './mergeTaxa';

export interface RestorePlan {
  mode: 'replace' | 'merge';
  /** The whole notebook after the restore. */
  records: NotebookRecords;
  changes: NotebookChanges;
  skippedChanges: SkippedChange[];
}

/**
 * Decides what a restore writes, without any I/O. `backup` has passed `validateRelations`.
 * `starterTaxonCount` is the number of taxa that `notebook` was seeded with.
 */
export function* planRestore(
  notebook: NotebookRecords,
  backup: NotebookRecords,
  starterTaxonCount: number,
): Steps<RestorePlan> {
  const mode = isInitialNotebook(notebook, starterTaxonCount) ? 'replace' : 'merge';
  const local = mode === 'replace' ? { ...notebook, taxa: [] } : notebook;

  const tree = mergeTaxa(local.taxa, backup.taxa);
  yield 0.2;
  const { sightings, retainedSightings, substituteIds } = mergeSightings(
    local.sightings,
    backup.sightings,
  );
  yield 0.5;
  const observationsById = mergeObservations(local.observations, backup.observations, {
    taxa: tree.substituteIds,
    observations: substituteIds,
  });
  const observations = [...observationsById.values()];
  yield 0.6;
  const { media, rejectedMedia } = mergeMedia(local.media, backup.media, substituteIds);
  yield 0.8;

  const taxaById: ReadonlyMap<string | null, Taxon> = indexRowsById(tree.taxa);
  function describeSkip(reason: SkippedChange['reason'], observationId: string): SkippedChange {
    const { commonNames = [], taxonId = null } = observationsById.get(observationId) ?? {};
    return { reason, subject: { commonNames, taxon: taxaById.get(taxonId) ?? null } };
  }

  return {
    mode,
    records: { taxa: tree.taxa, observations, sightings, media },
    changes: {
      taxa: diffRows(local.taxa, tree.taxa),
      observations: diffRows(local.observations, observations),
      sightings: diffRows(local.sightings, sightings),
      media: diffRows(local.media, media),
    },
    skippedChanges: [
      ...tree.skippedChanges,
      ...retainedSightings.map(({ observationId }) => describeSkip('lastSighting', observationId)),
      ...rejectedMedia.map(({ observationId }) => describeSkip('mediaLimit', observationId)),
      ...[...substituteIds.values()].map((observationId) =>
        describeSkip('noSighting', observationId),
      ),
    ],
  };
}

/** True for a notebook without observations whose starter tree is complete and unedited. */
function isInitialNotebook(
  { observations, taxa }: NotebookRecords,
  starterTaxonCount: number,
): boolean {
  return (
    observations.length === 0 &&
    taxa.length >= starterTaxonCount &&
    taxa.every((taxon) => taxon.isStarter && taxon.updatedAt === taxon.createdAt)
  );
}
