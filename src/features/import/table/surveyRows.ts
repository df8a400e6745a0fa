import type { Steps } from '@/core/progress';

import { MAX_ROW_COUNT } from '../limits';
import { readDataRows, type Table } from './detectTable';
import type { DateOrder } from './fields';
import { createFieldReader, type Layout } from './layout';
import { detectDateOrder } from '../values/dateText';

export const ROWS_PER_STEP = 500;
/** The survey's share of the time that parsing takes. */
export const SURVEY_PROGRESS = 0.25;

export type SurveyError =
  { code: 'tooManyRows' } | { code: 'ambiguousDateOrder'; line: number; value: string };

type SurveyResult = { ok: true; dateOrder: DateOrder } | { ok: false; error: SurveyError };

/** A first pass that keeps no rows: it enforces the row limit and settles the day/month order. */
export function* surveyRows(
  table: Table,
  layout: Layout,
  chosenOrder: DateOrder | undefined,
): Steps<SurveyResult> {
  const examples: Partial<Record<DateOrder | 'ambiguous', { line: number; value: string }>> = {};
  let rowCount = 0;

  for (const { cells, line, endOffset } of readDataRows(table)) {
    rowCount++;
    if (rowCount > MAX_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };
    if (rowCount % ROWS_PER_STEP === 0) yield (SURVEY_PROGRESS * endOffset) / table.text.length;

    const value = createFieldReader(layout, cells)('date');
    const order = detectDateOrder(value);
    if (order) examples[order] ??= { line, value };
  }

  if (chosenOrder) return { ok: true, dateOrder: chosenOrder };
  const { dayFirst, monthFirst, ambiguous } = examples;
  if (monthFirst && !dayFirst) return { ok: true, dateOrder: 'monthFirst' };
  if (dayFirst && !monthFirst) return { ok: true, dateOrder: 'dayFirst' };

  // The dates prove both orders or neither. Without an example, no date depends on the order.
  const example = ambiguous ?? monthFirst;
  return example
    ? { ok: false, error: { code: 'ambiguousDateOrder', ...example } }
    : { ok: true, dateOrder: 'dayFirst' };
}
