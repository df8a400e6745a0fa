import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBackupStatus } from '@/db/backup/backupStatus';
import { mergeObservations } from '@/db/observations/mergeObservations';
import { moveSighting } from '@/db/observations/moveSighting';
import { deleteObservation } from '@/db/observations/observationWrites';
import { resetStarterTree } from '@/db/taxa/resetStarterTree';
import { addTaxon, deleteTaxon, updateTaxon } from '@/db/taxa/treeEdits';
import { InsufficientSpaceError } from '@/features/backup/errors';
import { applyRestore } from '@/features/backup/restore/applyRestore';
import { deleteMediaFiles, resolveMediaUri } from '@/services/mediaFiles';
import { findTaxonId, insertObservation } from '@test/support/factories';
import { ignoreProgress } from '@test/support/ignoreProgress';

import { corruptEntry, repackArchive } from '../archiveEdits';
import {
  createArchive,
  createDevice,
  createDeviceWithPhoto,
  type Device,
  dumpNotebook,
  previewArchive,
  readRecords,
  restoreArchive,
} from '../backupFixture';
import expectedFormat1 from '../fixtures/format-1.expected.json';

async function writeFile({ fileSystem }: Device, relativeUri: string, content: string) {
  await fileSystem.createDirectory(resolveMediaUri(fileSystem, 'media/'));
  await fileSystem.writeBytes(
    resolveMediaUri(fileSystem, relativeUri),
    Buffer.from(content, 'latin1'),
  );
}

beforeEach(() => jest.useFakeTimers());

describe('into an untouched notebook', () => {
  test('reproduces the notebook with its edited tree', async () => {
    const source = await createDevice({ hasStarterTree: true });
    await deleteTaxon(source.database, await findTaxonId(source.database, 'Canidae'));
    await updateTaxon(source.database, await findTaxonId(source.database, 'Aves'), {
      name: 'Birds',
    });
    await insertObservation(source.database, { taxonName: 'Vulpes vulpes' });
    const target = await createDevice({ hasStarterTree: true });

    await restoreArchive(target, await createArchive(source));

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });

  test('replaces a tree that was reset', async () => {
    const target = await createDevice({ hasStarterTree: true });
    await deleteTaxon(target.database, await findTaxonId(target.database, 'Canidae'));
    await resetStarterTree(target.database);

    const { mode } = await restoreArchive(target, await createArchive(await createDevice()));

    expect(mode).toBe('replace');
  });

  // Users keep their backups for years: add a fixture for a new format, and never regenerate this one.
  test('restores an archive of format 1 whole', async () => {
    const target = await createDevice({ hasStarterTree: true });

    await restoreArchive(target, readFileSync(join(__dirname, '../fixtures/format-1.zip')));

    const { files } = await dumpNotebook(target);
    expect({ ...(await readRecords(target)), files }).toEqual(expectedFormat1);
  });

  test('counts the archive as the last backup', async () => {
    const target = await createDevice();

    await restoreArchive(target, await createArchive(await createDeviceWithPhoto()));

    expect(await getBackupStatus(target.database)).toMatchObject({
      newerSightingCount: 0,
      newerMediaCount: 0,
    });
  });

  test('accepts an archive that was unpacked and packed again with compression', async () => {
    const source = await createDeviceWithPhoto();
    const archive = repackArchive(
      await createArchive(source),
      (entries) => (entries['media/'] = new Uint8Array()),
    );
    const target = await createDevice();

    await restoreArchive(target, archive);

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });

  test('keeps a taxon that was added after the preview', async () => {
    const target = await createDevice();
    const { archive } = await previewArchive(
      target,
      await createArchive(await createDevice({ hasStarterTree: true })),
    );
    const taxon = await addTaxon(target.database, null, {
      name: 'Galls',
      rank: 'other',
      commonNames: {},
    });

    await applyRestore(target, { archive, skipsCorruptMedia: false }, ignoreProgress);

    expect(await findTaxonId(target.database, 'Galls')).toBe(taxon.id);
  });
});

