import { getDistanceM } from '@/core/coordinates/distance';

test('a degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 46, lon: 7 }, { lat: 47, lon: 7 })).toBeCloseTo(111_195, 0);
});

test('measures across the antimeridian', () => {
  expect(getDistanceM({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 })).toBeCloseTo(55_597, 0);
});
