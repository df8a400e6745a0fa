import { openDatabase } from '@/db/openDatabase';
import {
  type Batch,
  createBatch,
  discardBatch,
  editGroups,
} from '@/features/capture/batchImport/batch';
import {
  assignPosition,
  assignTime,
  joinPreviousGroup,
  splitGroup,
} from '@/features/capture/batchImport/groupEdits';
import { prepareBatch } from '@/features/capture/batchImport/prepareBatch';
import { saveBatch } from '@/features/capture/batchImport/saveBatch';
import { validateSelection } from '@/features/observation/media/validateSelection';
import { applyFix } from '@/features/position/positionValue';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeImageProcessor } from '@test/fakes/imageProcessor';
import { createFakeMediaPicker, type FakeMediaFile } from '@test/fakes/mediaPicker';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { failEachStep, type InjectFailures } from '@test/support/failureInjection';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { ignoreProgress } from '@test/support/ignoreProgress';
import { readDrafts, readObservations } from '@test/support/notebookReads';

import { buildPhoto } from './batchFixture';

/** Groups of 3, 2 and 1 photos. The last has no position. */
const THREE_GROUPS = [
  buildPhoto(0),
  buildPhoto(1),
  buildPhoto(2),
  buildPhoto(10),
  buildPhoto(11),
  buildPhoto(20, null),
];

function createCancellingReporter(limit: number) {
  return async (progress: number) => {
    if (progress >= limit) throw new Error('Cancelled.');
  };
}

async function createTestBatch(
  files: FakeMediaFile[],
  injectFailures: InjectFailures = (target) => target,
) {
  const database = await openDatabase(injectFailures(createNodeSqlDriver()));
  const fileSystem = injectFailures(createFakeFileSystem());
  const imageProcessor = createFakeImageProcessor(fileSystem);
  const selection = await createFakeMediaPicker(fileSystem).createSelection(files);
  const batch = createBatch(
    { database, fileSystem, imageProcessor },
    validateSelection(selection, files.length),
  );
  return { ...batch, imageProcessor };
}

async function createPreparedBatch(files: FakeMediaFile[], injectFailures?: InjectFailures) {
  const batch = await createTestBatch(files, injectFailures);
  await prepareBatch(batch, ignoreProgress);
  return batch;
}

