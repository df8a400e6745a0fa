import { findColumnHints } from './columnHints';
import { createColumnKey, createColumnNames } from './columnNames';
import { type Format, FORMATS } from './formats';
import { hasContent, readRows, type Row, takeRows } from './readRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_TEXT_LENGTH = 64 * 1024;
const SEARCHED_ROW_COUNT = 30;
const DATE_OR_COORDINATE = /\d[-./]\d{1,2}[-./]\d|\d[.,]\d{3}|\d{6}/;

export interface Table {
  text: string;
  delimiter: string;
  headerLine: number;
  columnNames: string[];
  /** Null for a sheet in the user's own layout. */
  format: Format | null;
}

/** Finds the delimiter and the header row, which can follow title rows. */
export function detectTable(text: string): Table | null {
  const searchedText = text.slice(0, SEARCHED_TEXT_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    takeRows(readRows(searchedText, delimiter), SEARCHED_ROW_COUNT)
      .filter(isPossibleHeader)
      .map(({ cells, line }): Table => {
        const columnNames = createColumnNames(cells);
        return { text, delimiter, headerLine: line, columnNames, format: findFormat(columnNames) };
      }),
  );
  return candidates.find(({ format }) => format) ?? selectBestTable(candidates);
}

export function* readDataRows({ text, delimiter, headerLine }: Table): Generator<Row, void, void> {
  for (const row of readRows(text, delimiter)) {
    if (row.line > headerLine) yield row;
  }
}

function isPossibleHeader({ cells, hasStrayQuote }: Row): boolean {
  const hasData = cells.some((cell) => DATE_OR_COORDINATE.test(cell));
  return !hasStrayQuote && !hasData && cells.filter(hasContent).length >= 2;
}

function findFormat(columnNames: readonly string[]): Format | null {
  const keys = new Set(columnNames.map(createColumnKey));

  function hasColumn(name: string): boolean {
    return keys.has(createColumnKey(name));
  }

  const format = FORMATS.find(
    ({ signature, columns: { date, north, east } }) =>
      signature.every(hasColumn) && [date, north, east].every((names) => names?.some(hasColumn)),
  );
  return format ?? null;
}

/** Prefers the most familiar column names, then the most columns, then the first row. */
function selectBestTable(candidates: readonly Table[]): Table | null {
  const [best] = candidates
    .map((table) => ({
      table,
      hintCount: Object.values(findColumnHints(table.columnNames)).filter(Boolean).length,
      columnCount: table.columnNames.length,
    }))
    .sort(
      (left, right) => right.hintCount - left.hintCount || right.columnCount - left.columnCount,
    );
  return best?.table ?? null;
}
