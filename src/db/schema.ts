import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { MEDIA_KINDS } from '@/types/media';
import { POSITION_SOURCES } from '@/types/position';
import { type LocalizedNames, RANKS } from '@/types/taxon';

export const taxa = sqliteTable(
  'taxa',
  {
    id: text('id').primaryKey(),
    parentId: text('parent_id').references((): AnySQLiteColumn => taxa.id),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull(),
    rank: text('rank', { enum: RANKS }).notNull(),
    searchKey: text('search_key').notNull(),
    commonNames: text('common_names', { mode: 'json' }).$type<LocalizedNames>().notNull(),
    isStarter: integer('is_starter', { mode: 'boolean' }).notNull(),
    externalKey: text('external_key'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    uniqueIndex('taxa_sibling_name').on(table.parentId, table.nameKey),
    // UNIQUE treats NULL parents as distinct, so roots need an index of their own.
    uniqueIndex('taxa_root_name')
      .on(table.nameKey)
      .where(sql`parent_id IS NULL`),
    index('taxa_name').on(table.nameKey),
    // Covers the name search, which scans every taxon.
    index('taxa_search').on(table.searchKey, table.rank, table.id),
    check('taxa_name_not_empty', sql`name_key <> ''`),
    check('taxa_not_own_parent', sql`parent_id <> id`),
  ],
);

export const observations = sqliteTable(
  'observations',
  {
    id: text('id').primaryKey(),
    taxonId: text('taxon_id').references(() => taxa.id),
    /** The maximum `observed_at` of the observation's sightings: see `refreshLastObservedAt`. */
    lastObservedAt: text('last_observed_at').notNull(),
    searchKey: text('search_key').notNull(),
    commonNames: text('common_names', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    notesMd: text('notes_md').notNull(),
  },
  (table) => [
    index('observations_time').on(table.lastObservedAt, table.id),
    index('observations_taxon').on(table.taxonId, table.lastObservedAt, table.id),
  ],
);

export const sightings = sqliteTable(
  'sightings',
  {
    id: text('id').primaryKey(),
    observationId: text('observation_id')
      .notNull()
      .references(() => observations.id, { onDelete: 'cascade' }),
    observedAt: text('observed_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes'),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    accuracyM: real('accuracy_m'),
    source: text('source', { enum: POSITION_SOURCES }).notNull(),
    individualCount: integer('individual_count'),
    note: text('note'),
    importKey: text('import_key'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    // Covers the pin, chart and nearest-sighting queries.
    index('sightings_observation').on(table.observationId, table.observedAt, table.lat, table.lon),
    uniqueIndex('sightings_import_key')
      .on(table.importKey)
      .where(sql`import_key IS NOT NULL`),
    check('sightings_lat_range', sql`lat BETWEEN -90 AND 90`),
    check('sightings_lon_range', sql`lon BETWEEN -180 AND 180`),
    check('sightings_accuracy_positive', sql`accuracy_m > 0`),
    check('sightings_count_positive', sql`individual_count > 0`),
  ],
);

export const media = sqliteTable(
  'media',
  {
    id: text('id').primaryKey(),
    observationId: text('observation_id')
      .notNull()
      .references(() => observations.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: MEDIA_KINDS }).notNull(),
    fileUri: text('file_uri').notNull(),
    thumbUri: text('thumb_uri').notNull(),
    sortIndex: integer('sort_index').notNull(),
    exifLat: real('exif_lat'),
    exifLon: real('exif_lon'),
    savedToLibrary: integer('saved_to_library', { mode: 'boolean' }).notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('media_observation').on(table.observationId, table.sortIndex),
    // Every Save and Delete tests whether a row still refers to its files.
    index('media_file').on(table.fileUri),
    index('media_thumb').on(table.thumbUri),
  ],
);

export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  /** Format version of `payload`. */
  version: integer('version').notNull(),
  payload: text('payload').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const lookupCache = sqliteTable('lookup_cache', {
  query: text('query').primaryKey(),
  responseJson: text('response_json').notNull(),
  fetchedAt: text('fetched_at').notNull(),
});

/** Index of the map tile files in the cache directory. Times are milliseconds since the epoch. */
export const cachedTiles = sqliteTable('cached_tiles', {
  key: text('key').primaryKey(),
  byteCount: integer('byte_count').notNull(),
  lastUsedAt: integer('last_used_at').notNull(),
  expiresAt: integer('expires_at').notNull(),
  mimeType: text('mime_type').notNull(),
  etag: text('etag'),
  lastModified: text('last_modified'),
});

export const metadata = sqliteTable('metadata', {
  key: text('key', {
    enum: [
      'starterTreeSeededAt',
      'starterTaxonCount',
      'lastBackupAt',
      'lastFullBackupAt',
      'backedUpSightingCount',
      'backedUpMediaCount',
    ],
  }).primaryKey(),
  value: text('value').notNull(),
});
