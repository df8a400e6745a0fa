/** A wall-clock reading, which belongs to no time zone. */
export interface DateTimeParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  time: { hour: number; minute: number; second: number } | null;
}

const OBSERVED_AT_PATTERN = /^(\d{4})-(\d{2})-(\d{2})(?:T(\d{2}):(\d{2}):(\d{2}))?$/;
const MIDNIGHT = { hour: 0, minute: 0, second: 0 };

/** Returns null when `text` is malformed or names a day or time that does not exist. */
export function parseObservedAt(text: string): DateTimeParts | null {
  const match = OBSERVED_AT_PATTERN.exec(text);
  if (!match) return null;
  const parts = {
    year: Number(match[1]),
    month: Number(match[2]),
    day: Number(match[3]),
    time: match[4]
      ? { hour: Number(match[4]), minute: Number(match[5]), second: Number(match[6]) }
      : null,
  };
  return isValidDateTime(parts) ? parts : null;
}

export function createObservedAt({ year, month, day, time }: DateTimeParts): string {
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  if (!time) return date;
  return `${date}T${padNumber(time.hour)}:${padNumber(time.minute)}:${padNumber(time.second)}`;
}

/** Requires a four-digit year, because `observedAt` values are sorted as text. */
export function isValidDateTime({ year, month, day, time }: DateTimeParts): boolean {
  const { hour, minute, second } = time ?? MIDNIGHT;
  const monthDayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return (
    isInRange(year, 1000, 9999) &&
    isInRange(month, 1, 12) &&
    isInRange(day, 1, monthDayCount) &&
    isInRange(hour, 0, 23) &&
    isInRange(minute, 0, 59) &&
    isInRange(second, 0, 59)
  );
}

export function hasTimeOfDay(observedAt: string): boolean {
  return observedAt.includes('T');
}

/** Returns `YYYY-MM-DD`. */
export function getDatePart(observedAt: string): string {
  return observedAt.slice(0, 10);
}

/**
 * Returns a Date whose UTC fields are the wall-clock fields of `observedAt`. UTC has no daylight
 * saving gap, so it can represent every reading.
 */
export function convertToUtcDate(observedAt: string): Date {
  const parts = parseObservedAt(observedAt);
  if (!parts) throw new Error(`observedAt "${observedAt}" is not a valid ISO date or date-time.`);
  const { hour, minute, second } = parts.time ?? MIDNIGHT;
  return new Date(Date.UTC(parts.year, parts.month - 1, parts.day, hour, minute, second));
}

export function convertFromUtcDate(date: Date): string {
  return date.toISOString().slice(0, 19);
}

/** Returns the instant at which the device's clock reads `observedAt`. */
export function convertToDeviceDate(observedAt: string): Date {
  const utcDate = convertToUtcDate(observedAt);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    utcDate.getUTCHours(),
    utcDate.getUTCMinutes(),
    utcDate.getUTCSeconds(),
  );
}

function isInRange(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
