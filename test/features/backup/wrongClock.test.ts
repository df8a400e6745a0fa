import { getBackupStatus, setLastBackup } from '@/db/backup/backupStatus';
import { mergeObservations } from '@/db/observations/mergeObservations';
import { moveSighting } from '@/db/observations/moveSighting';
import { updateObservation } from '@/db/observations/observationWrites';
import { addSighting, updateSighting } from '@/db/sightings/sightingWrites';
import { addTaxon, deleteTaxon, updateTaxon } from '@/db/taxa/treeEdits';
import { buildSighting, insertObservation, writeMedia } from '@test/support/factories';

import {
  createArchive,
  createDevice,
  createDeviceWithPhoto,
  type Device,
  dumpNotebook,
  previewArchive,
  restoreArchive,
} from './backupFixture';

const CORRECT_TIME = new Date('2026-06-14T05:12:00Z');
const FUTURE_TIME = new Date('2036-06-14T05:12:59.999Z');

async function createFoxNotebook() {
  const { database, fileSystem } = await createDevice();
  const genus = await addTaxon(database, null, { name: 'Vulpes', rank: 'genus', commonNames: {} });
  const species = await addTaxon(database, genus.id, {
    name: 'Vulpes vulpes',
    rank: 'species',
    commonNames: {},
  });
  const media = [await writeMedia(fileSystem), await writeMedia(fileSystem)];
  const content = { taxonId: species.id, commonNames: [], notesMd: '', media };
  const sourceId = await insertObservation(database, content);
  const targetId = await insertObservation(database);
  const sightingId = await addSighting(database, sourceId, buildSighting());
  return { database, fileSystem, genus, species, content, sourceId, targetId, sightingId };
}

type Notebook = Awaited<ReturnType<typeof createFoxNotebook>>;

async function recordBackup(device: Device) {
  const { archive } = await previewArchive(device, await createArchive(device));
  await setLastBackup(device.database, archive.manifest);
}

beforeEach(() => jest.useFakeTimers({ now: FUTURE_TIME }));

test.each(['1970-01-01', '2100-06-01'])(
  'backs up and restores with the clock at %s',
  async (date) => {
    jest.setSystemTime(new Date(date));
    const source = await createFoxNotebook();
    const target = await createDevice();

    await restoreArchive(target, await createArchive(source));

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  },
);

describe('restoring a backup from before the clock went backwards', () => {
  test.each<[string, (notebook: Notebook) => Promise<unknown>]>([
    [
      'edited notes',
      ({ database, sourceId, content }) =>
        updateObservation(database, sourceId, { ...content, notesMd: 'Limps' }),
    ],
    [
      'reordered media',
      ({ database, sourceId, content }) =>
        updateObservation(database, sourceId, { ...content, media: [...content.media].reverse() }),
    ],
    [
      'a corrected position',
      ({ database, sightingId }) => updateSighting(database, sightingId, { lat: 47 }),
    ],
    [
      'a moved sighting',
      ({ database, sightingId, targetId }) => moveSighting(database, sightingId, targetId),
    ],
    [
      'merged observations',
      ({ database, sourceId, targetId }) => mergeObservations(database, { sourceId, targetId }),
    ],
    [
      'a renamed taxon',
      ({ database, genus }) => updateTaxon(database, genus.id, { name: 'Alopex' }),
    ],
  ])('keeps %s', async (_description, editNotebook) => {
    const notebook = await createFoxNotebook();
    const archive = await createArchive(notebook);
    jest.setSystemTime(CORRECT_TIME);
    await editNotebook(notebook);
    const expectedNotebook = await dumpNotebook(notebook);

    await restoreArchive(notebook, archive);

    expect(await dumpNotebook(notebook)).toEqual(expectedNotebook);
  });

  test('keeps an observation under the parent of its deleted taxon', async () => {
    const notebook = await createFoxNotebook();
    const archive = await createArchive(notebook);
    jest.setSystemTime(CORRECT_TIME);
    await deleteTaxon(notebook.database, notebook.species.id);

    await restoreArchive(notebook, archive);

    expect((await dumpNotebook(notebook)).observations).toContainEqual(
      expect.objectContaining({ id: notebook.sourceId, taxonId: notebook.genus.id }),
    );
  });
});

describe('the backup status after the clock went backwards', () => {
  test('counts the records that were added after a backup with a future date', async () => {
    const device = await createDeviceWithPhoto();
    await recordBackup(device);
    jest.setSystemTime(CORRECT_TIME);

    await insertObservation(device.database, { media: [await writeMedia(device.fileSystem)] });

    expect(await getBackupStatus(device.database)).toMatchObject({
      newerSightingCount: 1,
      newerMediaCount: 1,
    });
  });

  test('does not count backed-up records with a future date', async () => {
    const device = await createDeviceWithPhoto();
    jest.setSystemTime(CORRECT_TIME);

    await recordBackup(device);

    expect(await getBackupStatus(device.database)).toMatchObject({
      newerSightingCount: 0,
      newerMediaCount: 0,
    });
  });
});
