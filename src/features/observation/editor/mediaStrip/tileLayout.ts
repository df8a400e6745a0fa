import { spacing } from '@/core/theme/tokens';

export const TILE_SIZE = 84;
export const TILE_GAP = spacing.sm;
const CELL_SIZE = TILE_SIZE + TILE_GAP;

/** The top left corner of a tile, relative to the strip. */
export interface TileOffset {
  x: number;
  y: number;
}

export interface TileMove {
  fromIndex: number;
  toIndex: number;
}

export function getColumnCount(stripWidth: number): number {
  return Math.max(1, Math.floor((stripWidth + TILE_GAP) / CELL_SIZE));
}

export function getCellOffset(cellIndex: number, columnCount: number): TileOffset {
  'worklet';
  return {
    x: (cellIndex % columnCount) * CELL_SIZE,
    y: Math.floor(cellIndex / columnCount) * CELL_SIZE,
  };
}

export function getNearestCellIndex(
  { x, y }: TileOffset,
  columnCount: number,
  tileCount: number,
): number {
  'worklet';
  const column = Math.min(Math.max(Math.round(x / CELL_SIZE), 0), columnCount - 1);
  const row = Math.max(Math.round(y / CELL_SIZE), 0);
  return Math.min(row * columnCount + column, tileCount - 1);
}

/** The cell that the tile at `index` occupies after `move`. */
export function getCellIndex(index: number, move: TileMove | null): number {
  if (!move) return index;
  if (index === move.fromIndex) return move.toIndex;
  if (index > move.fromIndex && index <= move.toIndex) return index - 1;
  if (index < move.fromIndex && index >= move.toIndex) return index + 1;
  return index;
}
