import { listDraftRows } from '@/db/drafts/draftRows';
import { getObservation } from '@/db/observations/observationQueries';
import { media, observations, taxa } from '@/db/schema';
import { listSightings } from '@/db/sightings/sightingQueries';
import { listDraftUris } from '@/features/observation/draft/draft';
import { type DraftStorage, parseDraftRow } from '@/features/observation/draft/draftStorage';
import type { FileSystem } from '@/services/fileSystem';
import { resolveMediaUri } from '@/services/mediaFiles';

/** Returns null when the file does not exist. */
async function readMediaFile(fileSystem: FileSystem, relativeUri: string) {
  const uri = resolveMediaUri(fileSystem, relativeUri);
  if (!(await fileSystem.getFileInfo(uri))) return null;
  return Buffer.from(await fileSystem.readBytes(uri)).toString();
}

async function readObservationState(
  { database, fileSystem }: DraftStorage,
  row: typeof observations.$inferSelect,
) {
  const observation = (await getObservation(database, row.id))!;
  const sightings = (await listSightings(database, row.id)).items;
  const uris = observation.media.flatMap((item) => [item.fileUri, item.thumbUri]);
  return {
    taxonName: observation.taxon?.name,
    commonNames: row.commonNames,
    searchKey: row.searchKey,
    notesMd: row.notesMd,
    lastObservedAt: row.lastObservedAt,
    sightings: sightings.map(({ observedAt, lat, lon }) => ({ observedAt, lat, lon })),
    fileContents: await Promise.all(uris.map((uri) => readMediaFile(fileSystem, uri))),
  };
}

/** The saved records with their file contents, without the ids that differ between two runs. */
export async function readNotebookState(storage: DraftStorage) {
  const { database } = storage;
  const rows = await database.select().from(observations).orderBy(observations.lastObservedAt);
  return {
    observations: await Promise.all(rows.map((row) => readObservationState(storage, row))),
    taxa: await database.select({ name: taxa.name }).from(taxa).orderBy(taxa.name),
  };
}

/** The files that a media row or a draft refers to, sorted. */
export async function listReferencedUris({ database }: DraftStorage) {
  const mediaRows = await database.select().from(media);
  const uris = mediaRows.flatMap((row) => [row.fileUri, row.thumbUri]);
  for (const row of await listDraftRows(database)) {
    uris.push(...listDraftUris(parseDraftRow(row)!));
  }
  return [...new Set(uris)].sort();
}

export async function listMissingUris(storage: DraftStorage) {
  const missingUris: string[] = [];
  for (const uri of await listReferencedUris(storage)) {
    if ((await readMediaFile(storage.fileSystem, uri)) === null) missingUris.push(uri);
  }
  return missingUris;
}
