import { parse, type ParseError } from 'papaparse';

import { MAX_ROW_LENGTH } from '../limits';

/** The text is parsed in chunks, so that the cells of a large file are never in memory at once. */
const CHUNK_LENGTH = 16 * 1024;
/** After a stray quote the rest of the chunk is parsed again, and the next line can have one too. */
const RECOVERY_CHUNK_LENGTH = 64;
const BYTE_ORDER_MARK = '\uFEFF';
const CELL_CONTENT = /[^\s,;|]/;

interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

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
  let chunkLength = CHUNK_LENGTH;

  while (offset < text.length) {
    // Papa Parse would drop the mark without counting it in its offsets.
    while (text[offset] === BYTE_ORDER_MARK) offset++;
    for (const row of parseNextRows(text, offset, chunkLength, { delimiter, newline })) {
      offset += row.sourceText.length;
      if (row.cells.some(hasContent)) {
        // Tab-separated files, such as GBIF's, contain quotes as ordinary characters.
        const hasStrayQuote = row.hasStrayQuote && delimiter !== '\t';
        yield { cells: row.cells, line, endOffset: offset, hasStrayQuote };
      }
      line += row.sourceText.split(newline).length - 1;
      chunkLength = row.hasStrayQuote ? RECOVERY_CHUNK_LENGTH : CHUNK_LENGTH;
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
  chunkLength: number,
  dialect: Dialect,
): ParsedRow[] {
  function sliceLines(minLength: number): string {
    const newlineIndex = text.indexOf(dialect.newline, offset + minLength);
    return text.slice(offset, newlineIndex === -1 ? text.length : newlineIndex + 1);
  }

  for (let length = chunkLength; length <= MAX_ROW_LENGTH; length *= 2) {
    const chunk = sliceLines(length);
    // Excel can append a million empty rows.
    if (!CELL_CONTENT.test(chunk)) return [{ cells: [], sourceText: chunk, hasStrayQuote: false }];
    const { rows, error } = parseUntilError(chunk, dialect);
    if (rows.length > 0) return rows;
    // Only an unclosed quote can be the result of a chunk that ends inside a cell.
    if (error?.code !== 'MissingQuotes') break;
  }

  const sourceText = sliceLines(0);
  return [{ cells: sourceText.split(dialect.delimiter), sourceText, hasStrayQuote: true }];
}

function parseUntilError(
  chunk: string,
  { delimiter, newline }: Dialect,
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
