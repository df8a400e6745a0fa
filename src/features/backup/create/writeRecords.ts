import { strToU8 } from 'fflate';

import { getTimestamp } from '@/core/datetime/timestamp';
import type { ReportProgress } from '@/core/progress';
import { RECORD_TYPES, type RecordCounts, sumRecordCounts } from '@/db/backup/notebookRecords';
import { countRecords, listMediaFiles, readRecordPages } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import type { MediaFiles } from '@/types/media';

import { createRecordEntryName } from '../format/entryNames';
import { CHUNK_BYTES } from '../zip/zipEntry';
import type { ZipWriter } from '../zip/zipWriter';

interface Snapshot {
  createdAt: string;
  recordCounts: RecordCounts;
  mediaFiles: MediaFiles[];
}

/** One transaction, so that the archive holds the notebook as it was at `createdAt`. */
export function writeRecords(
  database: Database,
  zip: ZipWriter,
  reportProgress: ReportProgress,
): Promise<Snapshot> {
  return database.transaction(async (transaction) => {
    const createdAt = getTimestamp();
    const recordCounts = await countRecords(transaction);
    let writtenCount = 0;

    for (const type of RECORD_TYPES) {
      let partNumber = 0;
      await readRecordPages(transaction, type, async (records) => {
        for (const bytes of encodeRecords(records)) {
          partNumber += 1;
          await zip.addDeflatedEntry(createRecordEntryName(type, partNumber), bytes);
          await reportProgress(writtenCount / sumRecordCounts(recordCounts));
        }
        writtenCount += records.length;
      });
    }
    return { createdAt, recordCounts, mediaFiles: await listMediaFiles(transaction) };
  });
}

/** Returns one JSON array, or several when long notes would make one too large. */
function encodeRecords(records: readonly unknown[]): Uint8Array[] {
  const bytes = strToU8(JSON.stringify(records));
  if (bytes.length <= CHUNK_BYTES || records.length === 1) return [bytes];
  const middleIndex = Math.floor(records.length / 2);
  return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap(encodeRecords);
}
