import { ArchiveError } from '../errors';
import { getRecordType } from './entryNames';
import { type EntrySize, sumByteCounts } from '../zip/zipEntry';

/** These bound what a restore holds in memory. Media is streamed, so only free space limits it. */
export const LIMITS = {
  entryCount: 400_000,
  directoryBytes: 64_000_000,
  jsonEntryBytes: 16_000_000,
  totalRecordBytes: 400_000_000,
};

export function assertWithinLimit(limit: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[limit]) {
    throw new ArchiveError('tooLarge', `${limit} is ${value}; the maximum is ${LIMITS[limit]}.`);
  }
}

/** A backup checks this too, so that it never produces an archive that a restore refuses. */
export function assertEntriesWithinLimits(entries: readonly EntrySize[]): void {
  const recordEntries = entries.filter((entry) => getRecordType(entry.name) !== null);
  assertWithinLimit('entryCount', entries.length);
  assertWithinLimit('totalRecordBytes', sumByteCounts(recordEntries));
  for (const entry of recordEntries) assertWithinLimit('jsonEntryBytes', entry.byteCount);
}
