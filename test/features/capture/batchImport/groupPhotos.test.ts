import { groupPhotos } from '@/features/capture/batchImport/groupPhotos';

import { buildPhoto } from './batchFixture';

function groupIndexes(...photos: Parameters<typeof groupPhotos>[0]) {
  return groupPhotos(photos).map((group) => group.map((photo) => photos.indexOf(photo)));
}

test('an empty selection has no groups', () => {
  expect(groupPhotos([])).toEqual([]);
});

test('photos at intervals of up to two minutes form one group', () => {
  expect(groupIndexes(buildPhoto(0), buildPhoto(2), buildPhoto(4))).toEqual([[0, 1, 2]]);
});

test('a longer interval starts a group', () => {
  expect(groupIndexes(buildPhoto(0), buildPhoto(2.1))).toEqual([[0], [1]]);
});

test('a photo more than 50 m from the first of its group starts a group', () => {
  expect(groupIndexes(buildPhoto(0, 0), buildPhoto(1, 49), buildPhoto(2, 51))).toEqual([
    [0, 1],
    [2],
  ]);
});

test('groups are in the order of capture, not of selection', () => {
  expect(groupIndexes(buildPhoto(30), buildPhoto(1), buildPhoto(0))).toEqual([[2, 1], [0]]);
});

test('a photo without a position is grouped by time', () => {
  expect(groupIndexes(buildPhoto(0), buildPhoto(1, null), buildPhoto(9, null))).toEqual([
    [0, 1],
    [2],
  ]);
});

test('a photo without a position does not connect two distant photos', () => {
  expect(groupIndexes(buildPhoto(0, 0), buildPhoto(1, null), buildPhoto(2, 300))).toEqual([
    [0, 1],
    [2],
  ]);
});

test('among dated photos, each item without a date is a group of its own', () => {
  expect(groupIndexes(buildPhoto(0), { exif: null }, { exif: null })).toEqual([[0], [1], [2]]);
});

test('an item without a date follows the group of the item selected before it', () => {
  expect(groupIndexes(buildPhoto(0), { exif: null }, buildPhoto(1), buildPhoto(30))).toEqual([
    [0, 2],
    [1],
    [3],
  ]);
});

test('an item without a date that was selected first comes last', () => {
  expect(groupIndexes({ exif: null }, buildPhoto(0), buildPhoto(30))).toEqual([[1], [2], [0]]);
});

test('a selection without any metadata forms one group', () => {
  expect(groupIndexes({ exif: null }, { exif: null })).toEqual([[0, 1]]);
});

test('a selection without any date is separated by distance', () => {
  expect(groupIndexes(buildPhoto(null, 0), buildPhoto(null, 300))).toEqual([[0], [1]]);
});

test('times with different UTC offsets are compared as instants', () => {
  const beforeChange = {
    exif: { DateTimeOriginal: '2026:03:29 01:59:30', OffsetTimeOriginal: '+01:00' },
  };
  const afterChange = {
    exif: { DateTimeOriginal: '2026:03:29 03:00:30', OffsetTimeOriginal: '+02:00' },
  };

  expect(groupIndexes(beforeChange, afterChange)).toEqual([[0, 1]]);
});

test('no group exceeds 20 items', () => {
  const burst = Array.from({ length: 45 }, () => buildPhoto(0));

  expect(groupPhotos(burst).map((group) => group.length)).toEqual([20, 20, 5]);
});
