import type { ExportedSighting } from '@/db/export/exportQueries';
import type { Language } from '@/types/settings';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

import { GRID_UNCERTAINTY_M, snapToGrid } from './positionGrid';

export type PositionPrecision = 'exact' | 'grid';

/** Everything that a file format may write about one sighting. */
export interface Occurrence extends SightingInput {
  sightingId: string;
  observationId: string;
  precision: PositionPrecision;
  /** From the root to the observation's taxon; empty when it is unidentified. */
  taxonPath: readonly TaxonSummary[];
  vernacularName: string;
  commonNames: readonly string[];
  notesMd: string;
}

type SensitiveFields = Pick<
  Occurrence,
  'lat' | 'lon' | 'accuracyM' | 'source' | 'note' | 'notesMd' | 'commonNames'
>;

export function createOccurrence(
  sighting: ExportedSighting,
  taxonPath: readonly TaxonSummary[],
  { precision, language }: { precision: PositionPrecision; language: Language },
): Occurrence {
  const { lat, lon, accuracyM, source, note, notesMd, commonNames } =
    precision === 'exact' ? sighting : generalizePosition(sighting);
  return {
    sightingId: sighting.id,
    observationId: sighting.observationId,
    observedAt: sighting.observedAt,
    utcOffsetMinutes: sighting.utcOffsetMinutes,
    individualCount: sighting.individualCount,
    precision,
    taxonPath,
    vernacularName: commonNames[0] ?? taxonPath.at(-1)?.commonNames[language] ?? '',
    lat,
    lon,
    accuracyM,
    source,
    note,
    notesMd,
    commonNames,
  };
}

/** Free text is withheld too: a name such as "Orchid behind the old mill" reveals the site. */
function generalizePosition(sighting: ExportedSighting): SensitiveFields {
  return {
    ...snapToGrid(sighting),
    accuracyM: GRID_UNCERTAINTY_M + Math.ceil(sighting.accuracyM ?? 0),
    source: 'manual',
    note: null,
    notesMd: '',
    commonNames: [],
  };
}
