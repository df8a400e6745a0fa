import type { ReportProgress } from '@/core/progress';
import { MAX_FILE_BYTES } from '@/features/import/limits';
import { readTableFile } from '@/features/import/readTableFile';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { ignoreProgress } from '@test/support/ignoreProgress';

const FILE = { uri: 'content://finds.csv', name: 'finds.csv', byteCount: 20 };
const HEADER = 'Datum;Breite;Länge\n';

let fileSystem: ReturnType<typeof createFakeFileSystem>;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
});

async function readContent(bytes: Uint8Array, reportProgress: ReportProgress = ignoreProgress) {
  await fileSystem.writeBytes(FILE.uri, bytes);
  return readTableFile(fileSystem, FILE, reportProgress);
}

test('refuses an oversized file without copying it', async () => {
  const copyFile = jest.spyOn(fileSystem, 'copyFile');
  const file = { ...FILE, byteCount: MAX_FILE_BYTES + 1 };
  const result = await readTableFile(fileSystem, file, ignoreProgress);
  expect(result).toEqual({ ok: false, errorCode: 'tooLarge' });
  expect(copyFile).not.toHaveBeenCalled();
});

test('refuses an oversized file whose size the picker did not report', async () => {
  const result = await readContent(new Uint8Array(MAX_FILE_BYTES + 1));
  expect(result).toEqual({ ok: false, errorCode: 'tooLarge' });
});

test.each(['latin1', 'utf16le'] as const)('refuses %s text', async (encoding) => {
  const result = await readContent(Buffer.from(HEADER, encoding));
  expect(result).toEqual({ ok: false, errorCode: 'notUtf8' });
});

test('decodes characters that span chunk boundaries', async () => {
  const text = HEADER + '♀'.repeat(300_000);
  expect(await readContent(Buffer.from(text))).toMatchObject({ table: { text } });
});

test('deletes its copy when the read is cancelled', async () => {
  const reportProgress = jest.fn().mockRejectedValue(new Error('Cancelled.'));
  await expect(readContent(Buffer.from(HEADER), reportProgress)).rejects.toThrow('Cancelled.');
  expect(await fileSystem.listFileNames(fileSystem.cacheDirectory)).toEqual([]);
});
