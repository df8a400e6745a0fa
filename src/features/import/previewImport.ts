import { getTimestamp } from '@/core/datetime/timestamp';
import { type ReportProgress, runSteps } from '@/core/progress';
import type { Database } from '@/db/database';
import { listExistingObservations, listSightingValues } from '@/db/import/importQueries';
import { listTaxa } from '@/db/taxa/taxonQueries';

import { type ParseError, parseTable } from './parseSightingCsv';
import { createImportPlanner, type ImportPlan, type NotebookSnapshot } from './plan/importPlanner';
import type { SkippedRow } from './rows/importRecord';
import type { Table } from './table/detectTable';
import type { ColumnMapping } from './table/fields';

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
  const planner = createImportPlanner(await readNotebookSnapshot(database, table), getTimestamp());
  const result = await runSteps(parseTable(table, mapping, planner.addRecord), reportProgress);
  if (!result.ok) return result;
  return { ok: true, preview: { plan: planner.getPlan(), skippedRows: result.skippedRows } };
}

async function readNotebookSnapshot(database: Database, table: Table): Promise<NotebookSnapshot> {
  const hasSightingIds = table.format?.id === 'dryas';
  return {
    taxa: await listTaxa(database),
    observations: await listExistingObservations(database),
    importKeys: new Set(await listSightingValues(database, 'importKey')),
    sightingIds: new Set(hasSightingIds ? await listSightingValues(database, 'id') : []),
  };
}
