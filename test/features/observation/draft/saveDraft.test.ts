import {
  addDraftToObservation,
  saveDraft,
  undoSaveDraft,
} from '@/features/observation/draft/saveDraft';
import { MediaLimitError } from '@/features/observation/media/mediaLimit';
import { createSightingForm } from '@/features/sighting/sightingForm';
import {
  buildDraft,
  createDraftFixture,
  type DraftFixture,
  getDraft,
} from '@test/support/draftFixture';
import { buildMedia, buildMediaList, insertObservation, writeMedia } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';

let fixture: DraftFixture;

beforeEach(async () => {
  fixture = await createDraftFixture();
});

test('rejects a draft without a position', async () => {
  await expect(
    saveDraft(fixture, buildDraft({ sighting: createSightingForm(null) })),
  ).rejects.toThrow('no position');
});

test.each([
  [' Reynard ', ['Vixen', 'Reynard']],
  ['vixen', ['Vixen']],
  ['  ', ['Vixen']],
])('saves the unconfirmed name %p as %p', async (pendingName, commonNames) => {
  await saveDraft(fixture, buildDraft({ commonNames: ['Vixen'], pendingName }));

  expect(await readObservations(fixture.database)).toMatchObject([{ commonNames }]);
});

test('saves a draft whose taxon was deleted as unidentified', async () => {
  await saveDraft(fixture, buildDraft({ taxonId: 'deleted-taxon' }));

  expect(await readObservations(fixture.database)).toMatchObject([{ taxonId: null }]);
});

test('adds nothing to an observation that would exceed 20 media', async () => {
  const media = buildMediaList(20);
  const observationId = await insertObservation(fixture.database, { media });

  await expect(
    addDraftToObservation(fixture, buildDraft({ media: [buildMedia()] }), observationId),
  ).rejects.toThrow(MediaLimitError);

  expect(await readObservations(fixture.database)).toMatchObject([{ sightingCount: 1, media }]);
});

test('Undo restores the draft with its files', async () => {
  const draft = buildDraft({ media: [await writeMedia(fixture.fileSystem)] });

  await undoSaveDraft(fixture.database, draft, await saveDraft(fixture, draft));

  expect(getDraft(await fixture.openAfterRestart(draft.id))).toEqual(draft);
  expect(fixture.fileSystem.files.size).toBe(2);
});
