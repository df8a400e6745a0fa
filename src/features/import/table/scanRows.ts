import { replaceLetterOWithW } from '@/core/coordinates/hemispheres';
import { parseLongitude } from '@/core/coordinates/parseCoordinate';
import { parsePosition } from '@/core/coordinates/parsePosition';
import type { Steps } from '@/core/progress';

import { MAX_ROW_COUNT } from '../limits';
import { readDataRows, type Table } from './detectTable';
import type { DateOrder, Notation } from './fields';
import { createFieldReader, getColumnName, type Layout } from './layout';
import { detectDateOrder } from '../values/dateText';

export const ROWS_PER_STEP = 500;
/** The scan's share of the time that parsing takes. */
export const SCAN_PROGRESS = 0.25;

const GERMAN_LONGITUDE_COLUMN = /l(?:ä|ae)nge|koord|^ost/i;

/** A cell whose meaning depends on a part of the notation that the file does not determine. */
export interface Ambiguity {
  code: 'ambiguousDateOrder' | 'ambiguousHemisphere';
  line: number;
  value: string;
}

export type ScanError = { code: 'tooManyRows' } | Ambiguity;

type ScanResult = { ok: true; notation: Notation } | { ok: false; error: ScanError };

/** The first cell of each kind. */
type Examples = Partial<Record<DateOrder | 'ambiguous' | 'letterO', Omit<Ambiguity, 'code'>>>;

/** A first pass that keeps no rows: it enforces the row limit and determines the notation. */
export function* scanRows(
  table: Table,
  layout: Layout,
  chosenNotation: Partial<Notation>,
): Steps<ScanResult> {
  const isGerman = GERMAN_LONGITUDE_COLUMN.test(getColumnName(layout, 'east'));
  const examples: Examples = {};
  let rowCount = 0;

  for (const { cells, line, endOffset } of readDataRows(table)) {
    rowCount++;
    if (rowCount > MAX_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };
    if (rowCount % ROWS_PER_STEP === 0) yield (SCAN_PROGRESS * endOffset) / table.text.length;

    const readField = createFieldReader(layout, cells);
    const date = readField('date');
    const order = detectDateOrder(date);
    if (order) examples[order] ??= { line, value: date };
    const east = readField('east');
    if (!isGerman && hasLetterO(east)) examples.letterO ??= { line, value: east };
  }

  return resolveNotation(examples, chosenNotation);
}

function resolveNotation(examples: Examples, chosenNotation: Partial<Notation>): ScanResult {
  const { dateOrder = inferDateOrder(examples), letterOHemisphere } = chosenNotation;
  const dateExample = examples.ambiguous ?? examples.monthFirst;
  if (!dateOrder && dateExample) {
    return { ok: false, error: { code: 'ambiguousDateOrder', ...dateExample } };
  }
  if (!letterOHemisphere && examples.letterO) {
    return { ok: false, error: { code: 'ambiguousHemisphere', ...examples.letterO } };
  }
  // Without an example, no cell depends on the default.
  return {
    ok: true,
    notation: {
      dateOrder: dateOrder ?? 'dayFirst',
      letterOHemisphere: letterOHemisphere ?? 'east',
    },
  };
}

/** Returns null when the dates prove both orders or neither. */
function inferDateOrder({ dayFirst, monthFirst }: Examples): DateOrder | null {
  if (dayFirst && !monthFirst) return 'dayFirst';
  return monthFirst && !dayFirst ? 'monthFirst' : null;
}

/** False for a Swiss easting such as `O 2600000`, which cannot be west. */
function hasLetterO(text: string): boolean {
  const westText = replaceLetterOWithW(text);
  return westText !== text && (parseLongitude(westText).ok || parsePosition(westText).ok);
}
