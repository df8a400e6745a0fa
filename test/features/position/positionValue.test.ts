import { applyFix, type PositionValue, setManualPosition } from '@/features/position/positionValue';

const EMPTY_VALUE: PositionValue = { position: null, fixTimestamp: null, searchStartedAt: 0 };
const HOUR_SECONDS = 3600;

function buildFix(elapsedSeconds: number, accuracyM: number | null) {
  return { lat: 46.9, lon: 7.4, accuracyM, timestamp: elapsedSeconds * 1000 };
}

function getFinalAccuracy(...fixes: ReturnType<typeof buildFix>[]) {
  return fixes.reduce(applyFix<PositionValue>, EMPTY_VALUE).position?.accuracyM;
}

test('keeps the most accurate fix', () => {
  expect(getFinalAccuracy(buildFix(1, 80), buildFix(2, 20), buildFix(3, 50))).toBe(20);
});

test('prefers a known accuracy to an unknown one', () => {
  expect(getFinalAccuracy(buildFix(1, null), buildFix(2, 500), buildFix(3, null))).toBe(500);
});

test('stops refining at 10 m', () => {
  expect(getFinalAccuracy(buildFix(1, 10), buildFix(2, 3))).toBe(10);
});

test('stops refining after 15 s', () => {
  expect(getFinalAccuracy(buildFix(1, 300), buildFix(15, 200), buildFix(16, 5))).toBe(200);
});

test('accepts a first fix that arrives after 15 s', () => {
  expect(getFinalAccuracy(buildFix(90, 30))).toBe(30);
});

test('a draft reopened hours later keeps its own fix', () => {
  expect(getFinalAccuracy(buildFix(1, 150), buildFix(3 * HOUR_SECONDS, 4))).toBe(150);
});

test('a draft without a fix takes none hours later', () => {
  expect(applyFix(EMPTY_VALUE, buildFix(3 * HOUR_SECONDS, 4)).position).toBeNull();
});

test.each(['manual', 'exif'] as const)('a fix never overwrites a %s position', (source) => {
  const value = { ...EMPTY_VALUE, position: { lat: 1, lon: 2, accuracyM: null, source } };
  expect(applyFix(value, buildFix(1, 3))).toBe(value);
});

test('a manual position has no accuracy', () => {
  const { position } = setManualPosition(applyFix(EMPTY_VALUE, buildFix(1, 6)), { lat: 1, lon: 2 });
  expect(position).toEqual({ lat: 1, lon: 2, accuracyM: null, source: 'manual' });
});
