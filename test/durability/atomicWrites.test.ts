import { mergeObservations } from '@/db/observations/mergeObservations';
import { moveSighting, moveSightingToNewObservation } from '@/db/observations/moveSighting';
import { addSighting, deleteSighting, updateSighting } from '@/db/sightings/sightingWrites';
import { deleteObservationData } from '@/features/observation/detail/actions/deleteObservationData';
import { removeMedia } from '@/features/observation/draft/mediaEdits';
import { undoSaveDraft } from '@/features/observation/draft/saveDraft';
import { importLines } from '@test/support/csvSteps';
import { buildDraft, getDraft } from '@test/support/draftFixture';
import { buildSighting } from '@test/support/factories';
import { failEachStep } from '@test/support/failureInjection';

import { createNotebookFixture, type NotebookFixture } from './notebookFixture';
import { listMissingUris, readNotebookState } from './notebookState';

const JUNE_SIGHTING = buildSighting({ observedAt: '2026-06-01T09:00:00' });

const CSV_LINES = [
  'scientificName,eventDate,decimalLatitude,decimalLongitude',
  'Lepus timidus,2025-02-01,46.5,7.9',
  'Lepus timidus,2025-03-01,46.6,7.8',
  'Aquila chrysaetos,2025-04-01,46.7,7.7',
];

async function startDraftWithPhoto({ registry, importPhoto }: NotebookFixture) {
  const session = registry.startSession(buildDraft({ commonNames: ['Hare'] }));
  await importPhoto(session);
  return session;
}

/** Replaces the photo and the notes of the fox. */
async function startEdit({ registry, importPhoto, foxId }: NotebookFixture) {
  const session = (await registry.openSession(foxId))!;
  removeMedia(session, getDraft(session).media[0]!);
  session.updateDraft({ notesMd: 'Edited' });
  await importPhoto(session);
  return session;
}

interface Operation {
  name: string;
  prepareNotebook?: (fixture: NotebookFixture) => Promise<unknown>;
  changeNotebook: (fixture: NotebookFixture) => Promise<unknown>;
}

const OPERATIONS: Operation[] = [
  {
    name: 'saving a new observation',
    changeNotebook: async (fixture) => (await startDraftWithPhoto(fixture)).saveDraft(),
  },
  {
    name: 'adding a draft to an observation',
    changeNotebook: async (fixture) =>
      (await startDraftWithPhoto(fixture)).saveDraft(fixture.foxId),
  },
  {
    name: 'undoing a save',
    changeNotebook: ({ database, tracksId }) => undoSaveDraft(database, buildDraft(), tracksId),
  },
  {
    name: 'editing an observation',
    changeNotebook: async (fixture) => (await startEdit(fixture)).saveDraft(),
  },
  {
    name: 'deleting an observation',
    changeNotebook: (fixture) => deleteObservationData(fixture, fixture.registry, fixture.foxId),
  },
  {
    name: 'deleting an observation that has an edit draft',
    prepareNotebook: async (fixture) => (await startEdit(fixture)).keepDraft(),
    changeNotebook: (fixture) => deleteObservationData(fixture, fixture.registry, fixture.foxId),
  },
  {
    name: 'merging two observations',
    changeNotebook: ({ database, foxId, tracksId }) =>
      mergeObservations(database, { sourceId: foxId, targetId: tracksId }),
  },
  {
    name: 'adding a sighting',
    changeNotebook: ({ database, foxId }) => addSighting(database, foxId, JUNE_SIGHTING),
  },
  {
    name: 'editing a sighting',
    changeNotebook: ({ database, latestFoxSightingId }) =>
      updateSighting(database, latestFoxSightingId, JUNE_SIGHTING),
  },
  {
    name: 'deleting a sighting',
    changeNotebook: ({ database, latestFoxSightingId }) =>
      deleteSighting(database, latestFoxSightingId),
  },
  {
    name: 'moving a sighting',
    changeNotebook: ({ database, latestFoxSightingId, tracksId }) =>
      moveSighting(database, latestFoxSightingId, tracksId),
  },
  {
    name: 'moving a sighting to a new observation',
    changeNotebook: ({ database, latestFoxSightingId }) =>
      moveSightingToNewObservation(database, latestFoxSightingId, null),
  },
  {
    name: 'importing a CSV file',
    changeNotebook: ({ database }) => importLines(database, CSV_LINES),
  },
];

async function readStateWithoutFailure({ prepareNotebook, changeNotebook }: Operation) {
  const fixture = await createNotebookFixture();
  await prepareNotebook?.(fixture);
  await changeNotebook(fixture);
  return readNotebookState(fixture);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-14T07:12:00') }));

test.each(OPERATIONS)('$name is atomic when any file or SQL step fails', async (operation) => {
  const newState = await readStateWithoutFailure(operation);

  const failedSteps = await failEachStep(async (injectFailures) => {
    const fixture = await createNotebookFixture(injectFailures);
    await operation.prepareNotebook?.(fixture);
    const oldState = await readNotebookState(fixture);
    expect(oldState).not.toEqual(newState);

    return {
      runOperation: () => operation.changeNotebook(fixture),
      verifyState: async ({ hasSucceeded }) => {
        expect(await readNotebookState(fixture)).toEqual(hasSucceeded ? newState : oldState);
        expect(await listMissingUris(fixture)).toEqual([]);
      },
    };
  });

  expect(failedSteps).toContain('execute(COMMIT)');
});
