import { createDraftRegistry } from '@/features/observation/draft/draftRegistry';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { buildDraft } from '@test/support/draftFixture';
import { failEachStep } from '@test/support/failureInjection';

import { createNotebookFixture, type NotebookFixture } from './notebookFixture';
import { readNotebookState } from './notebookState';

beforeEach(() => jest.useFakeTimers());

test.each<[string, (session: DraftSession, fixture: NotebookFixture) => Promise<unknown>]>([
  ['in the open editor', (session) => session.saveDraft()],
  [
    'after a restart',
    async ({ id }, fixture) => (await createDraftRegistry(fixture).openSession(id))?.saveDraft(),
  ],
])('repeating a failed save %s stores the observation once', async (_situation, repeatSave) => {
  const failedSteps = await failEachStep(async (injectFailures) => {
    const fixture = await createNotebookFixture(injectFailures);
    const session = fixture.registry.startSession(buildDraft({ notesMd: 'New find' }));
    await fixture.importPhoto(session);

    return {
      runOperation: () => session.saveDraft(),
      verifyState: async () => {
        await repeatSave(session, fixture);

        const { observations } = await readNotebookState(fixture);
        expect(observations.filter(({ notesMd }) => notesMd === 'New find')).toEqual([
          expect.objectContaining({ fileContents: ['IMG_1.jpg', '400x300'] }),
        ]);
      },
    };
  });

  expect(failedSteps).toContain('execute(COMMIT)');
});
