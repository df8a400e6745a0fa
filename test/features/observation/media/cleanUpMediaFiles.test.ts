import { upsertDraftRow } from '@/db/drafts/draftRows';
import { deleteObservation } from '@/db/observations/observationWrites';
import { writeDraft } from '@/features/observation/draft/draftStorage';
import { cleanUpMediaFiles } from '@/features/observation/media/cleanUpMediaFiles';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { MediaInput } from '@/types/media';
import { createFakeKeyValueStorage } from '@test/fakes/keyValueStorage';
import { buildDraft, createDraftFixture, type DraftFixture } from '@test/support/draftFixture';
import { insertObservation, writeMedia } from '@test/support/factories';

let fixture: DraftFixture;
let keyValueStorage: KeyValueStorage;
let observationId: string;
let photo: MediaInput;

async function cleanUpFilesAfterDays(dayCount: number) {
  jest.advanceTimersByTime(dayCount * 24 * 60 * 60 * 1000);
  await cleanUpMediaFiles(fixture, keyValueStorage);
}

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createDraftFixture();
  keyValueStorage = createFakeKeyValueStorage();
  observationId = await insertObservation(fixture.database);
  photo = await writeMedia(fixture.fileSystem);
  await cleanUpFilesAfterDays(0);
});

test('deletes files that were unreferenced in two scans a week apart', async () => {
  await cleanUpFilesAfterDays(7);

  expect(fixture.fileSystem.files.size).toBe(0);
});

test('keeps unreferenced files for a week', async () => {
  await cleanUpFilesAfterDays(6);

  expect(fixture.fileSystem.files.size).toBe(2);
});

test('keeps a file that no earlier scan has seen, however old it is', async () => {
  const newPhoto = await writeMedia(fixture.fileSystem);

  await cleanUpFilesAfterDays(365);

  expect(fixture.readMediaFile(newPhoto.fileUri)).not.toBeNull();
});

test.each<[string, () => Promise<unknown>]>([
  ['an observation uses them', () => insertObservation(fixture.database, { media: [photo] })],
  ['a draft uses them', () => writeDraft(fixture.database, buildDraft({ media: [photo] }))],
  [
    'a draft has removed them',
    () => writeDraft(fixture.database, buildDraft({ removedMedia: [photo] })),
  ],
  [
    'a draft is unreadable',
    () => upsertDraftRow(fixture.database, { id: 'draft', version: 2, payload: '{}' }),
  ],
  ['a restore has written them again', () => writeMedia(fixture.fileSystem, photo)],
  ['the notebook is empty', () => deleteObservation(fixture.database, observationId)],
])('keeps files when %s', async (_description, changeNotebook) => {
  jest.advanceTimersByTime(1000);
  await changeNotebook();

  await cleanUpFilesAfterDays(7);

  expect(fixture.fileSystem.files.size).toBe(2);
});
