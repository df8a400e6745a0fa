import { deleteObservation } from '@/db/observations/observationWrites';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { removeMedia } from '@/features/observation/draft/mediaEdits';
import { addDraftToObservation } from '@/features/observation/draft/saveDraft';
import type { MediaInput } from '@/types/media';
import {
  buildDraft,
  createDraftFixture,
  type DraftFixture,
  getDraft,
} from '@test/support/draftFixture';
import { insertObservation, writeMedia } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';

let fixture: DraftFixture;
let savedPhoto: MediaInput;
let observationId: string;
let session: DraftSession;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createDraftFixture();
  savedPhoto = await writeMedia(fixture.fileSystem);
  observationId = await insertObservation(fixture.database, {
    notesMd: 'By the barn',
    media: [savedPhoto],
  });
  session = (await fixture.registry.openSession(observationId))!;
});

test('an edit survives process death', async () => {
  const addedPhoto = await fixture.addPhoto(session);

  await (await fixture.openAfterRestart(observationId)).saveDraft();

  expect(await readObservations(fixture.database)).toMatchObject([
    { media: [savedPhoto, addedPhoto], sightingCount: 1 },
  ]);
});

test('saving an edit deletes the files of a removed photo', async () => {
  removeMedia(session, savedPhoto);

  await session.saveDraft();

  expect(fixture.fileSystem.files.size).toBe(0);
});

test('discarding an edit keeps the files of a removed photo', async () => {
  removeMedia(session, savedPhoto);

  await session.discardDraft();

  expect(fixture.fileSystem.files.size).toBe(2);
});

test('discarding an edit deletes only the files that it added', async () => {
  const addedPhoto = await fixture.addPhoto(session);

  await session.discardDraft();

  expect(fixture.readMediaFile(addedPhoto.fileUri)).toBeNull();
  expect(fixture.readMediaFile(savedPhoto.fileUri)).not.toBeNull();
});

test('saving an old edit keeps what was added to the observation meanwhile', async () => {
  session.updateDraft({ commonNames: ['Vixen'], notesMd: 'By the old barn' });
  await session.keepDraft();
  const laterPhoto = await writeMedia(fixture.fileSystem);
  const laterDraft = buildDraft({
    commonNames: ['Mother'],
    notesMd: 'Two cubs',
    media: [laterPhoto],
  });
  await addDraftToObservation(fixture, laterDraft, observationId);

  await (await fixture.openAfterRestart(observationId)).saveDraft();

  expect(await readObservations(fixture.database)).toMatchObject([
    {
      commonNames: ['Vixen', 'Mother'],
      notesMd: 'By the old barn\n\nTwo cubs',
      media: [savedPhoto, laterPhoto],
    },
  ]);
});

test('the edit of a deleted observation becomes a new draft with the added photos', async () => {
  const addedPhoto = await fixture.addPhoto(session);

  await deleteObservation(fixture.database, observationId);

  expect(getDraft(await fixture.openAfterRestart(observationId))).toMatchObject({
    base: null,
    media: [addedPhoto],
  });
});
