import { MAX_FILE_BYTES } from '@/features/import/limits';
import { readTableFile } from '@/features/import/readTableFile';
import { createFakeFileSystem } from '@test/fakes/fileSystem';

const FILE = { uri: 'content://finds.csv', name: 'finds.csv', byteCount: 20 };

it('refuses an oversized file without reading it', async () => {
  const fileSystem = { ...createFakeFileSystem(), readBytes: jest.fn() };
  const result = await readTableFile(fileSystem, { ...FILE, byteCount: MAX_FILE_BYTES + 1 });
  expect(result).toEqual({ ok: false, errorCode: 'tooLarge' });
  expect(fileSystem.readBytes).not.toHaveBeenCalled();
});

it.each(['latin1', 'utf16le'] as const)('refuses %s text', async (encoding) => {
  const fileSystem = createFakeFileSystem();
  await fileSystem.writeBytes(FILE.uri, Buffer.from('Datum;Breite;Länge', encoding));
  expect(await readTableFile(fileSystem, FILE)).toEqual({ ok: false, errorCode: 'notUtf8' });
});
