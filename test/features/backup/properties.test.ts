import fc from 'fast-check';

import { runStepsSync } from '@/core/progress';
import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import { type NotebookRecords, RECORD_TYPES } from '@/db/backup/notebookRecords';
import { writeImportRows } from '@/db/import/importWrites';
import { insertRows } from '@/db/insertRows';
import { media } from '@/db/schema';
import { validateRelations } from '@/features/backup/format/validateRelations';
import { planRestore } from '@/features/backup/restore/plan/planRestore';
import type { Sighting } from '@/types/sighting';
import { writeMedia } from '@test/support/factories';
import { ignoreProgress } from '@test/support/ignoreProgress';

import {
  createArchive,
  createDevice,
  dumpNotebook,
  readRecords,
  restoreArchive,
} from './backupFixture';
import { notebookArbitrary } from './notebookArbitrary';
import { buildRecords, buildTaxonRecord } from './recordFactories';

const DATABASE_RUNS = { seed: 20_260_614, numRuns: 60 };
const PLANNER_RUNS = { seed: 20_260_614, numRuns: 500 };

async function createDeviceWithRecords(records: NotebookRecords) {
  const device = await createDevice();
  await writeImportRows(device.database, records, ignoreProgress);
  await insertRows(device.database, media, records.media);
  for (const item of records.media) await writeMedia(device.fileSystem, item);
  return device;
}

function mergeRecords(local: NotebookRecords, backup: NotebookRecords) {
  return runStepsSync(planRestore(local, backup, 0)).records;
}

function collectSightingKeys(sightings: Sighting[]) {
  return new Set(sightings.map(({ id, importKey }) => importKey ?? id));
}

test('reproduces any notebook on a new device', async () => {
  const starterRecords = buildRecords({
    taxa: [buildTaxonRecord('Animalia', { isStarter: true })],
  });
  const property = fc.asyncProperty(notebookArbitrary, async (records) => {
    const source = await createDeviceWithRecords(records);
    const target = await createDeviceWithRecords(starterRecords);

    await restoreArchive(target, await createArchive(source));

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });
  await fc.assert(property, DATABASE_RUNS);
});

test('loses no sighting of either notebook', async () => {
  const property = fc.asyncProperty(notebookArbitrary, notebookArbitrary, async (local, backup) => {
    const target = await createDeviceWithRecords(local);

    await restoreArchive(target, await createArchive(await createDeviceWithRecords(backup)));

    const expectedKeys = collectSightingKeys([...local.sightings, ...backup.sightings]);
    expect(collectSightingKeys((await readRecords(target)).sightings)).toEqual(expectedKeys);
  });
  await fc.assert(property, DATABASE_RUNS);
});

test('deletes no row', () => {
  const property = fc.property(notebookArbitrary, notebookArbitrary, (local, backup) => {
    const records = mergeRecords(local, backup);

    for (const type of RECORD_TYPES) {
      expect(records[type].map(({ id }) => id)).toEqual(
        expect.arrayContaining(local[type].map(({ id }) => id)),
      );
    }
  });
  fc.assert(property, PLANNER_RUNS);
});

test('leaves no dangling reference and no observation without a sighting', () => {
  const property = fc.property(notebookArbitrary, notebookArbitrary, (local, backup) => {
    expect(() => runStepsSync(validateRelations(mergeRecords(local, backup)))).not.toThrow();
  });
  fc.assert(property, PLANNER_RUNS);
});

test('violates no tree rule', () => {
  const property = fc.property(notebookArbitrary, notebookArbitrary, (local, backup) => {
    const { taxa } = mergeRecords(local, backup);

    expect(taxa.filter(createTaxonIndex(taxa).findViolation)).toEqual([]);
  });
  fc.assert(property, PLANNER_RUNS);
});

test('changes nothing in a second run', () => {
  const property = fc.property(notebookArbitrary, notebookArbitrary, (local, backup) => {
    const { changes } = runStepsSync(planRestore(mergeRecords(local, backup), backup, 0));

    expect(
      Object.values(changes).flatMap(({ inserts, updates }) => [...inserts, ...updates]),
    ).toEqual([]);
  });
  fc.assert(property, PLANNER_RUNS);
});