async function listMediaUris({ fileSystem }: Batch) {
  const fileNames = await fileSystem.listFileNames(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
  return fileNames.map((fileName) => MEDIA_DIRECTORY + fileName);
}

/** What a new process would find: the ascending media counts of all records, and any dangling URI. */
async function readStoredState(batch: Batch) {
  const observations = await readObservations(batch.database);
  const drafts = await readDrafts(batch.database);
  const existingUris = await listMediaUris(batch);
  return {
    observations: observations.map(({ media }) => media.length).sort(),
    drafts: drafts.map(({ media }) => media.length).sort(),
    missingUris: [...observations, ...drafts]
      .flatMap(({ media }) => media.flatMap((item) => [item.fileUri, item.thumbUri]))
      .filter((uri) => !existingUris.includes(uri)),
  };
}

const PREPARED_STATE = { observations: [], drafts: [1, 2, 3], missingUris: [] };

describe('preparing', () => {
  test('decodes one image at a time', async () => {
    const batch = await createPreparedBatch(
      Array.from({ length: 200 }, (_value, index) => buildPhoto(index)),
    );

    expect(batch.imageProcessor.decodePhoto).toHaveBeenCalledTimes(200);
    expect(batch.imageProcessor.stats.maxOpenImageCount).toBe(1);
  });

  test('a cancellation inside a group leaves only whole groups as drafts', async () => {
    const batch = await createTestBatch(THREE_GROUPS);

    await expect(prepareBatch(batch, createCancellingReporter(4 / 6))).rejects.toThrow(
      'Cancelled.',
    );

    expect(await readStoredState(batch)).toEqual({ ...PREPARED_STATE, drafts: [3] });
  });

  test('resumes after a cancellation', async () => {
    const batch = await createTestBatch(THREE_GROUPS);
    await expect(prepareBatch(batch, createCancellingReporter(4 / 6))).rejects.toThrow(
      'Cancelled.',
    );

    await prepareBatch(batch, ignoreProgress);

    expect(await readStoredState(batch)).toEqual(PREPARED_STATE);
  });

  test('stops on a full disk, without reporting a file as unreadable', async () => {
    const batch = await createTestBatch(THREE_GROUPS);
    jest.spyOn(batch.fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(prepareBatch(batch, ignoreProgress)).rejects.toThrow('ENOSPC');

    expect(batch.store.getState().unreadableFileNames).toEqual([]);
  });

  test('the draft of a group without a position accepts no automatic fix', async () => {
    const batch = await createPreparedBatch([buildPhoto(0, null)]);
    const [draft] = await readDrafts(batch.database);
    const fix = { ...getPositionNorth(0), accuracyM: 5, timestamp: Date.now() };

    expect(applyFix(draft!.sighting!, fix).position).toBeNull();
  });
});

describe('editing', () => {
  test('a join past 20 items is refused', async () => {
    const batch = await createPreparedBatch(Array.from({ length: 21 }, () => buildPhoto(0)));

    await editGroups(batch, (groups) => joinPreviousGroup(groups, groups[1]!.id));

    expect((await readStoredState(batch)).drafts).toEqual([1, 20]);
  });

  test('"previous" gives each group the position of its own predecessor', async () => {
    const batch = await createPreparedBatch([
      buildPhoto(0, 100),
      buildPhoto(10, null),
      buildPhoto(20, 900),
      buildPhoto(30, null),
    ]);

    await editGroups(batch, (groups) =>
      assignPosition(groups, [groups[1]!.id, groups[3]!.id], 'previous'),
    );

    expect(batch.store.getState().groups.map((group) => group.assignedPosition)).toMatchObject([
      null,
      getPositionNorth(100),
      null,
      getPositionNorth(900),
    ]);
  });

  test('the time of a joined photo replaces an assigned time', async () => {
    const batch = await createPreparedBatch([buildPhoto(0), buildPhoto(null, null)]);
    await editGroups(batch, (groups) => assignTime(groups, groups[1]!.id, '2026-06-01T12:00:00'));

    await editGroups(batch, (groups) => joinPreviousGroup(groups, groups[1]!.id));

    expect(await readDrafts(batch.database)).toMatchObject([
      { sighting: { observedAt: '2026-06-13T09:00:00' } },
    ]);
  });

  test('discarding an interrupted import leaves no file', async () => {
    const batch = await createTestBatch(THREE_GROUPS);
    await expect(prepareBatch(batch, createCancellingReporter(4 / 6))).rejects.toThrow(
      'Cancelled.',
    );

    await discardBatch(batch);

    expect(await listMediaUris(batch)).toEqual([]);
  });
});

describe('saving', () => {
  test('a cancellation leaves every group a draft', async () => {
    const batch = await createPreparedBatch(THREE_GROUPS);

    await expect(saveBatch(batch, createCancellingReporter(0.5))).rejects.toThrow('Cancelled.');

    expect(await readStoredState(batch)).toEqual(PREPARED_STATE);
  });

  test('a second call saves nothing twice', async () => {
    const batch = await createPreparedBatch(THREE_GROUPS);

    await Promise.all([saveBatch(batch, ignoreProgress), saveBatch(batch, ignoreProgress)]);

    expect((await readStoredState(batch)).observations).toEqual([2, 3]);
  });

  test('a group with a future time stays a draft', async () => {
    const exif = { ...buildPhoto(0).exif, DateTimeOriginal: '2999:01:01 12:00:00' };
    const batch = await createPreparedBatch([{ exif }]);

    expect(await saveBatch(batch, ignoreProgress)).toEqual({ observationCount: 0, draftCount: 1 });
  });
});

describe('a failure at any file or SQL step', () => {
  test('of preparing leaves no row without its file', async () => {
    const failedSteps = await failEachStep(async (injectFailures) => {
      const batch = await createTestBatch(THREE_GROUPS, injectFailures);
      return {
        runOperation: () => prepareBatch(batch, ignoreProgress),
        verifyState: async () => expect((await readStoredState(batch)).missingUris).toEqual([]),
      };
    });

    expect(failedSteps).toContainEqual(expect.stringMatching(/^moveFile/));
  });

  test('of preparing leaves each photo stored or named once the import is resumed', async () => {
    await failEachStep(async (injectFailures) => {
      const batch = await createTestBatch(THREE_GROUPS, injectFailures);
      return {
        runOperation: () => prepareBatch(batch, ignoreProgress),
        verifyState: async () => {
          await prepareBatch(batch, ignoreProgress);
          const storedMedia = (await readDrafts(batch.database)).flatMap(({ media }) => media);
          const { unreadableFileNames } = batch.store.getState();
          expect(storedMedia.length + unreadableFileNames.length).toBe(THREE_GROUPS.length);
        },
      };
    });
  });

  test.each([
    {
      name: 'Save',
      runOperation: (batch: Batch) => saveBatch(batch, ignoreProgress),
      changes: { observations: [2, 3], drafts: [1] },
    },
    {
      name: 'Split',
      runOperation: (batch: Batch) =>
        editGroups(batch, (groups) => splitGroup(groups, groups[0]!.id, [1, 2])),
      changes: { drafts: [1, 1, 1, 1, 2] },
    },
    {
      name: 'Join',
      runOperation: (batch: Batch) =>
        editGroups(batch, (groups) => joinPreviousGroup(groups, groups[1]!.id)),
      changes: { drafts: [1, 5] },
    },
    { name: 'Discard', runOperation: discardBatch, changes: { drafts: [] } },
  ])('of $name leaves the old or the new state', async ({ runOperation, changes }) => {
    const failedSteps = await failEachStep(async (injectFailures) => {
      const batch = await createPreparedBatch(THREE_GROUPS, injectFailures);
      return {
        runOperation: () => runOperation(batch),
        verifyState: async ({ hasSucceeded }) => {
          const expected = hasSucceeded ? { ...PREPARED_STATE, ...changes } : PREPARED_STATE;
          expect(await readStoredState(batch)).toEqual(expected);
        },
      };
    });

    expect(failedSteps).toContain('execute(COMMIT)');
  });
});
