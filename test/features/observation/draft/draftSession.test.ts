import { countDraftRows } from '@/db/drafts/draftRows';
import { AUTOSAVE_DELAY_MS, type DraftSession } from '@/features/observation/draft/draftSession';
import { removeMedia } from '@/features/observation/draft/mediaEdits';
import { MediaLimitError } from '@/features/observation/media/mediaLimit';
import { createSightingForm } from '@/features/sighting/sightingForm';
import { injectFullDisk } from '@test/support/databaseFailures';
import {
  buildDraft,
  createDraftFixture,
  type DraftFixture,
  getDraft,
} from '@test/support/draftFixture';
import { buildMedia, buildMediaList } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';

let fixture: DraftFixture;
let session: DraftSession;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createDraftFixture();
  session = fixture.registry.startSession(buildDraft());
});

function waitForAutosave() {
  return jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
}

async function storeSlowPhoto() {
  await new Promise((resolve) => setTimeout(resolve, 3000));
  return buildMedia();
}

describe('a draft', () => {
  test('is not stored for a position fix alone', async () => {
    session.refineSighting(createSightingForm(null));
    await waitForAutosave();

    expect(await countDraftRows(fixture.database)).toBe(0);
  });

  test('survives process death from its first photo', async () => {
    const photo = await fixture.addPhoto(session);

    expect(getDraft(await fixture.openAfterRestart(session.id)).media).toEqual([photo]);
  });

  test('survives process death from its first edit', async () => {
    session.updateDraft({ notesMd: 'Two cubs' });
    await waitForAutosave();

    expect(getDraft(await fixture.openAfterRestart(session.id))).toEqual(getDraft(session));
  });

  test('gets no row for a photo whose file cannot be written', async () => {
    jest.spyOn(fixture.fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));

    await expect(fixture.addPhoto(session)).rejects.toThrow('EIO');

    expect(await countDraftRows(fixture.database)).toBe(0);
  });

  test('counts pending photos towards the limit of 20', async () => {
    session.updateDraft({ media: buildMediaList(19) });
    void session.addMedia(storeSlowPhoto);

    await expect(fixture.addPhoto(session)).rejects.toThrow(MediaLimitError);
  });

  test('loses its row and files when discarded', async () => {
    await fixture.addPhoto(session);

    await session.discardDraft();

    expect(await countDraftRows(fixture.database)).toBe(0);
    expect(fixture.fileSystem.files.size).toBe(0);
  });

  test('keeps its files when its row cannot be deleted', async () => {
    const photo = await fixture.addPhoto(session);
    await injectFullDisk(fixture.database, 'DELETE ON drafts');

    await expect(session.discardDraft()).rejects.toThrow();

    expect(fixture.readMediaFile(photo.fileUri)).toBe('shot 1');
  });

  test.each(['saveDraft', 'discardDraft'] as const)(
    'is not recreated by an autosave after %s',
    async (method) => {
      await fixture.addPhoto(session);

      const closing = session[method]();
      session.updateDraft({ notesMd: 'Late keystroke' });
      await closing;
      await waitForAutosave();

      expect(await countDraftRows(fixture.database)).toBe(0);
    },
  );
});

describe('a removed photo', () => {
  test('keeps its files until Save', async () => {
    const photo = await fixture.addPhoto(session);

    removeMedia(session, photo);
    await session.keepDraft();

    expect(fixture.readMediaFile(photo.fileUri)).toBe('shot 1');
  });

  test('loses its files at Save', async () => {
    removeMedia(session, await fixture.addPhoto(session));

    await session.saveDraft();

    expect(fixture.fileSystem.files.size).toBe(0);
  });
});

describe('Save', () => {
  test('waits for a pending photo', async () => {
    void session.addMedia(storeSlowPhoto);

    await Promise.all([session.saveDraft(), jest.runAllTimersAsync()]);

    expect(await readObservations(fixture.database)).toMatchObject([
      { media: [{ kind: 'photo' }] },
    ]);
  });

  test('stops when a pending photo fails', async () => {
    const pendingPhoto = session.addMedia(() => Promise.reject(new Error('EIO')));

    await Promise.allSettled([pendingPhoto, session.saveDraft()]);

    expect(await readObservations(fixture.database)).toEqual([]);
  });

  test('creates one observation for a double tap', async () => {
    await Promise.all([session.saveDraft(), session.saveDraft()]);

    expect(await readObservations(fixture.database)).toHaveLength(1);
  });

  test('creates no observation unless it also deletes the draft', async () => {
    await fixture.addPhoto(session);
    await injectFullDisk(fixture.database, 'DELETE ON drafts');

    await expect(session.saveDraft()).rejects.toThrow();

    expect(await readObservations(fixture.database)).toEqual([]);
  });
});

describe('on a full disk', () => {
  test('a failed Save keeps the draft and its files', async () => {
    const photo = await fixture.addPhoto(session);
    await injectFullDisk(fixture.database, 'INSERT ON sightings');

    await expect(session.saveDraft()).rejects.toThrow();

    expect(getDraft(await fixture.openAfterRestart(session.id)).media).toEqual([photo]);
    expect(fixture.readMediaFile(photo.fileUri)).toBe('shot 1');
  });

  test('a photo whose autosave failed is saved once space is free', async () => {
    const removeFailure = await injectFullDisk(fixture.database, 'INSERT ON drafts');
    const photo = await fixture.addPhoto(session);

    await removeFailure();
    await session.saveDraft();

    expect(await readObservations(fixture.database)).toMatchObject([{ media: [photo] }]);
  });
});
