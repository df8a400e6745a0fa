import { type ReportProgress, scaleProgress } from '@/core/progress';
import type { Database } from '@/db/database';
import type { PickedFile } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import type { ParseError } from '../parseSightingCsv';
import { type ImportPreview, previewImport } from '../previewImport';
import { type ReadErrorCode, readTableFile } from '../readTableFile';
import type { Table } from '../table/detectTable';
import type { ColumnMapping } from '../table/fields';
import type { Ambiguity } from '../table/scanRows';
import { type ColumnSamples, sampleColumns, suggestMapping } from '../table/suggestMapping';

const READING_PROGRESS = 0.15;

export interface ImportSource {
  fileName: string;
  table: Table;
  mapping: ColumnMapping;
}

/** The steps after the choice of a file. */
export type ImportStep =
  | { name: 'mapping'; source: ImportSource; samples: ColumnSamples }
  | { name: 'ambiguity'; source: ImportSource; ambiguity: Ambiguity }
  | { name: 'preview'; source: ImportSource; preview: ImportPreview }
  | { name: 'result'; sightingCount: number; unplacedNameCount: number };

export type ImportErrorCode =
  ReadErrorCode | Exclude<ParseError['code'], Ambiguity['code']> | 'noRows';

export type StepResult = { ok: true; step: ImportStep } | { ok: false; errorCode: ImportErrorCode };

/** Returns the preview step for a recognized format, and the mapping step for any other table. */
export async function openFile(
  { database, fileSystem }: { database: Database; fileSystem: FileSystem },
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<StepResult> {
  const result = await readTableFile(
    fileSystem,
    file,
    scaleProgress(reportProgress, 0, READING_PROGRESS),
  );
  if (!result.ok) return result;

  const { table } = result;
  const samples = sampleColumns(table);
  if ([...samples.values()].every((values) => values.length === 0))
    return { ok: false, errorCode: 'noRows' };
  if (table.format) {
    const source = { fileName: file.name, table, mapping: {} };
    return previewSource(database, source, scaleProgress(reportProgress, READING_PROGRESS, 1));
  }

  const source = { fileName: file.name, table, mapping: suggestMapping(samples) };
  return { ok: true, step: { name: 'mapping', source, samples } };
}

export async function previewSource(
  database: Database,
  source: ImportSource,
  reportProgress: ReportProgress,
): Promise<StepResult> {
  const result = await previewImport(database, source.table, source.mapping, reportProgress);
  if (result.ok) return { ok: true, step: { name: 'preview', source, preview: result.preview } };

  const { error } = result;
  return error.code === 'ambiguousDateOrder' || error.code === 'ambiguousHemisphere'
    ? { ok: true, step: { name: 'ambiguity', source, ambiguity: error } }
    : { ok: false, errorCode: error.code };
}
