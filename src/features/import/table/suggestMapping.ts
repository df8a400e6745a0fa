import { parseEasting, parseNorthing } from '@/core/coordinates/parseCoordinate';

import { findColumnHints, GENUS_COLUMN_NAMES } from './columnHints';
import { findColumnIndex } from './columnNames';
import { readDataRows, type Table } from './detectTable';
import type { ColumnMapping } from './fields';
import { takeRows } from './readRows';
import { expandExponent } from '../values/numberText';
import { isLikelyBinomial, splitNamePair, startsWithEpithet } from '../values/scientificName';

const SAMPLED_ROW_COUNT = 200;

/** The distinct values in the first rows, by column name. */
export type ColumnSamples = ReadonlyMap<string, string[]>;

export function sampleColumns(table: Table): ColumnSamples {
  const rows = takeRows(readDataRows(table), SAMPLED_ROW_COUNT);
  return new Map(
    table.columnNames.map((name, index) => {
      const values = rows.map(({ cells }) => cells[index]?.trim() ?? '');
      return [name, [...new Set(values.filter(Boolean))]];
    }),
  );
}

/** Proposes a mapping from the column names, and from the values where a name is not enough. */
export function suggestMapping(samples: ColumnSamples): ColumnMapping {
  const columnNames = [...samples.keys()];
  const { species, day, month, year, ...hints } = findColumnHints(columnNames);
  const mapping: ColumnMapping = hints.date ? hints : { ...hints, day, month, year };

  function hasMatchingMajority(
    columnName: string | undefined,
    isMatch: (value: string) => boolean,
  ): boolean {
    const values = samples.get(columnName ?? '') ?? [];
    return (
      values.length > 0 && values.map(expandExponent).filter(isMatch).length >= values.length / 2
    );
  }

  const hasEpithets =
    GENUS_COLUMN_NAMES.some((name) => findColumnIndex(columnNames, name) !== -1) &&
    hasMatchingMajority(species, startsWithEpithet);
  if (mapping.commonName || hasEpithets || hasMatchingMajority(species, containsBinomial)) {
    mapping.scientificName ??= species;
  } else {
    mapping.commonName = species;
  }

  // Swiss surveying calls the northing X, whereas a GIS calls it Y.
  const { north, east } = mapping;
  const swissColumns = [
    { north, east },
    { north: east, east: north },
  ].find(
    (columns) =>
      hasMatchingMajority(columns.north, (value) => parseNorthing(value).ok) &&
      hasMatchingMajority(columns.east, (value) => parseEasting(value).ok),
  );
  return { ...mapping, ...swissColumns, coordinateFormat: swissColumns ? 'lv95' : 'wgs84' };
}

function containsBinomial(text: string): boolean {
  return isLikelyBinomial(text) || splitNamePair(text) !== null;
}
