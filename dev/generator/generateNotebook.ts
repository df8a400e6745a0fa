import { eq } from 'drizzle-orm';

import { createId } from '@/core/createId';
import { createSearchKey } from '@/core/text/searchKey';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { media, observations, sightings, taxa } from '@/db/schema';
import { refreshLastObservedAt } from '@/db/sightings/sightingWrites';
import type { Media, MediaFiles } from '@/types/media';
import type { Position } from '@/types/position';
import type { Sighting } from '@/types/sighting';

import { createRandom, type Random } from './random';

export interface NotebookSize {
  observationCount: number;
  sightingCount: number;
}

export const NOTEBOOK_SIZES = {
  medium: { observationCount: 2_000, sightingCount: 10_000 },
  large: { observationCount: 20_000, sightingCount: 100_000 },
} satisfies Record<string, NotebookSize>;

/** At every size, the observation with this common name has the longest sighting history. */
export const LONG_SERIES = { name: 'Garden blackbirds', sightingCount: 5_000 };

const END_TIME = Date.UTC(2026, 5, 1);
const TIMESTAMP = new Date(END_TIME).toISOString();
const PERIOD_MINUTES = 20 * 365 * 24 * 60;
const SITE_COUNT = 400;

interface GeneratorOptions extends NotebookSize {
  seed: number;
  /** The generated media rows share these files. */
  photoFiles: readonly MediaFiles[];
}

type ObservationRow = typeof observations.$inferSelect;

/** Fills a database that holds the starter tree with twenty years of random Swiss records. */
export async function generateNotebook(
  database: Database,
  options: GeneratorOptions,
): Promise<{ longSeriesId: string }> {
  const random = createRandom(options.seed);
  const species = await database
    .select({ id: taxa.id })
    .from(taxa)
    .where(eq(taxa.rank, 'species'))
    .orderBy(taxa.id);
  const sites = Array.from({ length: SITE_COUNT }, () => ({
    lat: 46.2 + random.nextFloat() * 1.3,
    lon: 6.9 + random.nextFloat() * 2.6,
  }));

  const longSeries = createObservationRow(random.pickSkewed(species).id, [LONG_SERIES.name]);
  const otherRows = Array.from({ length: options.observationCount - 1 }, (_, index) => {
    const taxonId = random.nextFloat() < 0.03 ? null : random.pickSkewed(species).id;
    return createObservationRow(taxonId, random.nextFloat() < 0.1 ? [`Plot ${index}`] : []);
  });
  const observationRows = [longSeries, ...otherRows];

  const repeatCount = options.sightingCount - LONG_SERIES.sightingCount - otherRows.length;
  const sightingRows = [
    ...otherRows,
    ...Array.from({ length: repeatCount }, () => random.pickSkewed(otherRows)),
    ...Array<ObservationRow>(LONG_SERIES.sightingCount).fill(longSeries),
  ].map(({ id }) => createSightingRow(random, id, random.pickSkewed(sites)));

  const mediaRows = observationRows.flatMap(({ id }) =>
    Array.from({ length: random.nextInteger(4) }, (_, sortIndex) =>
      createMediaRow(id, sortIndex, random.pickSkewed(options.photoFiles)),
    ),
  );

  await database.transaction(async (transaction) => {
    await insertRows(transaction, observations, observationRows);
    await insertRows(transaction, sightings, sightingRows);
    await insertRows(transaction, media, mediaRows);
    await refreshLastObservedAt(
      transaction,
      observationRows.map(({ id }) => id),
    );
  });
  return { longSeriesId: longSeries.id };
}

function createObservationRow(taxonId: string | null, commonNames: string[]): ObservationRow {
  return {
    id: createId(),
    taxonId,
    commonNames,
    searchKey: createSearchKey(commonNames),
    notesMd: 'At the **forest edge**, on a south-facing slope.',
    lastObservedAt: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
}

function createSightingRow(random: Random, observationId: string, site: Position): Sighting {
  const time = END_TIME - random.nextInteger(PERIOD_MINUTES) * 60_000;
  return {
    id: createId(),
    observationId,
    observedAt: new Date(time).toISOString().slice(0, 19),
    utcOffsetMinutes: 60,
    lat: site.lat + (random.nextFloat() - 0.5) * 0.06,
    lon: site.lon + (random.nextFloat() - 0.5) * 0.09,
    accuracyM: 3 + random.nextInteger(25),
    source: 'gps',
    individualCount: random.nextFloat() < 0.3 ? 1 + random.nextInteger(12) : null,
    note: random.nextFloat() < 0.1 ? 'Overcast, light wind.' : null,
    importKey: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
}

function createMediaRow(
  observationId: string,
  sortIndex: number,
  { fileUri, thumbUri }: MediaFiles,
): Media {
  return {
    id: createId(),
    observationId,
    kind: 'photo',
    fileUri,
    thumbUri,
    sortIndex,
    exifLat: null,
    exifLon: null,
    savedToLibrary: false,
    updatedAt: TIMESTAMP,
  };
}
