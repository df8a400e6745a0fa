import { parseDateCells } from '@test/support/csvSteps';

test.each([
  ['May 1, 2024 at 4:05 PM', ''],
  ['01.05.2024 um 16:05', ''],
  ['1er mai 2024 à 16h05', ''],
  ['1° maggio 2024 alle 16.05.00', ''],
  ['1.V.2024', '16 Uhr 05'],
  ['2024-05-01', '16 h 05'],
  ['2024-05-01', 'ore 16:05'],
  ['2024-05-01', '1605'],
])('reads the date %j with the time %j', (date, time) => {
  expect(parseDateCells(date, time).records).toMatchObject([{ observedAt: '2024-05-01T16:05:00' }]);
});

test('skips a timestamp that a spreadsheet saved as a rounded number', () => {
  expect(parseDateCells('2,02505E+13').skippedRows).toMatchObject([{ reason: 'serialDate' }]);
});

test('skips a time that is one hour in the future', () => {
  const time = new Date(Date.now() + 3_600_000).toISOString();
  expect(parseDateCells(time).skippedRows).toMatchObject([{ reason: 'futureDate' }]);
});
