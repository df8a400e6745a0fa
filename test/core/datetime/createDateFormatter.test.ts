import { createDateFormatter } from '@/core/datetime/createDateFormatter';
import { createTranslator } from '@/core/i18n/createTranslator';
import type { Language } from '@/types/settings';

function createFormatter(language: Language = 'en', region = 'GB', today = '2026-06-14') {
  return createDateFormatter(
    createTranslator({ language, locale: `${language}-${region}` }),
    today,
  );
}

test.each([
  ['formatRecent', '2026-06-14T07:12:00', 'Today, 07:12'],
  ['formatRecent', '2026-06-14', 'Today'],
  ['formatRecent', '2026-06-13T23:59:00', 'Yesterday'],
  ['formatRecent', '2026-06-12T08:00:00', '12 June'],
  ['formatRecent', '2026-06-15T01:00:00', '15 June'],
  ['formatRecent', '2025-03-04T08:00:00', '4 Mar 2025'],
  ['formatDay', '2026-06-14T07:12:00', 'Today'],
  ['formatDayInline', '2026-06-13T07:12:00', 'yesterday'],
  ['formatDate', '2026-03-01', '1 Mar 2026'],
  ['formatDateTime', '2026-06-02T21:40:00', '2 June 2026, 21:40'],
  ['formatDateTime', '2026-06-02', '2 June 2026'],
  ['formatShortDateTime', '2026-06-14T07:12:00', '14 June, 07:12'],
  ['formatMonth', '2026-06-01', 'June 2026'],
] as const)('%s(%s) is "%s"', (method, observedAt, expected) => {
  expect(createFormatter()[method](observedAt)).toBe(expected);
});

test('31 March 23:30 stays in March on a device east of UTC', () => {
  expect(createFormatter().formatMonth('2026-03-31T23:30:00')).toBe('March 2026');
});

test('shows a time in the device’s daylight saving gap unchanged', () => {
  expect(createFormatter().formatDateTime('2026-03-29T02:30:00')).toBe('29 March 2026, 02:30');
});

test('a day of 23 hours is still yesterday', () => {
  expect(createFormatter('en', 'GB', '2026-03-30').formatDay('2026-03-29')).toBe('Yesterday');
});

test.each([
  ['de', 'CH', /^2\. Juni 2026, 21:40$/],
  ['fr', 'CH', /^2 juin 2026, 21:40$/],
  ['it', 'CH', /^2 giugno 2026, 21:40$/],
  ['en', 'US', /^June 2, 2026, 9:40\sPM$/],
] as const)('follows the language %s with the region %s', (language, region, expected) => {
  expect(createFormatter(language, region).formatDateTime('2026-06-02T21:40:00')).toMatch(expected);
});

test('gives the month initials in the app’s language', () => {
  expect(createFormatter('it', 'CH').monthInitials.join('')).toBe('GFMAMGLASOND');
});
