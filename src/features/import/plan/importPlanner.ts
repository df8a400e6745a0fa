import type { ExistingObservation } from '@/db/import/importQueries';
import type { ImportRows } from '@/db/import/importWrites';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import { buildSighting } from './buildRows';
import { createIdSequence } from './createIdSequence';
import { createObservationResolver } from './observationResolver';
import { createTaxonResolver } from './taxonResolver';
import type { ImportRecord } from '../rows/importRecord';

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
  obscuredCount: number;
}

interface ImportPlanner {
  addRecord: (record: ImportRecord) => void;
  getPlan: () => ImportPlan;
}

/** Decides which rows the records add to `notebook`. It does no I/O and retains no record. */
export function createImportPlanner(notebook: NotebookSnapshot, timestamp: string): ImportPlanner {
  const { resolveTaxon, createdTaxa } = createTaxonResolver(notebook.taxa);
  const { resolveObservationId, createdObservations } = createObservationResolver(
    notebook.observations,
    timestamp,
  );
  const createSightingId = createIdSequence();
  const sightings: Sighting[] = [];
  const speciesIds = new Set<string>();
  const unplacedTaxa = new Set<Taxon | null>();
  let duplicateCount = 0;
  let obscuredCount = 0;

  function addRecord(record: ImportRecord): void {
    if (isInNotebook(record, notebook)) {
      duplicateCount++;
      return;
    }
    const { taxon, speciesId, isUnplaced } = resolveTaxon(record);
    const observationId = resolveObservationId(record, taxon);
    const id = record.origin?.sightingId ?? createSightingId();
    sightings.push(buildSighting(record, { id, observationId, taxon, timestamp }));

    if (speciesId !== null) speciesIds.add(speciesId);
    if (isUnplaced) unplacedTaxa.add(taxon);
    if (record.isObscured) obscuredCount++;
  }

  function getPlan(): ImportPlan {
    return {
      rows: { taxa: createdTaxa, observations: createdObservations, sightings },
      duplicateCount,
      speciesCount: speciesIds.size,
      unplacedNameCount: unplacedTaxa.size,
      unidentifiedCount: createdObservations.filter(({ taxonId }) => taxonId === null).length,
      obscuredCount,
    };
  }

  return { addRecord, getPlan };
}

function isInNotebook({ importKey, origin }: ImportRecord, notebook: NotebookSnapshot): boolean {
  return origin?.sightingId
    ? notebook.sightingIds.has(origin.sightingId)
    : notebook.importKeys.has(importKey);
}
