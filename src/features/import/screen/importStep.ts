import type { ReportProgress } from '@/core/progress';
import type { Database } from '@/db/database';
import type { PickedFile } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import type { ParseError } from '../parseSightingCsv';
import { type ImportPreview, previewImport } from '../previewImport';
import { type ReadErrorCode, readTableFile } from '../readTableFile';
import type { Table } from '../table/detectTable';
import type { ColumnMapping } from '../table/fields';
import { type ColumnSamples, sampleColumns, suggestMapping } from '../table/suggestMapping';

export interface ImportSource {
  fileName: string;
  table: Table;
  mapping: ColumnMapping;
}

/** The steps after the choice of a file. */
export type ImportStep =
  | { name: 'mapping'; source: ImportSource; samples: ColumnSamples }
  | { name: 'dateOrder'; source: ImportSource; line: number; value: string }
  | { name: 'preview'; source: ImportSource; preview: ImportPreview }
  | { name: 'result'; sightingCount: number; unplacedNameCount: number };

export type ImportErrorCode =
  ReadErrorCode | Exclude<ParseError['code'], 'ambiguousDateOrder'> | 'noRows';

export type StepResult = { ok: true; step: ImportStep } | { ok: false; errorCode: ImportErrorCode };

/** A recognized format goes straight on to its preview, and any other sheet to the mapping. */
export async function openFile(
  { database, fileSystem }: { database: Database; fileSystem: FileSystem },
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<StepResult> {
  const result = await readTableFile(fileSystem, file);
  if (!result.ok) return result;

  const { table } = result;
  const samples = sampleColumns(table);
  if ([...samples.values()].every((values) => values.length === 0))
    return { ok: false, errorCode: 'noRows' };
  if (table.format)
    return previewSource(database, { fileName: file.name, table, mapping: {} }, reportProgress);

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
  return error.code === 'ambiguousDateOrder'
    ? { ok: true, step: { name: 'dateOrder', source, line: error.line, value: error.value } }
    : { ok: false, errorCode: error.code };
}
