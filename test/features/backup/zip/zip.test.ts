import { runStepsSync } from '@/core/progress';
import { type ByteSource, readView } from '@/features/backup/zip/byteSource';
import { locateDirectory } from '@/features/backup/zip/locateDirectory';
import { parseDirectory } from '@/features/backup/zip/parseDirectory';
import { readEntry, streamEntry } from '@/features/backup/zip/readEntry';
import { CENTRAL_HEADER } from '@/features/backup/zip/zipLayout';
import { createZipWriter, type ZipWriter } from '@/features/backup/zip/zipWriter';

async function writeZip(addEntries: (zip: ZipWriter) => Promise<void>) {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter(async (bytes) => void chunks.push(bytes));
  await addEntries(zip);
  await zip.endArchive();
  return Buffer.concat(chunks);
}

async function openZip(bytes: Buffer) {
  const source: ByteSource = {
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
  const { offset, byteCount, entryCount } = await locateDirectory(source);
  const entries = runStepsSync(
    parseDirectory(await readView(source, offset, byteCount), entryCount),
  );
  return { source, entries };
}

/** Parses one header whose `saturatedFields` are 0xffffffff, followed by a ZIP64 extra field. */
function parseZip64Header(saturatedFields: (keyof typeof CENTRAL_HEADER)[], values: number[]) {
  const extraLength = values.length > 0 ? 4 + values.length * 8 : 0;
  const header = new DataView(new ArrayBuffer(CENTRAL_HEADER.size + 28));
  header.setUint32(0, CENTRAL_HEADER.signature, true);
  header.setUint16(CENTRAL_HEADER.extraLength, extraLength, true);
  saturatedFields.forEach((field) => header.setUint32(CENTRAL_HEADER[field], 0xffffffff, true));
  header.setUint16(CENTRAL_HEADER.size, 1, true);
  header.setUint16(CENTRAL_HEADER.size + 2, values.length * 8, true);
  values.forEach((value, index) =>
    header.setBigUint64(CENTRAL_HEADER.size + 4 + index * 8, BigInt(value), true),
  );
  return runStepsSync(parseDirectory(header, 1))[0];
}

test.each([65_535, 65_536])('reads the last of %i entries', async (entryCount) => {
  const bytes = await writeZip(async (zip) => {
    for (let number = 1; number <= entryCount; number++) {
      await zip.addStoredEntry(`${number}`, (appendBytes) => appendBytes(Buffer.from(`${number}`)));
    }
  });

  const { source, entries } = await openZip(bytes);

  expect(Buffer.from(await readEntry(source, entries.at(-1)!)).toString()).toBe(`${entryCount}`);
});

test('reads sizes and an offset past 4 GiB', () => {
  const entry = parseZip64Header(
    ['uncompressedSize', 'compressedSize', 'headerOffset'],
    [7e9, 6e9, 5e9],
  );

  expect(entry).toMatchObject({ byteCount: 7e9, compressedByteCount: 6e9, headerOffset: 5e9 });
});

test('reads a ZIP64 field that holds only the offset', () => {
  expect(parseZip64Header(['headerOffset'], [5e9])).toMatchObject({
    byteCount: 0,
    headerOffset: 5e9,
  });
});

test('reads an offset of exactly 0xffffffff without a ZIP64 field', () => {
  expect(parseZip64Header(['headerOffset'], [])).toMatchObject({ headerOffset: 0xffffffff });
});

test('finds the central directory in front of an archive comment', async () => {
  const bytes = await writeZip((zip) => zip.addDeflatedEntry('a', Buffer.from('content')));
  bytes.writeUInt16LE('comment'.length, bytes.length - 2);

  const { entries } = await openZip(Buffer.concat([bytes, Buffer.from('comment')]));

  expect(entries).toMatchObject([{ name: 'a' }]);
});

test('stops at the first chunk that inflates past the declared size', async () => {
  const { source, entries } = await openZip(
    await writeZip((zip) => zip.addDeflatedEntry('a', new Uint8Array(20e6))),
  );
  const onChunk = jest.fn();

  await expect(streamEntry(source, { ...entries[0]!, byteCount: 100 }, onChunk)).rejects.toThrow(
    'exceeds its declared size',
  );
  expect(onChunk).not.toHaveBeenCalled();
});
