import type { CoordinateFormat } from '@/types/settings';

export const LINEAGE_FIELDS = ['kingdom', 'phylum', 'class', 'order', 'family', 'genus'] as const;

/** The fields that the user can assign to a column. */
export const MAPPABLE_FIELDS = [
  'scientificName',
  'commonName',
  'date',
  'day',
  'month',
  'year',
  'time',
  'north',
  'east',
  'accuracy',
  'count',
  'note',
] as const;

export type MappableField = (typeof MAPPABLE_FIELDS)[number];

export type Field =
  | MappableField
  | (typeof LINEAGE_FIELDS)[number]
  | 'rank'
  /** The genus, in a sheet whose species column holds only the epithet. */
  | 'genericName'
  /** An informal group, such as "Birds". */
  | 'group'
  | 'sourceId'
  /** A timestamp with a UTC offset that need not be the observer's. */
  | 'instant'
  /** The local date and time as free text. */
  | 'verbatimTime'
  /** The true position of a row whose `north` and `east` are obscured. */
  | 'privateNorth'
  | 'privateEast'
  | 'privateAccuracy'
  | 'isObscured'
  | 'positionSource'
  /** Whether the organism was present or absent. */
  | 'status'
  | 'observationId'
  | 'observationNotes';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** How a whole file writes the values that have two possible meanings. */
export interface Notation {
  dateOrder: DateOrder;
  /** O after a longitude is the German "Ost", or the French "ouest" and the Italian "ovest". */
  letterOHemisphere: 'east' | 'west';
}

/**
 * Names the column of each field. A field that is left out is not imported. The notation is needed
 * only when the file does not determine it.
 */
export interface ColumnMapping extends Partial<Record<MappableField, string>>, Partial<Notation> {
  coordinateFormat?: CoordinateFormat;
}

/** Candidate column names. In each row, the first of them with a value supplies the field. */
export type FieldColumns = Partial<Record<Field, readonly string[]>>;

export type RequiredField = 'date' | 'north' | 'east';

/** The date can also be given as separate day, month and year columns. */
export function listMissingFields(mapping: ColumnMapping): RequiredField[] {
  const date = mapping.date ?? (mapping.day && mapping.month && mapping.year);
  const columns = { date, north: mapping.north, east: mapping.east };
  return (['date', 'north', 'east'] as const).filter((field) => !columns[field]);
}
