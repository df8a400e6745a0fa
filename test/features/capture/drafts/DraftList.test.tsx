import { screen } from '@testing-library/react-native';

import { countDraftRows, upsertDraftRow } from '@/db/drafts/draftRows';
import type { Draft } from '@/features/observation/draft/draft';
import { writeDraft } from '@/features/observation/draft/draftStorage';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildDraft } from '@test/support/draftFixture';
import { renderApp } from '@test/support/renderApp';

async function renderGallery(drafts: Draft[]) {
  const database = await createTestDatabase();
  for (const draft of drafts) await writeDraft(database, draft);
  return renderApp({ database });
}

function buildDrafts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildDraft({ commonNames: [`Find ${index}`] }),
  );
}

test('resumes a draft with its text', async () => {
  const { user } = await renderGallery([buildDraft({ pendingName: 'Vixen', notesMd: 'Two cubs' })]);

  await pressButton(user, /^Continue draft: Vixen/);

  expect(await screen.findByLabelText('Field notes')).toHaveDisplayValue('Two cubs');
  expect(screen.getByLabelText('Common name')).toHaveDisplayValue('Vixen');
});

test.each([
  ['Cancel', 1],
  ['Discard', 0],
])('choosing %s in the discard dialog leaves %i drafts', async (buttonName, draftCount) => {
  const { user, database } = await renderGallery([buildDraft()]);

  await pressButton(user, 'Discard draft');
  await pressButton(user, buttonName);

  expect(await countDraftRows(database)).toBe(draftCount);
});

test('lists three of 200 drafts above the gallery', async () => {
  await renderGallery(buildDrafts(200));

  expect(await screen.findAllByRole('button', { name: /^Continue draft/ })).toHaveLength(3);
});

test('"Show all" reaches the oldest draft', async () => {
  const { user } = await renderGallery(buildDrafts(5));

  await pressButton(user, 'Show all 5 drafts');
  await pressButton(user, /^Continue draft: Find 0/);

  expect(await screen.findByRole('button', { name: 'Remove Find 0' })).toBeOnTheScreen();
});

test('lists an unreadable draft with an explanation', async () => {
  const database = await createTestDatabase();
  await upsertDraftRow(database, { id: 'draft', version: 2, payload: '{}' });

  await renderApp({ database });

  expect(await screen.findByText(/cannot open this draft/)).toBeOnTheScreen();
});