describe('into a notebook in use', () => {
  test('keeps a tree whose only edit is a deleted leaf', async () => {
    const target = await createDevice({ hasStarterTree: true });
    await deleteTaxon(target.database, await findTaxonId(target.database, 'Vulpes vulpes'));
    const expectedNotebook = await dumpNotebook(target);

    await restoreArchive(target, await createArchive(await createDevice()));

    expect(await dumpNotebook(target)).toEqual(expectedNotebook);
  });

  test('restores a deleted observation with its files', async () => {
    const device = await createDeviceWithPhoto();
    await insertObservation(device.database);
    const expectedNotebook = await dumpNotebook(device);
    const archive = await createArchive(device);
    await deleteMediaFiles(
      device.fileSystem,
      await deleteObservation(device.database, device.observationId),
    );

    await restoreArchive(device, archive);

    expect(await dumpNotebook(device)).toEqual(expectedNotebook);
  });

  test('does not undo a merge of two observations', async () => {
    const device = await createDeviceWithPhoto();
    const targetId = await insertObservation(device.database);
    const archive = await createArchive(device);
    await mergeObservations(device.database, { sourceId: device.observationId, targetId });
    const expectedNotebook = await dumpNotebook(device);

    await restoreArchive(device, archive);

    expect(await dumpNotebook(device)).toEqual(expectedNotebook);
  });

  test('updates the last sighting date of both observations when a sighting moves', async () => {
    const source = await createDevice();
    await insertObservation(source.database, {
      sightings: [{ observedAt: '2025-12-01' }, { observedAt: '2025-01-01' }],
    });
    const destinationId = await insertObservation(source.database, {
      sightings: [{ observedAt: '2025-02-01' }],
    });
    const target = await createDevice();
    await restoreArchive(target, await createArchive(source));
    jest.advanceTimersByTime(1000);
    const { sightings } = await readRecords(source);
    await moveSighting(
      source.database,
      sightings.find(({ observedAt }) => observedAt === '2025-12-01')!.id,
      destinationId,
    );

    await restoreArchive(target, await createArchive(source));

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });
});

describe('media files', () => {
  test.each([
    ['ZIP signatures', 'aPK\x07\x08bPK\x03\x04cPK\x01\x02dPK\x05\x06\xff'.repeat(40_000)],
    ['nothing', ''],
  ])('restores a file that contains %s byte-identical', async (_description, content) => {
    const source = await createDeviceWithPhoto();
    await writeFile(source, source.photo.fileUri, content);
    const target = await createDevice();

    await restoreArchive(target, await createArchive(source));

    expect((await dumpNotebook(target)).files[source.photo.fileUri]).toBe(content);
  });

  test('reports the photos that a records-only archive lacks', async () => {
    const archive = await createArchive(await createDeviceWithPhoto(), 'recordsOnly');

    expect(await restoreArchive(await createDevice(), archive)).toMatchObject({
      missingMediaCount: 1,
    });
  });

  test('adds the files when a full archive follows a records-only one', async () => {
    const source = await createDeviceWithPhoto();
    const target = await createDevice();
    await restoreArchive(target, await createArchive(source, 'recordsOnly'));

    const result = await restoreArchive(target, await createArchive(source));

    expect(result.hasChanges).toBe(true);
    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });

  test('does not overwrite a file that a row uses', async () => {
    const device = await createDeviceWithPhoto();
    const archive = await createArchive(device);
    await writeFile(device, device.photo.fileUri, 'local');

    await restoreArchive(device, archive);

    expect((await dumpNotebook(device)).files[device.photo.fileUri]).toBe('local');
  });

  test('replaces an incomplete file that no row uses', async () => {
    const source = await createDeviceWithPhoto();
    const target = await createDevice();
    await writeFile(target, source.photo.fileUri, 'med');

    await restoreArchive(target, await createArchive(source));

    expect(await dumpNotebook(target)).toEqual(await dumpNotebook(source));
  });

  test('changes nothing when a file fails its CRC-32 check', async () => {
    const source = await createDeviceWithPhoto();
    const target = await createDeviceWithPhoto();
    const expectedNotebook = await dumpNotebook(target);
    const archive = corruptEntry(await createArchive(source), source.photo.thumbUri);

    await expect(restoreArchive(target, archive)).rejects.toMatchObject({ code: 'corruptMedia' });
    expect(await dumpNotebook(target)).toEqual(expectedNotebook);
  });

  test('omits only the corrupt file on request', async () => {
    const source = await createDeviceWithPhoto();
    const target = await createDevice();
    const archive = corruptEntry(await createArchive(source), source.photo.fileUri);
    const expectedNotebook = await dumpNotebook(source);
    delete expectedNotebook.files[source.photo.fileUri];

    await restoreArchive(target, archive, { skipsCorruptMedia: true });

    expect(await dumpNotebook(target)).toEqual(expectedNotebook);
  });

  test('checks the free space before it extracts', async () => {
    const target = await createDevice();
    const { archive } = await previewArchive(
      target,
      await createArchive(await createDeviceWithPhoto()),
    );
    target.fileSystem.availableBytes = 10;

    await expect(
      applyRestore(target, { archive, skipsCorruptMedia: false }, ignoreProgress),
    ).rejects.toThrow(InsufficientSpaceError);
  });
});
