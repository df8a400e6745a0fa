import type { Translator } from '@/core/i18n/createTranslator';

import { DAY_MS } from './durations';
import { convertToUtcDate, createObservedAt, getDatePart, hasTimeOfDay } from './observedAt';
import { capitalizeText } from '../text/capitalizeText';

type FormatDate = (observedAt: string) => string;

/** Every function omits the time when `observedAt` is a date alone. */
export interface DateFormatter {
  /** `YYYY-MM-DD`. */
  today: string;
  /** "Today, 07:12", "Yesterday", "12 June" or "4 Mar 2025". */
  formatRecent: FormatDate;
  /** "Today", "Yesterday", "12 June" or "4 Mar 2025". */
  formatDay: FormatDate;
  /** `formatDay` inside a sentence: "today". */
  formatDayInline: FormatDate;
  /** "4 Mar 2025". */
  formatDate: FormatDate;
  /** "Today, 07:12" or "2 June 2026, 21:40". */
  formatDateTime: FormatDate;
  /** "14 June, 07:12" or "4 Mar 2025, 07:12". */
  formatShortDateTime: FormatDate;
  /** "June 2026". */
  formatMonth: FormatDate;
  /** January first. */
  monthNames: string[];
  monthInitials: string[];
}

const RELATIVE_DAYS = ['today', 'yesterday'] as const;

export function createDateFormatter({ t, locale }: Translator, today: string): DateFormatter {
  const todayDate = convertToUtcDate(today);

  // Formatting in UTC prints the wall-clock fields unchanged, in any device time zone.
  function createFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return (observedAt) => format.format(convertToUtcDate(observedAt));
  }

  const formatTime = createFormat({ timeStyle: 'short' });
  const formatDayAndMonth = createFormat({ day: 'numeric', month: 'long' });
  const formatDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatLongDate = createFormat({ day: 'numeric', month: 'long', year: 'numeric' });
  const formatMonthAndYear = createFormat({ month: 'long', year: 'numeric' });
  const formatMonthName = createFormat({ month: 'long' });

  function formatShortDate(observedAt: string): string {
    const isThisYear = observedAt.startsWith(String(todayDate.getUTCFullYear()));
    return isThisYear ? formatDayAndMonth(observedAt) : formatDate(observedAt);
  }

  function formatRelativeDay(observedAt: string): string | undefined {
    const ageMs = todayDate.getTime() - convertToUtcDate(getDatePart(observedAt)).getTime();
    const relativeDay = RELATIVE_DAYS[ageMs / DAY_MS];
    return relativeDay && t(`datetime.${relativeDay}`);
  }

  function formatDayInline(observedAt: string): string {
    return formatRelativeDay(observedAt) ?? formatShortDate(observedAt);
  }

  function formatDay(observedAt: string): string {
    return capitalizeText(formatDayInline(observedAt));
  }

  function appendTime(dateText: string, observedAt: string): string {
    return hasTimeOfDay(observedAt) ? `${dateText}, ${formatTime(observedAt)}` : dateText;
  }

  function formatDateTime(observedAt: string): string {
    const dateText = formatRelativeDay(observedAt) ?? formatLongDate(observedAt);
    return appendTime(capitalizeText(dateText), observedAt);
  }

  const monthNames = Array.from({ length: 12 }, (_, index) =>
    formatMonthName(createObservedAt({ year: 2000, month: index + 1, day: 1, time: null })),
  );

  return {
    today,
    formatRecent: (observedAt) =>
      getDatePart(observedAt) === today ? formatDateTime(observedAt) : formatDay(observedAt),
    formatDay,
    formatDayInline,
    formatDate,
    formatDateTime,
    formatShortDateTime: (observedAt) => appendTime(formatShortDate(observedAt), observedAt),
    formatMonth: (observedAt) => capitalizeText(formatMonthAndYear(observedAt)),
    monthNames,
    monthInitials: monthNames.map((name) => name.charAt(0).toUpperCase()),
  };
}
