import { runStepsSync, type Steps } from '@/core/progress';

import { MAX_FILE_BYTES } from './limits';
import { createRowParser } from './rows/createRowParser';
import { type ImportRecord, isRowProblem, type SkippedRow } from './rows/importRecord';
import { detectTable, readDataRows, type Table } from './table/detectTable';
import type { ColumnMapping } from './table/fields';
import { resolveLayout } from './table/layout';
import { ROWS_PER_STEP, SURVEY_PROGRESS, type SurveyError, surveyRows } from './table/surveyRows';

export type ParseError = { code: 'tooLarge' | 'noHeader' | 'missingColumns' } | SurveyError;

export type ParseResult =
  | { ok: true; records: ImportRecord[]; skippedRows: SkippedRow[] }
  | { ok: false; error: ParseError };

/**
 * Reads CSV or TSV text. Unless `columnMapping` names columns, they are found from the header.
 * Every row with content ends up in either `records` or `skippedRows`.
 */
export function parseSightingCsv(text: string, columnMapping: ColumnMapping = {}): ParseResult {
  if (text.length > MAX_FILE_BYTES) return { ok: false, error: { code: 'tooLarge' } };
  const table = detectTable(text);
  if (!table) return { ok: false, error: { code: 'noHeader' } };
  return runStepsSync(parseTable(table, columnMapping));
}

/** The suspendable part of `parseSightingCsv`, which lets a screen render between its steps. */
export function* parseTable(table: Table, columnMapping: ColumnMapping): Steps<ParseResult> {
  const layout = resolveLayout(table, columnMapping);
  if (!layout) return { ok: false, error: { code: 'missingColumns' } };
  const survey = yield* surveyRows(table, layout, columnMapping.dateOrder);
  if (!survey.ok) return survey;

  const parseRow = createRowParser(layout, survey.dateOrder);
  const records: ImportRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of readDataRows(table)) {
    const result = parseRow(row);
    if (isRowProblem(result)) {
      skippedRows.push({ line: row.line, ...result });
    } else {
      records.push(result);
    }
    if ((records.length + skippedRows.length) % ROWS_PER_STEP === 0) {
      yield SURVEY_PROGRESS + ((1 - SURVEY_PROGRESS) * row.endOffset) / table.text.length;
    }
  }
  return { ok: true, records, skippedRows };
}
