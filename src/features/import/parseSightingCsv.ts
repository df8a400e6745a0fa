import { runStepsSync, type Steps } from '@/core/progress';

import { MAX_FILE_BYTES } from './limits';
import { createRowParser } from './rows/createRowParser';
import { type ImportRecord, isRowProblem, type SkippedRow } from './rows/importRecord';
import { detectTable, readDataRows, type Table } from './table/detectTable';
import type { ColumnMapping } from './table/fields';
import { resolveLayout } from './table/layout';
import { ROWS_PER_STEP, SCAN_PROGRESS, type ScanError, scanRows } from './table/scanRows';

export type ParseError = { code: 'tooLarge' | 'noHeader' | 'missingColumns' } | ScanError;

interface ParseFailure {
  ok: false;
  error: ParseError;
}

interface ParseSuccess {
  ok: true;
  skippedRows: SkippedRow[];
}

export type ParseResult = (ParseSuccess & { records: ImportRecord[] }) | ParseFailure;

/**
 * Reads CSV or TSV text. Unless `columnMapping` names columns, they are found from the header.
 * Every row with content ends up in either `records` or `skippedRows`.
 */
export function parseSightingCsv(text: string, columnMapping: ColumnMapping = {}): ParseResult {
  if (text.length > MAX_FILE_BYTES) return { ok: false, error: { code: 'tooLarge' } };
  const table = detectTable(text);
  if (!table) return { ok: false, error: { code: 'noHeader' } };

  const records: ImportRecord[] = [];
  const result = runStepsSync(parseTable(table, columnMapping, (record) => records.push(record)));
  return result.ok ? { ...result, records } : result;
}

/** The suspendable part of `parseSightingCsv`, which lets a screen render between its steps. */
export function* parseTable(
  table: Table,
  columnMapping: ColumnMapping,
  onRecord: (record: ImportRecord) => void,
): Steps<ParseSuccess | ParseFailure> {
  const layout = resolveLayout(table, columnMapping);
  if (!layout) return { ok: false, error: { code: 'missingColumns' } };
  const scan = yield* scanRows(table, layout, columnMapping);
  if (!scan.ok) return scan;

  const parseRow = createRowParser(layout, scan.notation);
  const skippedRows: SkippedRow[] = [];
  let rowCount = 0;
  for (const row of readDataRows(table)) {
    const result = parseRow(row);
    if (isRowProblem(result)) {
      skippedRows.push({ line: row.line, ...result });
    } else {
      onRecord(result);
    }
    rowCount++;
    if (rowCount % ROWS_PER_STEP === 0) {
      yield SCAN_PROGRESS + ((1 - SCAN_PROGRESS) * row.endOffset) / table.text.length;
    }
  }
  return { ok: true, skippedRows };
}
