import {
  getFittedSize,
  getOversamplingFactor,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  panTransform,
  scaleTransform,
} from '@/features/observation/viewer/zoomTransform';

const layout = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 300 } };
const center = { x: 200, y: 400 };

test('fits a landscape image to the width of a portrait viewport', () => {
  expect(getFittedSize({ width: 4000, height: 3000 }, layout.viewport)).toEqual(layout.content);
});

test('keeps the focal point fixed while scaling', () => {
  const { scale, x } = scaleTransform(
    IDENTITY_TRANSFORM,
    4,
    { x: center.x + 50, y: center.y },
    layout,
  );

  expect(50 * scale + x).toBe(50);
});

test('limits the scale', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 100, center, layout).scale).toBe(MAX_SCALE);
});

test('centres the image when it is zoomed out fully', () => {
  expect(scaleTransform({ scale: 4, x: 300, y: -100 }, 0.01, { x: 0, y: 0 }, layout)).toEqual(
    IDENTITY_TRANSFORM,
  );
});

test("stops a pan at the image's edge", () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 999, y: 0 }, layout).x).toBe(200);
});

test('does not pan along an axis on which the image fits the viewport', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 0, y: 50 }, layout).y).toBe(0);
});

test('a zoomed photo is decoded at 4096 px on its long edge', () => {
  const pixelRatio = 3;

  const factor = getOversamplingFactor(layout.content, pixelRatio);

  expect(layout.content.width * factor * pixelRatio).toBeCloseTo(4096);
});
