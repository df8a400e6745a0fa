import { strFromU8, unzipSync } from 'fflate';

import { createBackup } from '@/features/backup/create/createBackup';
import { InsufficientSpaceError } from '@/features/backup/errors';
import { LIMITS } from '@/features/backup/format/limits';
import { CHUNK_BYTES } from '@/features/backup/zip/zipEntry';
import { resolveMediaUri } from '@/services/mediaFiles';
import { insertObservation } from '@test/support/factories';
import { ignoreProgress } from '@test/support/ignoreProgress';

import {
  createArchive,
  createBackupContext,
  createDevice,
  createDeviceWithPhoto,
  previewArchive,
} from '../backupFixture';

const REQUEST = { scope: 'everything', destination: 'directory' } as const;

test('describes its content in a versioned manifest', async () => {
  const entries = unzipSync(await createArchive(await createDeviceWithPhoto()));

  expect(JSON.parse(strFromU8(entries['manifest.json']!))).toEqual({
    format: 'dryas-backup',
    version: 1,
    appVersion: '1.2.3',
    createdAt: expect.any(String),
    includesMedia: true,
    recordCounts: { taxa: 0, observations: 1, sightings: 2, media: 1 },
  });
});

test('stores originals and thumbnails uncompressed', async () => {
  const device = await createDeviceWithPhoto();

  const storedEntries = unzipSync(await createArchive(device), {
    filter: ({ compression }) => compression === 0,
  });

  expect(Object.keys(storedEntries)).toEqual([device.photo.fileUri, device.photo.thumbUri]);
});

test('has the media rows but no media files with records only', async () => {
  const entries = unzipSync(await createArchive(await createDeviceWithPhoto(), 'recordsOnly'));

  expect(Object.keys(entries).filter((name) => name.includes('media'))).toEqual([
    'records/media-00001.json',
  ]);
});

test('reports a missing original instead of failing', async () => {
  const device = await createDeviceWithPhoto();
  await device.fileSystem.deleteFile(resolveMediaUri(device.fileSystem, device.photo.fileUri));

  const backup = await createBackup(createBackupContext(device), REQUEST, ignoreProgress);

  expect(backup?.missingMediaCount).toBe(1);
});

test('writes a large file in bounded chunks', async () => {
  const device = await createDeviceWithPhoto();
  const { fileSystem, photo } = device;
  await fileSystem.writeBytes(
    resolveMediaUri(fileSystem, photo.fileUri),
    new Uint8Array(6 * CHUNK_BYTES),
  );
  const appendBytes = jest.spyOn(fileSystem, 'appendBytes');

  await createArchive(device);

  expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(
    2 * CHUNK_BYTES,
  );
});

test('splits records with long notes into bounded entries', async () => {
  const device = await createDevice();
  for (const character of 'abcde') {
    await insertObservation(device.database, { notesMd: character.repeat(CHUNK_BYTES / 2) });
  }

  const entries = Object.values(unzipSync(await createArchive(device)));

  expect(Math.max(...entries.map((bytes) => bytes.length))).toBeLessThanOrEqual(CHUNK_BYTES);
});

test('omits an observation that is saved while it runs', async () => {
  const device = await createDeviceWithPhoto();
  const context = createBackupContext(device);
  const saves: Promise<string>[] = [];

  await createBackup(
    context,
    REQUEST,
    async () => void saves.push(insertObservation(device.database)),
  );

  await Promise.all(saves);
  const bytes = await device.fileSystem.readBytes(context.services.documentPicker.createdUris[0]!);
  const { records } = (await previewArchive(device, bytes)).archive;
  expect([records.observations.length, records.sightings.length]).toEqual([1, 2]);
});

test('does not open the share sheet without enough free space', async () => {
  const device = await createDeviceWithPhoto();
  const context = createBackupContext(device);
  device.fileSystem.availableBytes = 100;

  await expect(
    createBackup(context, { ...REQUEST, destination: 'shareSheet' }, ignoreProgress),
  ).rejects.toThrow(InsufficientSpaceError);
  expect(context.services.sharing.shareFile).not.toHaveBeenCalled();
});

test('deletes the partial file when it is cancelled', async () => {
  const context = createBackupContext(await createDeviceWithPhoto());
  const { documentPicker, fileSystem } = context.services;

  await expect(
    createBackup(context, REQUEST, () => Promise.reject(new Error('Cancelled'))),
  ).rejects.toThrow('Cancelled');
  expect(await fileSystem.getFileInfo(documentPicker.createdUris[0]!)).toBeNull();
});

test('fails rather than produce an archive that a restore would refuse', async () => {
  const device = await createDevice();
  await insertObservation(device.database, { notesMd: 'a'.repeat(LIMITS.jsonEntryBytes) });

  await expect(createArchive(device)).rejects.toMatchObject({ code: 'tooLarge' });
});
