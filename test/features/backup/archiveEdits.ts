import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { CENTRAL_HEADER } from '@/features/backup/zip/zipLayout';

/** Packs `archive` again after `editEntries` has changed its entries. */
export function repackArchive(
  archive: Uint8Array,
  editEntries: (entries: Record<string, Uint8Array>) => unknown,
) {
  const entries = unzipSync(archive);
  editEntries(entries);
  return zipSync(entries);
}

export function replaceInEntry(
  archive: Uint8Array,
  name: string,
  pattern: string | RegExp,
  replacement: string,
) {
  return repackArchive(archive, (entries) => {
    entries[name] = strToU8(strFromU8(entries[name]!).replace(pattern, replacement));
  });
}

/** Overwrites a 32-bit field of the entry's header in the central directory. */
export function patchHeader(
  archive: Uint8Array,
  name: string,
  field: keyof typeof CENTRAL_HEADER,
  value: number,
) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(name) - CENTRAL_HEADER.size + CENTRAL_HEADER[field]);
  return bytes;
}

/** Inverts the first content byte of a stored entry. */
export function corruptEntry(archive: Uint8Array, name: string) {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf(name) + name.length]! ^= 0xff;
  return bytes;
}
