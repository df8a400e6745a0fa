import { getTimestamp } from '@/core/datetime/timestamp';
import { type ReportProgress, runSteps, scaleProgress } from '@/core/progress';
import type { Database } from '@/db/database';
import { findExistingSightingValues, listExistingObservations } from '@/db/import/importQueries';
import { listTaxa } from '@/db/taxa/taxonQueries';

import { type ParseError, parseTable } from './parseSightingCsv';
import { type ImportPlan, type NotebookSnapshot, planImport } from './plan/planImport';
import type { ImportRecord, SkippedRow } from './rows/importRecord';
import type { Table } from './table/detectTable';
import type { ColumnMapping } from './table/fields';

const PARSING_PROGRESS = 0.7;

export interface ImportPreview {
  plan: ImportPlan;
  skippedRows: SkippedRow[];
}

export type PreviewResult = { ok: true; preview: ImportPreview } | { ok: false; error: ParseError };

/** Parses `table` and plans its import. Writes nothing. */
export async function previewImport(
  database: Database,
  table: Table,
  mapping: ColumnMapping,
  reportProgress: ReportProgress,
): Promise<PreviewResult> {
  const result = await runSteps(
    parseTable(table, mapping),
    scaleProgress(reportProgress, 0, PARSING_PROGRESS),
  );
  if (!result.ok) return result;

  const notebook = await readNotebookSnapshot(database, result.records);
  const plan = await runSteps(
    planImport(result.records, notebook, getTimestamp()),
    scaleProgress(reportProgress, PARSING_PROGRESS, 1),
  );
  return { ok: true, preview: { plan, skippedRows: result.skippedRows } };
}

async function readNotebookSnapshot(
  database: Database,
  records: readonly ImportRecord[],
): Promise<NotebookSnapshot> {
  const importKeys = records.map(({ importKey }) => importKey);
  const sightingIds = records.flatMap(({ origin }) => origin?.sightingId ?? []);
  return {
    taxa: await listTaxa(database),
    observations: await listExistingObservations(database),
    importKeys: await findExistingSightingValues(database, 'importKey', importKeys),
    sightingIds: await findExistingSightingValues(database, 'id', sightingIds),
  };
}
