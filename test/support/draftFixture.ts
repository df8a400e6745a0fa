import { createDraft, type Draft } from '@/features/observation/draft/draft';
import { createDraftRegistry } from '@/features/observation/draft/draftRegistry';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { storeShot } from '@/features/observation/media/storeMedia';
import { createSightingForm } from '@/features/sighting/sightingForm';
import { resolveMediaUri } from '@/services/mediaFiles';
import { createFakeCamera } from '@test/fakes/camera';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeImageProcessor } from '@test/fakes/imageProcessor';
import { createFakeMediaPicker } from '@test/fakes/mediaPicker';
import { createFakePhotoLibrary } from '@test/fakes/photoLibrary';

import { createTestDatabase } from './createTestDatabase';

export type DraftFixture = Awaited<ReturnType<typeof createDraftFixture>>;

/** A draft of a new observation that has a position. */
export function buildDraft(overrides: Partial<Draft> = {}) {
  const fix = { lat: 46.951, lon: 7.439, accuracyM: 6, timestamp: Date.now() };
  return createDraft({ sighting: createSightingForm(fix), ...overrides });
}

/** The dependencies of drafts and media storage, for tests without screens. */
export async function createDraftFixture() {
  const database = await createTestDatabase();
  const fileSystem = createFakeFileSystem();
  const services = {
    fileSystem,
    camera: createFakeCamera(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    mediaPicker: createFakeMediaPicker(fileSystem),
    photoLibrary: createFakePhotoLibrary(),
  };

  return {
    ...services,
    database,
    registry: createDraftRegistry({ database, fileSystem }),
    /** Opens `id` as a new process would, with nothing but the stored data. */
    openAfterRestart: async (id: string) =>
      (await createDraftRegistry({ database, fileSystem }).openSession(id))!,
    addPhoto: async (session: DraftSession) => {
      await session.addMedia(async () =>
        storeShot(services, await services.camera.writeShot('photo'), null),
      );
      return getDraft(session).media.at(-1)!;
    },
    /** Returns null when the file does not exist. */
    readMediaFile: (relativeUri: string) => {
      const file = fileSystem.files.get(resolveMediaUri(fileSystem, relativeUri));
      return file ? Buffer.from(file.bytes).toString() : null;
    },
  };
}

export function getDraft(session: DraftSession) {
  return session.store.getState().draft;
}
