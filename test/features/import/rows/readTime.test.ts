import { parseLines } from '@test/support/csvSteps';

function parseTimeCells(cells: string) {
  return parseLines(['Date;Time;Lat;Lon', `${cells};46.9;7.4`]);
}

it.each([
  'May 1, 2024 at 4:05 PM;',
  '01.05.2024 um 16:05;',
  '1er mai 2024 à 16h05;',
  '1° maggio 2024 alle 16.05.00;',
  '1.V.2024;16 Uhr 05',
  '2024-05-01;16 h 05',
  '2024-05-01;ore 16:05',
  '2024-05-01;1605',
])('reads the date and time cells %s', (cells) => {
  expect(parseTimeCells(cells).records).toMatchObject([{ observedAt: '2024-05-01T16:05:00' }]);
});

it('skips a timestamp that a spreadsheet saved as a rounded number', () => {
  expect(parseTimeCells('2,02505E+13;').skippedRows).toMatchObject([{ reason: 'serialDate' }]);
});

it('skips a time that is one hour in the future', () => {
  const time = new Date(Date.now() + 3_600_000).toISOString();
  expect(parseTimeCells(`${time};`).skippedRows).toMatchObject([{ reason: 'futureDate' }]);
});
