import { getTableColumns, gt } from 'drizzle-orm';

import type { ReportProgress } from '@/core/progress';
import type { MediaFiles } from '@/types/media';

import { countRows } from '../countRows';
import type { Database } from '../database';
import { media, observations, sightings, taxa } from '../schema';
import {
  collectRecords,
  type NotebookRecords,
  type RecordCounts,
  type RecordOfType,
  type RecordType,
  sumRecordCounts,
} from './notebookRecords';

const RECORDS_PER_PAGE = 500;

const { nameKey: _nameKey, searchKey: _taxonSearchKey, ...taxonColumns } = getTableColumns(taxa);
const {
  lastObservedAt: _lastObservedAt,
  searchKey: _searchKey,
  ...observationColumns
} = getTableColumns(observations);

const PAGE_QUERIES: {
  [Type in RecordType]: (database: Database, afterId: string) => Promise<RecordOfType[Type][]>;
} = {
  taxa: (database, afterId) =>
    database
      .select(taxonColumns)
      .from(taxa)
      .where(gt(taxa.id, afterId))
      .orderBy(taxa.id)
      .limit(RECORDS_PER_PAGE),
  observations: (database, afterId) =>
    database
      .select(observationColumns)
      .from(observations)
      .where(gt(observations.id, afterId))
      .orderBy(observations.id)
      .limit(RECORDS_PER_PAGE),
  sightings: (database, afterId) =>
    database
      .select()
      .from(sightings)
      .where(gt(sightings.id, afterId))
      .orderBy(sightings.id)
      .limit(RECORDS_PER_PAGE),
  media: (database, afterId) =>
    database
      .select()
      .from(media)
      .where(gt(media.id, afterId))
      .orderBy(media.id)
      .limit(RECORDS_PER_PAGE),
};

/** The pages form a consistent snapshot only within one transaction. */
export async function readRecordPages<Type extends RecordType>(
  transaction: Database,
  type: Type,
  onPage: (records: RecordOfType[Type][]) => Promise<void>,
): Promise<void> {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const records: RecordOfType[Type][] = await PAGE_QUERIES[type](transaction, afterId);
    if (records.length > 0) await onPage(records);
    afterId = records[RECORDS_PER_PAGE - 1]?.id;
  }
}

export function readNotebookRecords(
  database: Database,
  reportProgress: ReportProgress,
): Promise<NotebookRecords> {
  return database.transaction(async (transaction) => {
    const totalCount = sumRecordCounts(await countRecords(transaction));
    let readCount = 0;

    return collectRecords(async <Type extends RecordType>(type: Type) => {
      const records: RecordOfType[Type][] = [];
      await readRecordPages(transaction, type, async (page) => {
        records.push(...page);
        readCount += page.length;
        await reportProgress(readCount / totalCount);
      });
      return records;
    });
  });
}

export async function listMediaFiles(database: Database): Promise<MediaFiles[]> {
  return database.select({ fileUri: media.fileUri, thumbUri: media.thumbUri }).from(media);
}

export async function countRecords(database: Database): Promise<RecordCounts> {
  return {
    taxa: await countRows(database, taxa),
    observations: await countRows(database, observations),
    sightings: await countRows(database, sightings),
    media: await countRows(database, media),
  };
}
