import {
  getCellIndex,
  getCellOffset,
  getColumnCount,
  getNearestCellIndex,
} from '@/features/observation/editor/mediaStrip/tileLayout';

test.each([
  [359, 3],
  [360, 4],
])('a strip of %i dp has %i columns', (stripWidth, expectedCount) => {
  expect(getColumnCount(stripWidth)).toBe(expectedCount);
});

test('a cell past the last column wraps to the next row', () => {
  expect(getCellOffset(5, 4)).toEqual({ x: 92, y: 92 });
});

test.each([
  ['less than half a cell from the first', { x: 45, y: 0 }, 0],
  ['more than half a cell from the first', { x: 47, y: 0 }, 1],
  ['in the second row', { x: 90, y: 80 }, 5],
  ['above and left of the strip', { x: -200, y: -200 }, 0],
  ['right of the first row', { x: 900, y: 0 }, 3],
  ['past the last tile', { x: 276, y: 400 }, 6],
])('a tile dragged %s (%j) targets index %i', (_description, offset, expectedIndex) => {
  expect(getNearestCellIndex(offset, 4, 7)).toBe(expectedIndex);
});

test.each([
  [{ fromIndex: 0, toIndex: 2 }, [2, 0, 1, 3]],
  [{ fromIndex: 3, toIndex: 1 }, [0, 2, 3, 1]],
])('the move %j shifts the tiles to the cells %j', (move, expectedIndexes) => {
  expect([0, 1, 2, 3].map((index) => getCellIndex(index, move))).toEqual(expectedIndexes);
});
