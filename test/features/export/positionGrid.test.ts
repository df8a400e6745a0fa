import fc from 'fast-check';

import { getDistanceM } from '@/core/coordinates/distance';
import { GRID_UNCERTAINTY_M, snapToGrid } from '@/features/export/positionGrid';

test('keeps every position within the stated uncertainty of its cell centre', () => {
  const positions = fc.record({
    lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
    lon: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
  });
  fc.assert(
    fc.property(positions, (position) => {
      expect(getDistanceM(position, snapToGrid(position))).toBeLessThan(GRID_UNCERTAINTY_M);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('gives opposite corners of a cell the same centre', () => {
  const center = snapToGrid({ lat: 46.951, lon: 7.439 });
  const corners = [1, -1].map((sign) => ({
    lat: center.lat + sign * 0.022,
    lon: center.lon + sign * 0.032,
  }));
  expect(corners.map(snapToGrid)).toEqual([center, center]);
});
