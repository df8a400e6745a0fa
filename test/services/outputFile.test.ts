import { type AppendBytes, writeOutputFile } from '@/services/outputFile';
import { createFakeDocumentPicker } from '@test/fakes/documentPicker';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeSharing } from '@test/fakes/sharing';

const SAVED_FILE = { destination: 'directory', fileName: 'a.csv', mimeType: 'text/csv' } as const;
const SHARED_FILE = { ...SAVED_FILE, destination: 'shareSheet' } as const;

function createServices() {
  const fileSystem = createFakeFileSystem();
  const sharing = createFakeSharing();
  return { fileSystem, sharing, documentPicker: createFakeDocumentPicker(fileSystem) };
}

async function writeTwoChunks(appendBytes: AppendBytes) {
  await appendBytes(Uint8Array.of(1, 2));
  await appendBytes(Uint8Array.of(3));
}

test('writes the chunks in order into the picked directory', async () => {
  const services = createServices();
  await writeOutputFile(services, SAVED_FILE, writeTwoChunks);
  expect(await services.fileSystem.readBytes('content://picked/a.csv')).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

test('returns null when the directory picker is dismissed', async () => {
  const services = createServices();
  const documentPicker = { ...services.documentPicker, pickDirectory: async () => null };
  expect(
    await writeOutputFile({ ...services, documentPicker }, SAVED_FILE, writeTwoChunks),
  ).toBeNull();
});

test('passes the finished file to the share sheet', async () => {
  const services = createServices();
  await writeOutputFile(services, SHARED_FILE, writeTwoChunks);
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    'file:///app/cache/output/a.csv',
    'text/csv',
  );
});

test('keeps only the latest shared file', async () => {
  const services = createServices();
  await writeOutputFile(services, SHARED_FILE, writeTwoChunks);
  await writeOutputFile(services, { ...SHARED_FILE, fileName: 'b.csv' }, writeTwoChunks);
  expect([...services.fileSystem.files.keys()]).toEqual(['file:///app/cache/output/b.csv']);
});

test.each([SAVED_FILE, SHARED_FILE])('deletes a partial file for $destination', async (options) => {
  const services = createServices();
  const result = writeOutputFile(services, options, async (appendBytes) => {
    await writeTwoChunks(appendBytes);
    throw new Error('Interrupted.');
  });
  await expect(result).rejects.toThrow('Interrupted.');
  expect(services.fileSystem.files.size).toBe(0);
});

test('rejects when the destination overwrites instead of appending', async () => {
  const services = createServices();
  services.fileSystem.appendBytes = services.fileSystem.writeBytes;
  await expect(writeOutputFile(services, SAVED_FILE, writeTwoChunks)).rejects.toThrow(
    'has 1 bytes, expected 3',
  );
});
