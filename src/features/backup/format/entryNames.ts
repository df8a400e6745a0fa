import type { RecordType } from '@/db/backup/notebookRecords';

export const MANIFEST_NAME = 'manifest.json';

const RECORD_NAME_PATTERN = /^records\/([a-z]+)-\d+\.json$/;
/** One plain file name: no separator, no leading dot and no percent sign, which a URI would decode. */
const MEDIA_NAME_PATTERN = /^media\/\w[\w.-]{0,199}$/;
/** Archive tools add these when a backup is unpacked and packed again. */
const DIRECTORY_NAMES = ['records/', 'media/'];

export function createRecordEntryName(type: RecordType, partNumber: number): string {
  return `records/${type}-${String(partNumber).padStart(5, '0')}.json`;
}

/** Returns null when `name` is not the name of a record entry. */
export function getRecordType(name: string): string | null {
  return RECORD_NAME_PATTERN.exec(name)?.[1] ?? null;
}

/** A media entry's name is also the file's URI relative to the document directory. */
export function isMediaName(name: string): boolean {
  return MEDIA_NAME_PATTERN.test(name);
}

export function isAllowedName(name: string): boolean {
  return (
    isMediaName(name) ||
    getRecordType(name) !== null ||
    name === MANIFEST_NAME ||
    DIRECTORY_NAMES.includes(name)
  );
}
