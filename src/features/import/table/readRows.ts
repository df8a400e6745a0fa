import { parse, type ParseError } from 'papaparse';

/** The text is parsed in chunks, so that the cells of a large file are never in memory at once. */
const CHUNK_LENGTH = 32 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
const BYTE_ORDER_MARK = '\uFEFF';

type Newline = '\n' | '\r';

export interface Row {
  cells: string[];
  /** The one-based line on which the row starts. */
  line: number;
  endOffset: number;
  hasStrayQuote: boolean;
}

interface ParsedRow {
  cells: string[];
  sourceText: string;
  hasStrayQuote: boolean;
}

/** Yields the rows that have any content. A stray quote affects only its own line. */
export function* readRows(text: string, delimiter: string): Generator<Row, void, void> {
  // Splitting at LF also covers CRLF and a mixture of both, because cells are trimmed.
  const newline = /\r*\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  let offset = 0;
  let line = 1;

  while (offset < text.length) {
    // Papa Parse would drop the mark without counting it in its offsets.
    while (text[offset] === BYTE_ORDER_MARK) offset++;
    for (const row of parseNextRows(text, offset, delimiter, newline)) {
      offset += row.sourceText.length;
      if (row.cells.some(hasContent)) {
        yield { cells: row.cells, line, endOffset: offset, hasStrayQuote: row.hasStrayQuote };
      }
      line += row.sourceText.split(newline).length - 1;
    }
  }
}

export function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

export function takeRows(rows: Iterable<Row>, maxRowCount: number): Row[] {
  const takenRows: Row[] = [];
  for (const row of rows) {
    takenRows.push(row);
    if (takenRows.length === maxRowCount) break;
  }
  return takenRows;
}

/** Returns at least one row. */
function parseNextRows(
  text: string,
  offset: number,
  delimiter: string,
  newline: Newline,
): ParsedRow[] {
  function sliceLines(minLength: number): string {
    const newlineIndex = text.indexOf(newline, offset + minLength);
    return text.slice(offset, newlineIndex === -1 ? text.length : newlineIndex + 1);
  }

  for (let length = CHUNK_LENGTH; length <= MAX_ROW_LENGTH; length *= 2) {
    const { rows, error } = parseUntilError(sliceLines(length), delimiter, newline);
    if (rows.length > 0) return rows;
    // Only an unclosed quote can be the result of a chunk that ends inside a cell.
    if (error?.code !== 'MissingQuotes') break;
  }

  // Tab-separated files, such as GBIF's, contain quotes as ordinary characters.
  const sourceText = sliceLines(0);
  return [{ cells: sourceText.split(delimiter), sourceText, hasStrayQuote: delimiter !== '\t' }];
}

function parseUntilError(
  chunk: string,
  delimiter: string,
  newline: Newline,
): { rows: ParsedRow[]; error: ParseError | undefined } {
  const rows: ParsedRow[] = [];
  let error: ParseError | undefined;
  let rowOffset = 0;
  parse<string[]>(chunk, {
    delimiter,
    newline,
    step: ({ data: cells, errors, meta }, parser) => {
      [error] = errors;
      if (error) {
        parser.abort();
        return;
      }
      rows.push({ cells, sourceText: chunk.slice(rowOffset, meta.cursor), hasStrayQuote: false });
      rowOffset = meta.cursor;
    },
  });
  return { rows, error };
}
