import { indexRowsById } from './changes';

/** Sightings or media in memory, with a running count per observation. */
export interface ChildRows<Row> {
  getRow: (id: string) => Row | undefined;
  countRows: (observationId: string) => number;
  listRows: () => Row[];
  /** Inserts `row`, or replaces the row with its id. */
  putRow: (row: Row) => void;
}

export function createChildRows<Row extends { id: string; observationId: string }>(
  rows: readonly Row[],
): ChildRows<Row> {
  const rowsById = indexRowsById(rows);
  const countsByObservation = new Map<string, number>();

  function countRows(observationId: string): number {
    return countsByObservation.get(observationId) ?? 0;
  }

  function changeCount({ observationId }: Row, difference: number): void {
    countsByObservation.set(observationId, countRows(observationId) + difference);
  }

  for (const row of rows) changeCount(row, 1);

  return {
    getRow: (id) => rowsById.get(id),
    countRows,
    listRows: () => [...rowsById.values()],
    putRow: (row) => {
      const previousRow = rowsById.get(row.id);
      if (previousRow) changeCount(previousRow, -1);
      changeCount(row, 1);
      rowsById.set(row.id, row);
    },
  };
}
