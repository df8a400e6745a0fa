import { validate as isUuid } from 'uuid';

import { createRowKey } from './importKey';
import {
  type ImportRecord,
  isRowProblem,
  type RecordOrigin,
  type RowProblem,
} from './importRecord';
import { createIdentificationReader } from './readIdentification';
import { isPositionObscured } from './readPosition';
import { readNote, readSighting, type RowContent } from './readSighting';
import { MAX_ROW_LENGTH } from '../limits';
import type { Notation } from '../table/fields';
import { createFieldReader, type Layout } from '../table/layout';
import { hasContent, type Row } from '../table/readRows';

/** The parser numbers rows that have the same key, so it must see each row once, in file order. */
export function createRowParser(
  layout: Layout,
  notation: Notation,
): (row: Row) => ImportRecord | RowProblem {
  const readIdentification = createIdentificationReader(layout);
  const occurrenceCounts = new Map<string, number>();

  return ({ cells, line, hasStrayQuote }) => {
    if (hasStrayQuote) return { reason: 'strayQuote' };
    // An unquoted delimiter shifts the cells after it: `46,95,7,44` would be read as 46° N, 95° E.
    if (cells.slice(layout.columnNames.length).some(hasContent)) return { reason: 'extraCells' };
    const rowLength = cells.reduce((sum, cell) => sum + cell.length, 0);
    if (rowLength > MAX_ROW_LENGTH) return { reason: 'rowTooLong' };

    const readField = createFieldReader(layout, cells);
    const content = { layout, cells, readField };
    const sighting = readSighting(content, notation);
    if (isRowProblem(sighting)) return sighting;

    const identification = readIdentification(readField);
    const rowKey = createRowKey(layout.format, readField('sourceId'), sighting, identification);
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);

    // Spreading both objects would take a third of the parsing time.
    return Object.assign(sighting, identification, {
      line,
      isObscured: isPositionObscured(readField),
      importKey: occurrenceIndex === 0 ? rowKey : `${occurrenceIndex}:${rowKey}`,
      origin: layout.isDryasExport ? readOrigin(content, occurrenceIndex) : null,
    });
  };
}

function readOrigin(content: RowContent, occurrenceIndex: number): RecordOrigin {
  const sightingId = content.readField('sourceId');
  const observationId = content.readField('observationId');
  return {
    // A row that was copied in a spreadsheet repeats the id of its original.
    sightingId: occurrenceIndex === 0 && isUuid(sightingId) ? sightingId : null,
    observationId: isUuid(observationId) ? observationId : null,
    observationNotes: readNote(content, 'observationNotes'),
  };
}
