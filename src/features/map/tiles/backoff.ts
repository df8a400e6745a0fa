import { MINUTE_MS } from '@/core/datetime/durations';

const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

export interface Backoff {
  isWaiting: () => boolean;
  /** Doubles the delay. A longer `minDelayMs` takes precedence. */
  recordFailure: (minDelayMs: number) => void;
  recordSuccess: () => void;
}

export function createBackoff(): Backoff {
  let failureCount = 0;
  let resumesAt = 0;

  function isWaiting(): boolean {
    return Date.now() < resumesAt;
  }

  // Responses that arrive during a wait belong to the burst that caused it, and do not count.
  return {
    isWaiting,
    recordFailure: (minDelayMs) => {
      if (!isWaiting()) failureCount += 1;
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      resumesAt = Math.max(resumesAt, Date.now() + Math.max(delayMs, minDelayMs));
    },
    recordSuccess: () => {
      if (!isWaiting()) failureCount = 0;
    },
  };
}
