import { addLineage } from '@/db/taxa/lineages';
import { storeShot } from '@/features/observation/media/storeMedia';
import { exportText, importLines } from '@test/support/csvSteps';
import { createDraftFixture } from '@test/support/draftFixture';
import { insertObservation } from '@test/support/factories';

import {
  createArchive,
  createDevice,
  type Device,
  dumpNotebook,
  restoreArchive,
} from './backupFixture';

async function dumpRestoredCopy(source: Device) {
  const target = await createDevice();
  await restoreArchive(target, await createArchive(source));
  return dumpNotebook(target);
}

test('reproduces a camera shot whose original is also its thumbnail', async () => {
  const source = await createDraftFixture();
  source.imageProcessor.decodePhoto.mockRejectedValue(new Error('Out of memory'));
  const shot = await storeShot(source, await source.camera.writeShot('photo'), null);
  await insertObservation(source.database, { media: [shot] });

  expect(await dumpRestoredCopy(source)).toEqual(await dumpNotebook(source));
});

test('reproduces imported rows that are nameless, unplaced, date-only or repeated', async () => {
  const source = await createDevice();
  await importLines(source.database, [
    'Scientific name;Date;Lat;Lon;Notes',
    ';1987-06-30;-33,9;-70,7;"=1+1 ""🦊"""',
    'Carex sp.;2024-02-29T23:59:59+05:45;46,9;7,4;',
    'Carex sp.;2024-02-29T23:59:59+05:45;46,9;7,4;',
  ]);

  const copy = await dumpRestoredCopy(source);

  expect(copy.sightings).toHaveLength(3);
  expect(copy).toEqual(await dumpNotebook(source));
});

test('reproduces a looked-up lineage with its GBIF keys', async () => {
  const source = await createDevice();
  await addLineage(source.database, [
    { name: 'Animalia', rank: 'kingdom', externalKey: '1' },
    { name: 'Puma concolor', rank: 'species', externalKey: '2435099' },
    { name: 'Puma concolor couguar', rank: 'other', externalKey: '2435099' },
  ]);

  expect(await dumpRestoredCopy(source)).toEqual(await dumpNotebook(source));
});

test('replaces the rows of an imported rounded export with the exact ones', async () => {
  const source = await createDevice();
  await insertObservation(source.database, { notesMd: 'Den', sightings: [{ note: 'Two cubs' }] });
  const target = await createDevice();
  await importLines(target.database, [await exportText(source.database, { precision: 'grid' })]);

  await restoreArchive(target, await createArchive(source));

  expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
});
