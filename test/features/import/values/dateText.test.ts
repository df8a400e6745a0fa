import { parseDateCells } from '@test/support/csvSteps';

test.each([
  '2024-05-17',
  '2024/5/17',
  '20240517',
  '17.05.2024',
  '17. 5. 24',
  '17/05/2024',
  '5/17/24',
  '05-17-2024',
  '17 May 2024',
  '17-May-24',
  'May 17, 2024',
  'Friday, May 17th, 2024',
  '17. Mai 2024',
  'vendredi 17 mai 2024',
  '17 maggio 2024',
  '2024-05-17 00:00:00',
  '2024-05-17/2024-05-17',
])('reads %s as a date without a time', (date) => {
  expect(parseDateCells(date).records).toMatchObject([{ observedAt: '2024-05-17' }]);
});

test.each(['16:05', '16:05:00', '04:05 PM', '4:05pm', '16h05', '16.05 Uhr', '16:05-17:00'])(
  'reads the time %s',
  (time) => {
    expect(parseDateCells('2024-05-17', time).records).toMatchObject([
      { observedAt: '2024-05-17T16:05:00', utcOffsetMinutes: null },
    ]);
  },
);

test.each([
  ['2024-03-31T23:30:00-05:00', '2024-03-31T23:30:00', -300],
  ['2024-03-31T23:30:15.250Z', '2024-03-31T23:30:15', 0],
  ['20240331233015', '2024-03-31T23:30:15', null],
  ['3/31/2024 12:10 AM', '2024-03-31T00:10:00', null],
])('keeps the wall-clock time of %s', (date, observedAt, utcOffsetMinutes) => {
  expect(parseDateCells(date).records).toMatchObject([{ observedAt, utcOffsetMinutes }]);
});

test.each([
  '2024',
  '2024-05',
  'May 2024',
  '2023-02-29',
  '24-05-06',

  '2024-05-01/2024-05-03',
  '2024-05-17 25:00',
])('skips %s, which is not one certain day', (value) => {
  expect(parseDateCells(value).skippedRows).toEqual([{ line: 2, reason: 'invalidDate', value }]);
});
