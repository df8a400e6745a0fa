/** Milliseconds since the epoch. Jest runs in Europe/Zurich, so the local time is 07:12. */
export const TEST_NOW = Date.parse('2026-06-14T07:12:00+02:00');
