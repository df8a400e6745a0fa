import { DAY_MS, MINUTE_MS } from '@/core/datetime/durations';
import { convertToUtcDate, createObservedAt } from '@/core/datetime/observedAt';
import { getEpochMs, isFutureTime } from '@/core/datetime/sightingTime';
import type { SightingTime } from '@/types/sighting';

import type { RowProblem } from './importRecord';
import type { DateOrder } from '../table/fields';
import type { ReadField } from '../table/layout';
import { parseDateText, type WrittenDate } from '../values/dateText';
import { isExponential } from '../values/numberText';
import {
  MAX_UTC_OFFSET_MINUTES,
  parseTimeCell,
  parseTimeText,
  type TimeOfDay,
} from '../values/timeText';

const EMBEDDED_TIME = /\d{1,2}:\d{2}(?::\d{2})?(?:\s?[ap]\.?\s?m)?/i;
/** A spreadsheet's day number, which counts from either 1900 or 1904. */
const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;
const UTC_OFFSET_STEP_MINUTES = 15;
const RECENT_INTERVAL_MS = 2 * DAY_MS;

interface TimeOptions {
  dateOrder: DateOrder;
  /** Spreadsheets and databases append 00:00 to a date that has no time. */
  isMidnightDateOnly: boolean;
}

export function readTime(readField: ReadField, options: TimeOptions): SightingTime | RowProblem {
  const value = readField('date') || joinDateColumns(readField);
  if (value === '') return { reason: 'missingDate' };

  const date = parseDateText(value, options.dateOrder);
  const attachedTime = date?.timeText ? parseTimeText(date.timeText) : null;
  if (!date || (date.timeText && !attachedTime)) {
    const isNumber = SERIAL_DATE.test(value) || isExponential(value);
    return { reason: isNumber ? 'serialDate' : 'invalidDate', value };
  }

  const hasAttachedTime =
    attachedTime && !(options.isMidnightDateOnly && isMidnightWithoutOffset(attachedTime));
  const timeOfDay = hasAttachedTime
    ? attachedTime
    : (parseTimeCell(readField('time')) ?? recoverLocalTime(readField, date, options.dateOrder));
  const time = createSightingTime(date, timeOfDay);
  return isRecentOrLater(date) && isFutureTime(time) ? { reason: 'futureDate', value } : time;
}

/** An earlier date is past in every time zone, so most rows skip the slower `isFutureTime`. */
function isRecentOrLater({ year, month, day }: WrittenDate): boolean {
  return Date.UTC(year, month - 1, day) > Date.now() - RECENT_INTERVAL_MS;
}

function joinDateColumns(readField: ReadField): string {
  const [year, month, day] = [readField('year'), readField('month'), readField('day')];
  const parts = /^\d*$/.test(month) ? [year, month, day] : [day, month, year];
  return parts.filter(Boolean).join('-');
}

/**
 * iNaturalist gives the instant in UTC or in the exporting account's zone, and the local time only
 * as free text. The text is trusted when it differs from the instant by a possible UTC offset.
 */
function recoverLocalTime(
  readField: ReadField,
  date: WrittenDate,
  dateOrder: DateOrder,
): TimeOfDay | null {
  const instantText = readField('instant');
  const instantDate = instantText === '' ? null : parseDateText(instantText, dateOrder);
  const instantTime = instantDate && parseTimeText(instantDate.timeText);
  if (!instantTime || instantTime.utcOffsetMinutes === null) return null;

  const localTime = parseTimeText(EMBEDDED_TIME.exec(readField('verbatimTime'))?.[0] ?? '');
  if (localTime) {
    const wallClockMs = convertToUtcDate(createSightingTime(date, localTime).observedAt).getTime();
    const instantMs = getEpochMs(createSightingTime(instantDate, instantTime));
    const utcOffsetMinutes =
      Math.floor(wallClockMs / MINUTE_MS) - Math.floor(instantMs / MINUTE_MS);
    if (isPossibleUtcOffset(utcOffsetMinutes)) return { ...localTime, utcOffsetMinutes };
  }
  const isInstantLocal = instantTime.utcOffsetMinutes !== 0 && instantDate.day === date.day;
  return isInstantLocal ? instantTime : null;
}

function isPossibleUtcOffset(minutes: number): boolean {
  return Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES && minutes % UTC_OFFSET_STEP_MINUTES === 0;
}

function isMidnightWithoutOffset({ hour, minute, second, utcOffsetMinutes }: TimeOfDay): boolean {
  return hour === 0 && minute === 0 && second === 0 && utcOffsetMinutes === null;
}

function createSightingTime(
  { year, month, day }: WrittenDate,
  time: TimeOfDay | null,
): SightingTime {
  return {
    observedAt: createObservedAt({ year, month, day, time }),
    utcOffsetMinutes: time?.utcOffsetMinutes ?? null,
  };
}
