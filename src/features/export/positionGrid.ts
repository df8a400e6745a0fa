import type { Position } from '@/types/position';

const CELL_SIZE_M = 5000;
const MERIDIAN_LENGTH_M = 20_004_000;
const EQUATOR_LENGTH_M = 40_075_000;

/** No position is further from its cell's centre: half the diagonal, rounded up. */
export const GRID_UNCERTAINTY_M = 3600;

/**
 * Returns the centre of the 5 km cell that contains `position`. The column width is derived from
 * the row's centre, because a width derived from `position.lat` would encode the exact latitude.
 */
export function snapToGrid(position: Position): Position {
  const rowCount = Math.round(MERIDIAN_LENGTH_M / CELL_SIZE_M);
  const lat = findCellCenter(position.lat, 90, rowCount);
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180);
  const columnCount = Math.ceil(parallelLengthM / CELL_SIZE_M);
  return { lat, lon: findCellCenter(position.lon, 180, columnCount) };
}

/** The axis runs from `-limit` to `limit` degrees. */
function findCellCenter(degrees: number, limit: number, cellCount: number): number {
  const cellSize = (2 * limit) / cellCount;
  const cellIndex = Math.min(Math.floor((degrees + limit) / cellSize), cellCount - 1);
  return Number(((cellIndex + 0.5) * cellSize - limit).toFixed(4));
}
