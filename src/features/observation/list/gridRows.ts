import { groupByKey } from '@/core/collections/groupByKey';
import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import type { ObservationSummary } from '@/types/observation';

export type GridRow =
  | { type: 'month'; key: string; firstDay: string }
  | { type: 'tiles'; key: string; observations: ObservationSummary[] };

export function createTileRows(
  observations: readonly ObservationSummary[],
  columnCount: number,
): GridRow[] {
  return splitIntoChunks(observations, columnCount).map((chunk) => ({
    type: 'tiles',
    key: chunk.map(({ id }) => id).join(),
    observations: chunk,
  }));
}

/** Like `createTileRows`, with a heading row before each month of last sightings. */
export function createMonthRows(
  observations: readonly ObservationSummary[],
  columnCount: number,
): GridRow[] {
  const observationsByMonth = groupByKey(observations, ({ lastObservedAt }) =>
    lastObservedAt.slice(0, 'YYYY-MM'.length),
  );
  return [...observationsByMonth].flatMap(([month, monthObservations]): GridRow[] => [
    { type: 'month', key: month, firstDay: `${month}-01` },
    ...createTileRows(monthObservations, columnCount),
  ]);
}
