import { groupByKey } from '@/core/collections/groupByKey';
import { type ReportProgress, runSteps, scaleProgress } from '@/core/progress';
import {
  collectRecords,
  type NotebookRecords,
  type RecordOfType,
  type RecordType,
  sumRecordCounts,
} from '@/db/backup/notebookRecords';

import { ArchiveError } from '../errors';
import { getRecordType, isAllowedName, isMediaName, MANIFEST_NAME } from '../format/entryNames';
import { assertEntriesWithinLimits, assertWithinLimit } from '../format/limits';
import { type Manifest, parseManifest } from '../format/manifest';
import { parseRecords } from '../format/recordSchemas';
import { validateRelations } from '../format/validateRelations';
import { type ByteSource, readView } from '../zip/byteSource';
import { locateDirectory } from '../zip/locateDirectory';
import { parseDirectory } from '../zip/parseDirectory';
import { readEntry } from '../zip/readEntry';
import type { ZipEntry } from '../zip/zipEntry';

export interface BackupArchive {
  source: ByteSource;
  manifest: Manifest;
  records: NotebookRecords;
  /** By name, which is also the file's relative URI. */
  mediaEntries: ReadonlyMap<string, ZipEntry>;
}

/** Reads and validates everything except the media content. Rejects with an `ArchiveError`. */
export async function openArchive(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<BackupArchive> {
  const entries = await listEntries(source, scaleProgress(reportProgress, 0, 0.1));
  // First, because the remaining rules do not apply to a foreign or a newer format.
  const manifest = await readManifest(source, entries);

  const unsafeEntry = entries.find((entry) => !isAllowedName(entry.name));
  if (unsafeEntry) {
    throw new ArchiveError(
      'unsafePath',
      `Entry ${unsafeEntry.name} is outside the media directory.`,
    );
  }
  assertEntriesWithinLimits(entries);

  const mediaEntries = new Map(
    entries.filter((entry) => isMediaName(entry.name)).map((entry) => [entry.name, entry]),
  );
  const records = await readRecords(
    source,
    entries,
    manifest,
    scaleProgress(reportProgress, 0.1, 0.95),
  );
  await runSteps(validateRelations(records), scaleProgress(reportProgress, 0.95, 1));
  return { source, manifest, records, mediaEntries };
}

async function listEntries(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<ZipEntry[]> {
  const { offset, byteCount, entryCount } = await locateDirectory(source);
  assertWithinLimit('entryCount', entryCount);
  assertWithinLimit('directoryBytes', byteCount);
  const directory = await readView(source, offset, byteCount);
  return runSteps(parseDirectory(directory, entryCount), reportProgress);
}

async function readManifest(source: ByteSource, entries: readonly ZipEntry[]): Promise<Manifest> {
  const entry = entries.find(({ name }) => name === MANIFEST_NAME);
  if (!entry) throw new ArchiveError('foreign', `The archive has no ${MANIFEST_NAME}.`);
  assertWithinLimit('jsonEntryBytes', entry.byteCount);
  return parseManifest(await readJson(source, entry));
}

function readRecords(
  source: ByteSource,
  entries: readonly ZipEntry[],
  { recordCounts }: Manifest,
  reportProgress: ReportProgress,
): Promise<NotebookRecords> {
  const entriesByType = groupByKey(entries, (entry) => getRecordType(entry.name));
  let readCount = 0;

  return collectRecords(async <Type extends RecordType>(type: Type) => {
    const parts: RecordOfType[Type][][] = [];
    for (const entry of entriesByType.get(type) ?? []) {
      const part = parseRecords(type, await readJson(source, entry));
      parts.push(part);
      readCount += part.length;
      await reportProgress(Math.min(readCount / sumRecordCounts(recordCounts), 1));
    }
    const records = parts.flat();
    if (records.length !== recordCounts[type]) {
      throw new ArchiveError(
        'corrupt',
        `The archive has ${records.length} ${type}, expected ${recordCounts[type]}.`,
      );
    }
    return records;
  });
}

async function readJson(source: ByteSource, entry: ZipEntry): Promise<unknown> {
  const bytes = await readEntry(source, entry);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ArchiveError('corrupt', `Entry ${entry.name} is not valid JSON (${String(error)}).`);
  }
}
