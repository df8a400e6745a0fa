import { getDraftRow, upsertDraftRow } from '@/db/drafts/draftRows';
import { UnreadableDraftError, writeDraft } from '@/features/observation/draft/draftStorage';
import { buildDraft, createDraftFixture } from '@test/support/draftFixture';

test('concurrent callers share one session', async () => {
  const { database, registry } = await createDraftFixture();
  await writeDraft(database, buildDraft({ id: 'draft' }));

  const [first, second] = await Promise.all([
    registry.openSession('draft'),
    registry.openSession('draft'),
  ]);

  expect(first?.id).toBe('draft');
  expect(second).toBe(first);
});

test.each([
  ['truncated JSON', 1, '{"id":'],
  ['an invalid field', 1, JSON.stringify({ ...buildDraft(), media: 'none' })],
  ['a newer version', 2, JSON.stringify(buildDraft())],
])('opening a draft with %s leaves its row unchanged', async (_description, version, payload) => {
  const { database, registry } = await createDraftFixture();
  await upsertDraftRow(database, { id: 'draft', version, payload });

  await expect(registry.openSession('draft')).rejects.toThrow(UnreadableDraftError);

  expect(await getDraftRow(database, 'draft')).toMatchObject({ version, payload });
});

test('an unreadable draft can be discarded explicitly', async () => {
  const { database, registry } = await createDraftFixture();
  await upsertDraftRow(database, { id: 'draft', version: 1, payload: '' });

  await registry.discardDraft('draft');

  expect(await getDraftRow(database, 'draft')).toBeNull();
});
