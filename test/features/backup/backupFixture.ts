import { readNotebookRecords } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import { media, observations, sightings, taxa } from '@/db/schema';
import { createBackup } from '@/features/backup/create/createBackup';
import type { BackupScope } from '@/features/backup/create/estimateBackupSize';
import { applyRestore } from '@/features/backup/restore/applyRestore';
import { previewRestore } from '@/features/backup/restore/previewRestore';
import { createFakeDocumentPicker } from '@test/fakes/documentPicker';
import { createFakeFileSystem, type FakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeSharing } from '@test/fakes/sharing';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation, writeMedia } from '@test/support/factories';
import { ignoreProgress } from '@test/support/ignoreProgress';

export interface Device {
  database: Database;
  fileSystem: FakeFileSystem;
}

export async function createDevice({ hasStarterTree = false } = {}): Promise<Device> {
  return {
    database: await createTestDatabase({ hasStarterTree }),
    fileSystem: createFakeFileSystem(),
  };
}

/** A device with the observation "Fox", which has one photo and two sightings. */
export async function createDeviceWithPhoto() {
  const device = await createDevice();
  const photo = await writeMedia(device.fileSystem);
  const observationId = await insertObservation(device.database, {
    commonNames: ['Fox'],
    media: [photo],
    sightings: [{}, {}],
  });
  return { ...device, photo, observationId };
}

export function createBackupContext({ database, fileSystem }: Device) {
  const documentPicker = createFakeDocumentPicker(fileSystem);
  const sharing = createFakeSharing();
  return { database, services: { appVersion: '1.2.3', documentPicker, fileSystem, sharing } };
}

export async function createArchive(device: Device, scope: BackupScope = 'everything') {
  const context = createBackupContext(device);
  await createBackup(context, { scope, destination: 'directory' }, ignoreProgress);
  return device.fileSystem.readBytes(context.services.documentPicker.createdUris[0]!);
}

export async function writePickedFile({ fileSystem }: Device, archive: Uint8Array) {
  const uri = 'content://picked/backup.zip';
  await fileSystem.writeBytes(uri, archive);
  return { uri, name: 'backup.zip', byteCount: archive.length };
}

export async function previewArchive(device: Device, archive: Uint8Array) {
  return previewRestore(device, await writePickedFile(device, archive), ignoreProgress);
}

export async function restoreArchive(
  device: Device,
  bytes: Uint8Array,
  { skipsCorruptMedia = false } = {},
) {
  const { archive } = await previewArchive(device, bytes);
  return applyRestore(device, { archive, skipsCorruptMedia }, ignoreProgress);
}

export function readRecords({ database }: Device) {
  return readNotebookRecords(database, ignoreProgress);
}

/** Every row with its derived columns, and every file in the document directory. */
export async function dumpNotebook({ database, fileSystem }: Device) {
  const files = [...fileSystem.files]
    .filter(([uri]) => uri.startsWith(fileSystem.documentDirectory))
    .map(([uri, { bytes }]) => [
      uri.slice(fileSystem.documentDirectory.length),
      Buffer.from(bytes).toString('latin1'),
    ]);
  return {
    taxa: await database.select().from(taxa).orderBy(taxa.id),
    observations: await database.select().from(observations).orderBy(observations.id),
    sightings: await database.select().from(sightings).orderBy(sightings.id),
    media: await database.select().from(media).orderBy(media.id),
    files: Object.fromEntries(files) as Record<string, string>,
  };
}
