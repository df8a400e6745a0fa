import { type Backoff, createBackoff } from '@/features/map/tiles/backoff';
import { getRetryDelayMs } from '@/features/map/tiles/tileHeaders';

/** Advances the clock to the end of the wait. */
function measureWaitSeconds(backoff: Backoff) {
  let seconds = 0;
  for (; backoff.isWaiting(); seconds++) jest.advanceTimersByTime(1000);
  return seconds;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T00:00:00Z') }));

test('doubles the delay with each failure, up to 15 minutes', () => {
  const backoff = createBackoff();
  const delays = Array.from({ length: 10 }, () => {
    backoff.recordFailure(0);
    return measureWaitSeconds(backoff);
  });
  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

test('counts the failures of concurrent requests once', () => {
  const backoff = createBackoff();
  for (let index = 0; index < 6; index++) backoff.recordFailure(0);
  expect(measureWaitSeconds(backoff)).toBe(5);
});

test('resets the delay after a success', () => {
  const backoff = createBackoff();
  backoff.recordFailure(0);
  measureWaitSeconds(backoff);
  backoff.recordSuccess();
  backoff.recordFailure(0);
  expect(measureWaitSeconds(backoff)).toBe(5);
});

test.each([
  ['30', 30_000],
  ['Mon, 01 Jun 2026 00:02:00 GMT', 120_000],
  ['soon', 0],
])('reads "Retry-After: %s" as %i ms', (value, expectedDelayMs) => {
  expect(getRetryDelayMs(new Headers({ 'Retry-After': value }))).toBe(expectedDelayMs);
});
