import { collapseWhitespace } from '@/core/text/whitespace';

/** Groups: hour, minute, second, A or P, zone. */
const TIME_PATTERN =
  /^(\d{1,2})(?:(?:[:.]| ?(?:h|uhr) ?)(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?|(?= ?(?:[ap]\.?m|h|uhr)))(?: ?(?:([ap])\.? ?m\.?|h|uhr))? ?(z|utc|gmt|[+-]\d{2}(?::?\d{2})?|[a-z]{2,3}t)?$/;
/** "At" in English, German, French and Italian. */
const PREPOSITION = /^(?:at|um|[aà]|(?:alle )?ore|alle) /;
const COMPACT_TIME = /^(\d{2})(\d{2})$/;
const TIME_RANGE = /^(\d{1,2}:\d{2}) ?[-–/] ?\d{1,2}:\d{2}$/;

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export interface TimeOfDay {
  hour: number;
  minute: number;
  second: number;
  utcOffsetMinutes: number | null;
}

/** Reads `16:05`, `4:05 PM`, `16h05`, `16.05 Uhr` and `16:05:30+02:00`. */
export function parseTimeText(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(collapseWhitespace(text.toLowerCase()).replace(PREPOSITION, ''));
  if (!match) return null;
  const hour = convertTo24Hours(Number(match[1]), match[4]);
  const minute = Number(match[2] ?? 0);
  const second = Number(match[3] ?? 0);
  if (hour > 23 || minute > 59 || second > 59) return null;
  return { hour, minute, second, utcOffsetMinutes: parseUtcOffset(match[5]) };
}

/** Also reads `0730`, and reads `10:00-11:00` as the start of a period, not as a UTC offset. */
export function parseTimeCell(text: string): TimeOfDay | null {
  return text === ''
    ? null
    : parseTimeText(TIME_RANGE.exec(text)?.[1] ?? text.replace(COMPACT_TIME, '$1:$2'));
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) return hour;
  return (hour % 12) + (meridiem === 'p' ? 12 : 0);
}

/** An abbreviation such as CST gives null, because several zones share it. */
function parseUtcOffset(zone: string | undefined): number | null {
  if (zone === undefined) return null;
  if (/^(z|utc|gmt|[+-][0:]+)$/.test(zone)) return 0;
  const [, sign, hours, minutes] = /^([+-])(\d{2}):?(\d{2})?$/.exec(zone) ?? [];
  const offsetMinutes = Number(hours) * 60 + Number(minutes ?? 0);
  if (!sign || offsetMinutes > MAX_UTC_OFFSET_MINUTES) return null;
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}
