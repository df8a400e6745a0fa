import { isValidDateTime } from '@/core/datetime/observedAt';
import { foldText } from '@/core/text/foldText';
import { collapseWhitespace } from '@/core/text/whitespace';

import type { DateOrder } from '../table/fields';

/** The last group of each date pattern is the text of the time. */
const TIME = '(?:(?:t|,? )(.+))?$';
const YEAR = '(\\d{4}|\\d{2})';
const DAY = '(\\d{1,2})(?:\\.|st|nd|rd|th|er|[°º])?';
const WEEKDAY = '(?:[a-z]+\\.?,? )?';

const YEAR_FIRST = new RegExp(`^(\\d{4})[-/.:](\\d{1,2})[-/.:](\\d{1,2})${TIME}`);
/** `24-05-06` is excluded, because its year can be at either end. */
const YEAR_LAST = new RegExp(
  `^(?!\\d\\d-\\d\\d-\\d\\d(?!\\d))(\\d{1,2})([-/.]) ?(\\d{1,2})\\2 ?${YEAR}${TIME}`,
);
const COMPACT = /^(\d{4})(\d{2})(\d{2})(?:[t_ ]?(\d{2})(\d{2})(\d{2})?)?$/;
const DAY_THEN_MONTH_NAME = new RegExp(`^${WEEKDAY}${DAY}[-/ ]?([a-z]+)[-/., ]+${YEAR}${TIME}`);
const MONTH_NAME_THEN_DAY = new RegExp(`^${WEEKDAY}([a-z]+)\\.? ${DAY}(?:, ?| )(\\d{4})${TIME}`);
/** An ISO 8601 interval within one day. Groups: start, date. */
const SINGLE_DAY_INTERVAL = /^((\d{4}-\d{2}-\d{2})[^/]*)\/(?:\2|\d{2}:)/;

/** The starts of the month names in English, German, French and Italian, without accents. */
const MONTH_PATTERNS = [
  /^(jan|gen)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pv]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
/** Specimen labels write `17.V.2024`. */
const ROMAN_MONTHS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];

export interface WrittenDate {
  year: number;
  month: number;
  day: number;
  timeText: string;
}

/** Returns null for an incomplete date, and for a day that does not exist. */
export function parseDateText(rawText: string, dateOrder: DateOrder): WrittenDate | null {
  const text = normalizeDateText(rawText);

  let match = YEAR_FIRST.exec(SINGLE_DAY_INTERVAL.exec(text)?.[1] ?? text);
  if (match) return createDate(match[1], match[2], match[3], match[4]);

  match = YEAR_LAST.exec(text);
  if (match) {
    const [, first, , second, year, timeText] = match;
    return dateOrder === 'dayFirst'
      ? createDate(year, second, first, timeText)
      : createDate(year, first, second, timeText);
  }

  match = COMPACT.exec(text);
  if (match) {
    const [, year, month, day, hour, minute, second = '00'] = match;
    return createDate(year, month, day, hour && `${hour}:${minute}:${second}`);
  }

  match = DAY_THEN_MONTH_NAME.exec(text);
  if (match) return createDate(match[3], findMonth(match[2]), match[1], match[4]);

  match = MONTH_NAME_THEN_DAY.exec(text);
  return match && createDate(match[3], findMonth(match[1]), match[2], match[4]);
}

/** Returns the order that `rawText` proves, or null when its meaning is the same in both. */
export function detectDateOrder(rawText: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST.exec(normalizeDateText(rawText));
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[3]);
  const isDate =
    Math.min(first, second) >= 1 && Math.min(first, second) <= 12 && Math.max(first, second) <= 31;
  if (!isDate || first === second) return null;
  if (second > 12) return 'monthFirst';
  // Every locale that separates with dots puts the day before the month.
  return first > 12 || match[2] === '.' ? 'dayFirst' : 'ambiguous';
}

function normalizeDateText(text: string): string {
  return collapseWhitespace(foldText(text));
}

/** Returns 0 for an unknown name. */
function findMonth(name = ''): number {
  if (ROMAN_MONTHS.includes(name)) return ROMAN_MONTHS.indexOf(name) + 1;
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function createDate(
  year = '',
  month: string | number = '',
  day = '',
  timeText = '',
): WrittenDate | null {
  const date = {
    year: expandYear(year),
    month: Number(month),
    day: Number(day),
    time: null,
    timeText,
  };
  return isValidDateTime(date) ? date : null;
}

/** A two-digit year is the latest such year that is not in the future. */
function expandYear(text: string): number {
  if (text.length > 2) return Number(text);
  const currentYear = new Date().getFullYear();
  return currentYear - ((currentYear - Number(text)) % 100);
}
