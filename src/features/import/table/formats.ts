import type { FieldColumns } from './fields';

export type FormatId =
  'dryas' | 'gbif' | 'darwinCore' | 'inaturalist' | 'ebird' | 'observationOrg' | 'ornitho';

export interface Format {
  /** Part of every stored `importKey`: changing it makes imported rows look new. */
  id: FormatId;
  name: string;
  /** A header matches when it has these columns, and `columns` finds a date and a position. */
  signature: readonly string[];
  columns: FieldColumns;
  /**
   * What `sourceId` identifies: a record worldwide (the default), a checklist of several species,
   * or a record within one dataset.
   */
  idScope?: 'checklist' | 'dataset';
  /** The value of the `group` field in every row. */
  group?: string;
}

const DARWIN_CORE_COLUMNS: FieldColumns = {
  sourceId: ['occurrenceID'],
  scientificName: ['scientificName'],
  commonName: ['vernacularName'],
  rank: ['taxonRank'],
  kingdom: ['kingdom'],
  phylum: ['phylum'],
  class: ['class'],
  order: ['order'],
  family: ['family'],
  genus: ['genus'],
  date: ['eventDate'],
  year: ['year'],
  month: ['month'],
  day: ['day'],
  time: ['eventTime'],
  north: ['decimalLatitude'],
  east: ['decimalLongitude'],
  accuracy: ['coordinateUncertaintyInMeters'],
  count: ['individualCount'],
  status: ['occurrenceStatus'],
  note: ['occurrenceRemarks', 'fieldNotes'],
};

/** The first match wins. Column names are compared without case, accents and punctuation. */
export const FORMATS: readonly Format[] = [
  {
    id: 'dryas',
    name: 'Dryas',
    signature: ['occurrenceID', 'organismID', 'lv95Easting'],
    columns: {
      ...DARWIN_CORE_COLUMNS,
      commonName: ['organismName'],
      positionSource: ['georeferenceSources'],
      observationId: ['organismID'],
      observationNotes: ['organismRemarks'],
    },
  },
  {
    id: 'gbif',
    name: 'GBIF',
    signature: ['gbifID'],
    columns: {
      ...DARWIN_CORE_COLUMNS,
      sourceId: ['gbifID'],
      // `species` is the accepted name, which the lineage columns describe.
      scientificName: ['species', 'scientificName'],
    },
  },
  {
    id: 'darwinCore',
    name: 'Darwin Core',
    signature: ['scientificName'],
    columns: DARWIN_CORE_COLUMNS,
    idScope: 'dataset',
  },
  {
    id: 'inaturalist',
    name: 'iNaturalist',
    signature: ['observed_on', 'scientific_name'],
    columns: {
      sourceId: ['id'],
      scientificName: ['scientific_name'],
      commonName: ['common_name', 'species_guess'],
      group: ['iconic_taxon_name'],
      kingdom: ['taxon_kingdom_name'],
      phylum: ['taxon_phylum_name'],
      class: ['taxon_class_name'],
      order: ['taxon_order_name'],
      family: ['taxon_family_name'],
      genus: ['taxon_genus_name'],
      date: ['observed_on'],
      instant: ['time_observed_at'],
      verbatimTime: ['observed_on_string'],
      north: ['latitude'],
      east: ['longitude'],
      accuracy: ['public_positional_accuracy', 'positional_accuracy'],
      privateNorth: ['private_latitude'],
      privateEast: ['private_longitude'],
      privateAccuracy: ['positional_accuracy'],
      isObscured: ['coordinates_obscured'],
      note: ['description'],
    },
  },
  {
    id: 'ebird',
    name: 'eBird',
    signature: ['Submission ID', 'Scientific Name'],
    columns: {
      sourceId: ['Submission ID'],
      scientificName: ['Scientific Name'],
      commonName: ['Common Name'],
      date: ['Date'],
      time: ['Time'],
      north: ['Latitude'],
      east: ['Longitude'],
      count: ['Count'],
      note: ['Observation Details', 'Species Comments'],
    },
    idScope: 'checklist',
    group: 'Aves',
  },
  {
    id: 'observationOrg',
    name: 'Observation.org',
    signature: ['id', 'species name', 'scientific name'],
    columns: {
      sourceId: ['id'],
      scientificName: ['scientific name'],
      commonName: ['species name'],
      group: ['species group'],
      family: ['family'],
      date: ['date'],
      time: ['time'],
      north: ['lat'],
      east: ['lng'],
      accuracy: ['accuracy'],
      count: ['number'],
      note: ['notes'],
    },
  },
  {
    id: 'ornitho',
    name: 'ornitho',
    signature: ['ArtID Biolovision', 'Latin'],
    columns: {
      sourceId: ['ID Beobachtung universell'],
      scientificName: ['Latin'],
      commonName: ['Vogelarten', 'Arten'],
      group: ['Taxonomische Gruppe'],
      family: ['Familie'],
      date: ['Datum'],
      time: ['Zeitraum'],
      north: ['Geogr. Breite (N)'],
      east: ['Geogr. Länge (E)'],
      count: ['Anzahl'],
      status: ['Schätzung'],
      note: ['Bemerkung', 'private Bemerkung'],
    },
  },
];
