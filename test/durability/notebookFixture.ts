import { openDatabase } from '@/db/openDatabase';
import { listSightings } from '@/db/sightings/sightingQueries';
import { createDraftRegistry } from '@/features/observation/draft/draftRegistry';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { storePickedMedia } from '@/features/observation/media/storeMedia';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeImageProcessor } from '@test/fakes/imageProcessor';
import { createFakeMediaPicker } from '@test/fakes/mediaPicker';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { insertObservation, writeMedia } from '@test/support/factories';
import type { InjectFailures } from '@test/support/failureInjection';

export type NotebookFixture = Awaited<ReturnType<typeof createNotebookFixture>>;

/** Two observations with a photo each, on a database and a file system that can fail. */
export async function createNotebookFixture(injectFailures: InjectFailures = (target) => target) {
  const database = await openDatabase(injectFailures(createNodeSqlDriver()));
  const fileSystem = injectFailures(createFakeFileSystem());
  const imageProcessor = createFakeImageProcessor(fileSystem);
  const mediaPicker = createFakeMediaPicker(fileSystem);

  const foxId = await insertObservation(database, {
    commonNames: ['Fox'],
    notesMd: 'By the barn',
    media: [await writeMedia(fileSystem, { id: 'fox' })],
    sightings: [{ observedAt: '2026-03-01T09:00:00' }, { observedAt: '2026-05-01T09:00:00' }],
  });
  const tracksId = await insertObservation(database, {
    commonNames: ['Tracks'],
    media: [await writeMedia(fileSystem, { id: 'tracks' })],
    sightings: [{ observedAt: '2026-01-01T09:00:00' }],
  });

  return {
    database,
    fileSystem,
    registry: createDraftRegistry({ database, fileSystem }),
    foxId,
    tracksId,
    latestFoxSightingId: (await listSightings(database, foxId)).items[0]!.id,
    importPhoto: async (session: DraftSession) => {
      const { items } = await mediaPicker.createSelection([{}]);
      await session.addMedia(() => storePickedMedia({ fileSystem, imageProcessor }, items[0]!));
    },
  };
}
