import { screen } from '@testing-library/react-native';

import { writeDraft } from '@/features/observation/draft/draftStorage';
import { saveObservation } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildDraft } from '@test/support/draftFixture';
import { buildMedia, buildMediaList, insertObservation } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { chooseTaxon } from '@test/support/taxonSteps';

/** Opens a draft with one photo in a notebook that already has a red fox. */
async function renderEditor({ taxonName = 'Vulpes vulpes', savedPhotoCount = 1 } = {}) {
  const database = await createTestDatabase();
  const media = buildMediaList(savedPhotoCount);
  await insertObservation(database, {
    taxonName: 'Vulpes vulpes',
    commonNames: ['Vixen'],
    notesMd: 'By the barn',
    media,
  });
  await writeDraft(
    database,
    buildDraft({
      id: 'draft',
      pendingName: 'Mother',
      notesMd: 'Two cubs',
      media: [buildMedia({ id: 'new' })],
    }),
  );
  const app = await renderApp({ database, url: '/editor?draftId=draft' });
  await chooseTaxon(app.user, taxonName);
  return app;
}

test('adds the sighting, photos, names and notes to the existing observation', async () => {
  const { user, database } = await renderEditor();

  await pressButton(user, 'Add to existing observation');
  await pressButton(user, /^Vixen/);

  expect(await readObservations(database)).toMatchObject([
    {
      sightingCount: 2,
      commonNames: ['Vixen', 'Mother'],
      notesMd: 'By the barn\n\nTwo cubs',
      media: [{}, { id: 'new' }],
    },
  ]);
});

test('refuses with the reason past 20 media', async () => {
  const { user } = await renderEditor({ savedPhotoCount: 20 });

  await pressButton(user, 'Add to existing observation');
  await pressButton(user, /^Vixen/);

  expect(await screen.findByText(/^That would make 21 photos and videos/)).toBeOnTheScreen();
});

test('does not prevent a separate observation', async () => {
  const { user, database } = await renderEditor();

  await saveObservation(user);

  expect(await readObservations(database)).toHaveLength(2);
});

test('is not offered for a species without an observation', async () => {
  await renderEditor({ taxonName: 'Meles meles' });

  await advanceTime(1000);

  expect(screen.queryByText('Add to existing observation')).toBeNull();
});
