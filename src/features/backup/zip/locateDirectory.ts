import { ArchiveError } from '../errors';
import { type ByteSource, getUint64, readView } from './byteSource';
import { END_RECORD, LOCAL_HEADER, ZIP64_END_RECORD, ZIP64_LOCATOR } from './zipLayout';

const MAX_COMMENT_BYTES = 0xffff;

export interface DirectoryLocation {
  offset: number;
  byteCount: number;
  entryCount: number;
}

/** Finds the central directory through the records at the end of the file. */
export async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const tailBytes = Math.min(
    source.byteCount,
    ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES,
  );
  const tail = await readView(source, source.byteCount - tailBytes, tailBytes);
  const endOffset = findEndRecord(tail);
  if (endOffset === null) {
    const code = (await hasZipSignature(source)) ? 'truncated' : 'foreign';
    throw new ArchiveError(code, 'The file has no end of central directory record.');
  }

  // The locator decides, not a saturated field: fflate writes exactly 65,535 entries without ZIP64.
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    return readZip64EndRecord(source, getUint64(tail, locatorOffset + ZIP64_LOCATOR.recordOffset));
  }
  return {
    offset: tail.getUint32(endOffset + END_RECORD.directoryOffset, true),
    byteCount: tail.getUint32(endOffset + END_RECORD.directorySize, true),
    entryCount: tail.getUint16(endOffset + END_RECORD.entryCount, true),
  };
}

function findEndRecord(tail: DataView): number | null {
  const lastOffset = tail.byteLength - END_RECORD.size;
  for (let offset = lastOffset; offset >= 0; offset--) {
    const hasSignature = tail.getUint32(offset, true) === END_RECORD.signature;
    const commentLength = tail.getUint16(offset + END_RECORD.commentLength, true);
    if (hasSignature && offset + commentLength === lastOffset) return offset;
  }
  return null;
}

async function hasZipSignature(source: ByteSource): Promise<boolean> {
  if (source.byteCount < LOCAL_HEADER.size) return false;
  const header = await readView(source, 0, LOCAL_HEADER.size);
  return header.getUint32(0, true) === LOCAL_HEADER.signature;
}

async function readZip64EndRecord(source: ByteSource, offset: number): Promise<DirectoryLocation> {
  const record = await readView(source, offset, ZIP64_END_RECORD.size);
  if (record.getUint32(0, true) !== ZIP64_END_RECORD.signature) {
    throw new ArchiveError('corrupt', `No ZIP64 end record at offset ${offset}.`);
  }
  return {
    offset: getUint64(record, ZIP64_END_RECORD.directoryOffset),
    byteCount: getUint64(record, ZIP64_END_RECORD.directorySize),
    entryCount: getUint64(record, ZIP64_END_RECORD.entryCount),
  };
}
