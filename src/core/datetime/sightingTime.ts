import type { SightingTime } from '@/types/sighting';

import { HOUR_MS, MINUTE_MS } from './durations';
import { convertToDeviceDate, convertToUtcDate, createObservedAt, getDatePart } from './observedAt';

/** The span from UTC−12 to UTC+14. */
const UNKNOWN_OFFSET_TOLERANCE_MS = 26 * HOUR_MS;

/** Returns what the device's clock reads at `date`. */
export function getSightingTime(date = new Date()): SightingTime {
  const observedAt = createObservedAt({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    time: { hour: date.getHours(), minute: date.getMinutes(), second: date.getSeconds() },
  });
  return { observedAt, utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

/** Returns `YYYY-MM-DD`. */
export function getToday(): string {
  return getDatePart(getSightingTime().observedAt);
}

/** Assumes the device's time zone when `utcOffsetMinutes` is null. */
export function getEpochMs({ observedAt, utcOffsetMinutes }: SightingTime): number {
  return utcOffsetMinutes === null
    ? convertToDeviceDate(observedAt).getTime()
    : convertToUtcDate(observedAt).getTime() - utcOffsetMinutes * MINUTE_MS;
}

export function isFutureTime(time: SightingTime, nowMs = Date.now()): boolean {
  const toleranceMs = time.utcOffsetMinutes === null ? UNKNOWN_OFFSET_TOLERANCE_MS : 0;
  return getEpochMs(time) > nowMs + toleranceMs;
}

/**
 * A time in the device's zone takes that zone's offset on the new date. The rules of any other
 * zone are unknown, so its offset is kept.
 */
export function changeObservedAt(time: SightingTime, observedAt: string): SightingTime {
  const isDeviceZone =
    time.utcOffsetMinutes === getUtcOffsetMinutes(convertToDeviceDate(time.observedAt));
  const utcOffsetMinutes = isDeviceZone
    ? getUtcOffsetMinutes(convertToDeviceDate(observedAt))
    : time.utcOffsetMinutes;
  return { observedAt, utcOffsetMinutes };
}

function getUtcOffsetMinutes(date: Date): number {
  // Unary minus would give -0 in UTC.
  return 0 - Math.round(date.getTimezoneOffset());
}
