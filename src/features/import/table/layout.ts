import type { CoordinateFormat } from '@/types/settings';

import { GENUS_COLUMN_NAMES } from './columnHints';
import { findColumnIndex } from './columnNames';
import type { Table } from './detectTable';
import {
  type ColumnMapping,
  type Field,
  type FieldColumns,
  LINEAGE_FIELDS,
  listMissingFields,
  MAPPABLE_FIELDS,
} from './fields';
import type { Format } from './formats';
import { sampleColumns, suggestMapping } from './suggestMapping';

/** Placeholders for a missing value, as in R and database exports. */
const MISSING_VALUE = /^(?:NA|#?N\/A|n\/a|NULL|null|NaN|[-–—])$/;

/** The columns from which each field is read. */
export interface Layout {
  format: Format | null;
  /** Its values are literal: no placeholder stands for a missing one. */
  isDryasExport: boolean;
  coordinateFormat: CoordinateFormat;
  columnNames: readonly string[];
  columnIndexes: Partial<Record<Field, number[]>>;
}

/** Returns a field's trimmed text in one row, or '' when it has none. */
export type ReadField = (field: Field) => string;

/**
 * Uses the columns of `mapping` when it names any, else those of the table's format, else the
 * suggested ones. Returns null when they lack the date or the position.
 */
export function resolveLayout(table: Table, mapping: ColumnMapping): Layout | null {
  const { format, columnNames } = table;
  const hasMappedColumns = MAPPABLE_FIELDS.some((field) => mapping[field]);
  if (format && !hasMappedColumns) {
    const columnIndexes = findColumnIndexes(columnNames, format.columns);
    return {
      format,
      isDryasExport: format.id === 'dryas',
      coordinateFormat: 'wgs84',
      columnNames,
      columnIndexes,
    };
  }

  const sheetMapping = hasMappedColumns ? mapping : suggestMapping(sampleColumns(table));
  if (listMissingFields(sheetMapping).length > 0) return null;
  return {
    format: null,
    isDryasExport: false,
    coordinateFormat: sheetMapping.coordinateFormat ?? 'wgs84',
    columnNames,
    columnIndexes: findColumnIndexes(columnNames, listSheetColumns(columnNames, sheetMapping)),
  };
}

export function createFieldReader(
  { columnIndexes, isDryasExport }: Layout,
  cells: readonly string[],
): ReadField {
  return (field) => {
    for (const index of columnIndexes[field] ?? []) {
      const text = cells[index]?.trim();
      if (text && (isDryasExport || !MISSING_VALUE.test(text))) return text;
    }
    return '';
  };
}

/** Returns '' for a field without a column. */
export function getColumnName({ columnNames, columnIndexes }: Layout, field: Field): string {
  return columnNames[columnIndexes[field]?.[0] ?? -1] ?? '';
}

function listSheetColumns(columnNames: readonly string[], mapping: ColumnMapping): FieldColumns {
  const columns: FieldColumns = {};
  // Without a kingdom beside them, "class" and "order" can as well be an age class or a sort order.
  if (findColumnIndex(columnNames, 'kingdom') !== -1) {
    for (const field of LINEAGE_FIELDS) columns[field] = [field];
  }
  columns.family = ['family', 'Familie', 'famille', 'famiglia'];
  columns.genericName = GENUS_COLUMN_NAMES;
  for (const field of MAPPABLE_FIELDS) {
    const columnName = mapping[field];
    if (columnName) columns[field] = [columnName];
  }
  return columns;
}

function findColumnIndexes(
  columnNames: readonly string[],
  columns: FieldColumns,
): Layout['columnIndexes'] {
  return Object.fromEntries(
    Object.entries(columns).map(([field, names]) => [
      field,
      names.map((name) => findColumnIndex(columnNames, name)).filter((index) => index !== -1),
    ]),
  );
}
