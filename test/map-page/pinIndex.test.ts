import { createPinIndex } from '../../map-page/pinIndex';

const RADIUS = 30;
const VIEW_BOUNDS = { south: -1, west: -1, north: 1, east: 1 };

function createEquatorIndex(lons: number[]) {
  return createPinIndex(
    lons.map((lon, id) => ({ id, lat: 0, lon })),
    RADIUS,
  );
}

function convertPixelsToDegrees(pixels: number, zoom: number) {
  return (pixels * 360) / (256 * 2 ** zoom);
}

describe.each([10, 10.5, 19])('at zoom %d', (zoom) => {
  test('clusters pins that are just inside the radius', () => {
    const index = createEquatorIndex([0, convertPixelsToDegrees(RADIUS - 1, zoom)]);
    expect(index.getClusters(VIEW_BOUNDS, zoom)).toMatchObject([{ pinCount: 2 }]);
  });

  test('separates pins that are just outside the radius', () => {
    const index = createEquatorIndex([0, convertPixelsToDegrees(RADIUS + 1, zoom)]);
    expect(index.getClusters(VIEW_BOUNDS, zoom)).toHaveLength(2);
  });
});

test('finds a pin after a pan to the opposite side of the globe', () => {
  const index = createEquatorIndex([179]);
  index.getClusters({ ...VIEW_BOUNDS, west: -55, east: 55 }, 3);
  expect(index.getClusters({ ...VIEW_BOUNDS, west: 125, east: 235 }, 3)).toHaveLength(1);
});
