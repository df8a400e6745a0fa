import fc from 'fast-check';

import { groupByKey } from '@/core/collections/groupByKey';
import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import { MEDIA_KINDS } from '@/types/media';
import { POSITION_SOURCES } from '@/types/position';

import {
  buildMediaRecord,
  buildObservationRecord,
  buildRecords,
  buildSightingRecord,
  buildTaxonRecord,
  CREATED_AT,
  EARLIER_EDIT,
  LATER_EDIT,
} from './recordFactories';

// Ids, names and import keys come from small pools, so that two notebooks often conflict.
const taxonId = fc.constantFrom('t1', 't2', 't3', 't4', 't5', 't6');
const observationId = fc.constantFrom('o1', 'o2', 'o3', 'o4');
const childId = fc.nat(9).map(String);
const updatedAt = fc.constantFrom(CREATED_AT, EARLIER_EDIT, LATER_EDIT);
const text = fc.string({ unit: 'grapheme' });

function createRowsArbitrary<Row extends { id: string }>(fields: {
  [Key in keyof Row]: fc.Arbitrary<Row[Key]>;
}) {
  return fc.uniqueArray(fc.record<Row>(fields), { selector: ({ id }) => id });
}

/** Adding 0 turns -0 into 0, as SQLite does. */
function createCoordinateArbitrary(limit: number) {
  return fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
}

const treeArbitrary = createRowsArbitrary({
  id: taxonId,
  parentId: taxonId,
  name: fc.constantFrom('Äsche', 'äsche', 'Birke', 'Cetti’s'),
  rank: fc.constantFrom('family', 'genus', 'species', 'other'),
  commonNames: fc.record({ de: text, fr: text }, { requiredKeys: [], noNullPrototype: true }),
  externalKey: fc.option(childId),
  updatedAt,
}).map((rows) => {
  const index = createTaxonIndex([]);
  return rows.flatMap((row) => {
    const taxon = buildTaxonRecord(row.id, {
      ...row,
      parentId: index.getTaxon(row.parentId)?.id ?? null,
    });
    if (index.findViolation(taxon)) return [];
    index.putTaxon(taxon);
    return taxon;
  });
});

const observationsArbitrary = createRowsArbitrary({
  id: observationId,
  taxonId,
  commonNames: fc.array(text, { maxLength: 2 }),
  notesMd: text,
  updatedAt,
});

const sightingsArbitrary = createRowsArbitrary({
  id: childId,
  observationId,
  observedAt: fc.constantFrom('1987-06-30', '2024-02-29T00:00:00', '2026-03-31T23:30:59'),
  utcOffsetMinutes: fc.option(fc.integer({ min: -720, max: 840 })),
  lat: createCoordinateArbitrary(90),
  lon: createCoordinateArbitrary(180),
  accuracyM: fc.option(fc.double({ min: 0.1, max: 1e5, noNaN: true })),
  source: fc.constantFrom(...POSITION_SOURCES),
  individualCount: fc.option(fc.integer({ min: 1 })),
  note: fc.option(text),
  updatedAt,
});

const mediaArbitrary = createRowsArbitrary({
  id: childId,
  observationId,
  kind: fc.constantFrom(...MEDIA_KINDS),
  exifLat: fc.option(createCoordinateArbitrary(90)),
  savedToLibrary: fc.boolean(),
  updatedAt,
});

/** A sighting never changes its key. The ids 0 and 1, and 2 and 3, are imports of the same row. */
const IMPORT_KEYS: Record<string, string> = { 0: 'a', 1: 'a', 2: 'b', 3: 'b' };

/** A notebook that satisfies every rule. */
export const notebookArbitrary = fc
  .tuple(treeArbitrary, observationsArbitrary, sightingsArbitrary, mediaArbitrary)
  .map(([taxa, observations, sightings, media]) => {
    const sightingsByKey = new Map(sightings.map((row) => [IMPORT_KEYS[row.id] ?? row.id, row]));
    const mediaByObservation = groupByKey(media, (row) => row.observationId);
    return buildRecords({
      taxa,
      observations: observations.map((row) =>
        buildObservationRecord(row.id, {
          ...row,
          taxonId: taxa.find(({ id }) => id === row.taxonId)?.id ?? null,
        }),
      ),
      sightings: [...sightingsByKey.values()].map((row) =>
        buildSightingRecord(row.id, row.observationId, {
          ...row,
          importKey: IMPORT_KEYS[row.id] ?? null,
        }),
      ),
      media: [...mediaByObservation.values()].flatMap((rows) =>
        rows.map((row, sortIndex) =>
          buildMediaRecord(row.id, row.observationId, { ...row, sortIndex }),
        ),
      ),
    });
  });
