import { eq } from 'drizzle-orm';

import { createId } from '@/core/createId';
import type { Database } from '@/db/database';
import { createObservation, type ObservationContent } from '@/db/observations/observationWrites';
import { taxa } from '@/db/schema';
import { addSighting } from '@/db/sightings/sightingWrites';
import type { FileSystem } from '@/services/fileSystem';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import type { MediaInput } from '@/types/media';
import type { SightingInput } from '@/types/sighting';

import { createTestDatabase } from './createTestDatabase';

export function buildSighting(overrides: Partial<SightingInput> = {}): SightingInput {
  return {
    observedAt: '2026-05-01T09:00:00',
    utcOffsetMinutes: 120,
    lat: 46.951,
    lon: 7.439,
    accuracyM: 6,
    source: 'gps',
    individualCount: null,
    note: null,
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<MediaInput> = {}): MediaInput {
  const id = overrides.id ?? createId();
  return {
    id,
    kind: 'photo',
    fileUri: `${MEDIA_DIRECTORY}${id}.jpg`,
    thumbUri: `${MEDIA_DIRECTORY}${id}.thumb.jpg`,
    exifLat: null,
    exifLon: null,
    savedToLibrary: false,
    ...overrides,
  };
}

export function buildMediaList(length: number) {
  return Array.from({ length }, () => buildMedia());
}

/** Like `buildMedia`, and writes both files. */
export async function writeMedia(fileSystem: FileSystem, overrides: Partial<MediaInput> = {}) {
  const item = buildMedia(overrides);
  await fileSystem.createDirectory(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
  for (const uri of [item.fileUri, item.thumbUri]) {
    await fileSystem.writeBytes(resolveMediaUri(fileSystem, uri), Buffer.from(uri));
  }
  return item;
}

export async function findTaxonId(database: Database, name: string) {
  const [taxon] = await database.select().from(taxa).where(eq(taxa.name, name));
  if (!taxon) throw new Error(`No taxon has the name "${name}".`);
  return taxon.id;
}

export interface ObservationOverrides extends Partial<ObservationContent> {
  taxonName?: string;
  sightings?: Partial<SightingInput>[];
}

/** Returns the new observation's id. */
export async function insertObservation(
  database: Database,
  { taxonName, sightings = [{}], ...content }: ObservationOverrides = {},
) {
  const taxonId = taxonName ? await findTaxonId(database, taxonName) : null;
  const { observationId } = await createObservation(
    database,
    { taxonId, commonNames: [], notesMd: '', media: [], ...content },
    buildSighting(sightings[0]),
  );
  for (const sighting of sightings.slice(1)) {
    await addSighting(database, observationId, buildSighting(sighting));
  }
  return observationId;
}

/** A database with the starter tree and `observations`. */
export async function createNotebook(observations: readonly ObservationOverrides[]) {
  const database = await createTestDatabase();
  for (const observation of observations) await insertObservation(database, observation);
  return database;
}
