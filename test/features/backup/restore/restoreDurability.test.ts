import { updateObservation } from '@/db/observations/observationWrites';
import { openDatabase } from '@/db/openDatabase';
import { updateSighting } from '@/db/sightings/sightingWrites';
import { insertTaxa } from '@/db/taxa/insertTaxa';
import { applyRestore } from '@/features/backup/restore/applyRestore';
import { previewRestore } from '@/features/backup/restore/previewRestore';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { insertObservation, writeMedia } from '@test/support/factories';
import { failEachStep } from '@test/support/failureInjection';
import { ignoreProgress } from '@test/support/ignoreProgress';

import {
  createArchive,
  createDeviceWithPhoto,
  type Device,
  dumpNotebook,
  readRecords,
  restoreArchive,
  writePickedFile,
} from '../backupFixture';
import { buildTaxonRecord } from '../recordFactories';

/** Between the two archives, every table gets inserts and, apart from the tree, updates. */
async function createArchiveSeries() {
  const source = await createDeviceWithPhoto();
  const { database, fileSystem, observationId, photo } = source;
  const olderArchive = await createArchive(source);

  jest.advanceTimersByTime(1000);
  await insertTaxa(database, [buildTaxonRecord('Vulpes')]);
  const media = [await writeMedia(fileSystem), photo];
  await updateObservation(database, observationId, {
    taxonId: 'Vulpes',
    commonNames: [],
    notesMd: 'Edited',
    media,
  });
  await updateSighting(database, (await readRecords(source)).sightings[0]!.id, { note: 'Edited' });
  await insertObservation(database);
  return {
    olderArchive,
    newerArchive: await createArchive(source),
    newNotebook: await dumpNotebook(source),
  };
}

beforeEach(() => jest.useFakeTimers());

test.each<[string, (device: Device, olderArchive: Uint8Array) => Promise<unknown>]>([
  [
    'replacing',
    ({ database }) => insertTaxa(database, [buildTaxonRecord('Animalia', { isStarter: true })]),
  ],
  ['merging', restoreArchive],
])(
  'leaves the notebook unchanged when any step of %s fails or is cancelled',
  async (_mode, prepareDevice) => {
    const { olderArchive, newerArchive, newNotebook } = await createArchiveSeries();

    const failedSteps = await failEachStep(async (injectFailures) => {
      const device = {
        database: await openDatabase(injectFailures(createNodeSqlDriver())),
        fileSystem: injectFailures(createFakeFileSystem()),
      };
      // Cancel takes effect as a rejection of reportProgress.
      const { reportProgress } = injectFailures({ reportProgress: ignoreProgress });
      await prepareDevice(device, olderArchive);
      const oldNotebook = await dumpNotebook(device);
      const file = await writePickedFile(device, newerArchive);

      return {
        runOperation: async () => {
          const { archive } = await previewRestore(device, file, reportProgress);
          await applyRestore(device, { archive, skipsCorruptMedia: true }, reportProgress);
        },
        verifyState: async ({ hasSucceeded }) => {
          expect(await dumpNotebook(device)).toEqual(hasSucceeded ? newNotebook : oldNotebook);
        },
      };
    });

    expect(failedSteps).toEqual(
      expect.arrayContaining([expect.stringMatching(/^moveFile/), 'execute(COMMIT)']),
    );
  },
);
