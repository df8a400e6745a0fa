import { EPOCH_TIMESTAMP } from '@/core/datetime/timestamp';
import type { Observation } from '@/types/observation';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import { createCommonNameKey } from './commonNameLookup';
import type { ImportRecord } from '../rows/importRecord';

/** Authors contain an abbreviation or a year, which `(Feral Pigeon)` does not. */
const AUTHORSHIP = /^ \(?[A-ZÀ-Þ](?!.* (?:subsp|ssp|var|f|x|×)\.? [a-zA-Z]).*(?:\.|\d{4})/;

interface RowContext {
  id: string;
  taxon: Taxon | null;
  timestamp: string;
}

export function buildObservation(
  record: ImportRecord,
  { id, taxon, timestamp }: RowContext,
): Observation {
  const { origin } = record;
  return {
    id,
    taxonId: taxon?.id ?? null,
    commonNames: origin ? record.commonNames : selectCommonNames(record, taxon),
    notesMd: origin?.observationNotes ?? '',
    createdAt: timestamp,
    // An export can lack notes or the exact position, so a later restore must replace its rows.
    updatedAt: id === origin?.observationId ? EPOCH_TIMESTAMP : timestamp,
  };
}

export function buildSighting(
  record: ImportRecord,
  { id, observationId, taxon, timestamp }: RowContext & { observationId: string },
): Sighting {
  const hasOriginalId = id === record.origin?.sightingId;
  return {
    id,
    observationId,
    observedAt: record.observedAt,
    utcOffsetMinutes: record.utcOffsetMinutes,
    lat: record.lat,
    lon: record.lon,
    accuracyM: record.accuracyM,
    source: record.source,
    individualCount: record.individualCount,
    note: hasFinerName(record, taxon) ? prependNames(record) : record.note,
    importKey: hasOriginalId ? null : record.importKey,
    createdAt: timestamp,
    updatedAt: hasOriginalId ? EPOCH_TIMESTAMP : timestamp,
  };
}

function selectCommonNames(record: ImportRecord, taxon: Taxon | null): string[] {
  if (!taxon) return record.commonNames;
  // The name of a subspecies does not describe the other rows of its species.
  if (taxon.rank === 'species' && hasFinerName(record, taxon)) return [];
  // A copy of the taxon's name would stop the display name from following the app's language.
  const taxonKeys = [taxon.name, ...Object.values(taxon.commonNames)].map(createCommonNameKey);
  return record.commonNames.filter((name) => !taxonKeys.includes(createCommonNameKey(name)));
}

/** True when the name says more than its taxon does: a subspecies, a species pair or a hybrid. */
function hasFinerName({ scientificName }: ImportRecord, taxon: Taxon | null): boolean {
  if (!taxon || scientificName === taxon.name) return false;
  if (!scientificName?.toLowerCase().startsWith(taxon.name.toLowerCase())) return false;
  const suffix = scientificName.slice(taxon.name.length);
  return !/^(?: (?:spp?|spec)\.?)?$/.test(suffix) && !AUTHORSHIP.test(suffix);
}

function prependNames({ scientificName, commonNames, note }: ImportRecord): string {
  const names = [scientificName, ...commonNames].join(' · ');
  return note === null ? names : `${names}\n${note}`;
}
