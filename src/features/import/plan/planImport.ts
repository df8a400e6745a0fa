import type { Steps } from '@/core/progress';
import type { ExistingObservation } from '@/db/import/importQueries';
import type { ImportRows } from '@/db/import/importWrites';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import { buildSighting } from './buildRows';
import { createIdSequence } from './createIdSequence';
import { createObservationResolver } from './observationResolver';
import { createTaxonResolver } from './taxonResolver';
import type { ImportRecord } from '../rows/importRecord';

const RECORDS_PER_STEP = 200;

/** What the planner needs to know about the notebook. */
export interface NotebookSnapshot {
  taxa: readonly Taxon[];
  observations: readonly ExistingObservation[];
  importKeys: ReadonlySet<string>;
  sightingIds: ReadonlySet<string>;
}

export interface ImportPlan {
  rows: ImportRows;
  /** Records that the notebook already has. The other fields describe only the new ones. */
  duplicateCount: number;
  speciesCount: number;
  unplacedNameCount: number;
  unidentifiedCount: number;
}

/** Decides which rows `records` add to `notebook`, without any I/O. */
export function* planImport(
  records: readonly ImportRecord[],
  notebook: NotebookSnapshot,
  timestamp: string,
): Steps<ImportPlan> {
  const newRecords = records.filter((record) => !isInNotebook(record, notebook));
  const { resolveTaxon, createdTaxa } = createTaxonResolver(notebook.taxa);
  const { resolveObservationId, createdObservations } = createObservationResolver(
    notebook.observations,
    timestamp,
  );
  const createSightingId = createIdSequence();
  const sightings: Sighting[] = [];
  const species = new Set<Taxon>();
  const unplacedTaxa = new Set<Taxon | null>();

  for (const record of newRecords) {
    const { taxon, isUnplaced } = resolveTaxon(record);
    const observationId = resolveObservationId(record, taxon);
    const id = record.origin?.sightingId ?? createSightingId();
    sightings.push(buildSighting(record, { id, observationId, taxon, timestamp }));

    if (taxon?.rank === 'species') species.add(taxon);
    if (isUnplaced) unplacedTaxa.add(taxon);
    if (sightings.length % RECORDS_PER_STEP === 0) yield sightings.length / newRecords.length;
  }

  return {
    rows: { taxa: createdTaxa, observations: createdObservations, sightings },
    duplicateCount: records.length - newRecords.length,
    speciesCount: species.size,
    unplacedNameCount: unplacedTaxa.size,
    unidentifiedCount: createdObservations.filter(({ taxonId }) => taxonId === null).length,
  };
}

function isInNotebook({ importKey, origin }: ImportRecord, notebook: NotebookSnapshot): boolean {
  return origin?.sightingId
    ? notebook.sightingIds.has(origin.sightingId)
    : notebook.importKeys.has(importKey);
}
