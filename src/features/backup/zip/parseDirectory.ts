import { strFromU8 } from 'fflate';

import type { Steps } from '@/core/progress';

import { ArchiveError } from '../errors';
import { getUint64 } from './byteSource';
import type { ZipEntry } from './zipEntry';
import { CENTRAL_HEADER } from './zipLayout';

const ENTRIES_PER_STEP = 1000;
const EXTRA_HEADER_BYTES = 4;
const ZIP64_EXTRA_ID = 1;
const SATURATED_UINT32 = 0xffffffff;
/** In the order of the ZIP64 extra field, which holds only the saturated ones. */
const ZIP64_FIELDS = ['byteCount', 'compressedByteCount', 'headerOffset'] as const;

export function* parseDirectory(directory: DataView, entryCount: number): Steps<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const { entry, nextOffset } = parseHeader(directory, offset);
    entries.push(entry);
    offset = nextOffset;
    if (entries.length % ENTRIES_PER_STEP === 0) yield entries.length / entryCount;
  }
  return entries;
}

function parseHeader(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const header = sliceView(directory, offset, CENTRAL_HEADER.size);
  if (header.getUint32(0, true) !== CENTRAL_HEADER.signature) {
    throw new ArchiveError('corrupt', `No header at offset ${offset} of the central directory.`);
  }
  const nameOffset = offset + CENTRAL_HEADER.size;
  const name = sliceView(directory, nameOffset, header.getUint16(CENTRAL_HEADER.nameLength, true));
  const extraOffset = nameOffset + name.byteLength;
  const extra = sliceView(
    directory,
    extraOffset,
    header.getUint16(CENTRAL_HEADER.extraLength, true),
  );
  const commentLength = header.getUint16(CENTRAL_HEADER.commentLength, true);

  const entry = {
    name: strFromU8(new Uint8Array(name.buffer, name.byteOffset, name.byteLength)),
    byteCount: header.getUint32(CENTRAL_HEADER.uncompressedSize, true),
    compressedByteCount: header.getUint32(CENTRAL_HEADER.compressedSize, true),
    compressionMethod: header.getUint16(CENTRAL_HEADER.compressionMethod, true),
    crc32: header.getUint32(CENTRAL_HEADER.crc32, true),
    headerOffset: header.getUint32(CENTRAL_HEADER.headerOffset, true),
  };
  return {
    entry: { ...entry, ...parseZip64Fields(entry, extra) },
    nextOffset: extraOffset + extra.byteLength + commentLength,
  };
}

function parseZip64Fields(entry: ZipEntry, extra: DataView): Partial<ZipEntry> {
  const values = findExtraField(extra, ZIP64_EXTRA_ID);
  // fflate writes a value of exactly 0xffffffff without an extra field.
  if (!values) return {};
  const saturatedFields = ZIP64_FIELDS.filter((field) => entry[field] === SATURATED_UINT32);
  return Object.fromEntries(
    saturatedFields.map((field, index) => [field, getUint64(sliceView(values, index * 8, 8), 0)]),
  );
}

function findExtraField(extra: DataView, fieldId: number): DataView | null {
  let offset = 0;
  while (offset + EXTRA_HEADER_BYTES <= extra.byteLength) {
    const data = sliceView(extra, offset + EXTRA_HEADER_BYTES, extra.getUint16(offset + 2, true));
    if (extra.getUint16(offset, true) === fieldId) return data;
    offset += EXTRA_HEADER_BYTES + data.byteLength;
  }
  return null;
}

function sliceView(view: DataView, offset: number, byteCount: number): DataView {
  if (offset + byteCount > view.byteLength) {
    throw new ArchiveError(
      'corrupt',
      `offset ${offset} + byteCount ${byteCount} exceeds byteLength ${view.byteLength}.`,
    );
  }
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}
