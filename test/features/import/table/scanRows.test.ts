import { parseSightingCsv } from '@/features/import/parseSightingCsv';
import { parseLines } from '@test/support/csvSteps';

describe.each([
  ['Date;Latitude;Longitude', '48°24′N;4°30′O', '4°30′O'],
  ['Data;Coordinate', 'N 48,4 O 4,5', 'N 48,4 O 4,5'],
])('the letter O under the header %s', (header, cells, value) => {
  const lines = [header, `2024-05-01;${cells}`];

  test('is reported as ambiguous', () => {
    expect(parseSightingCsv(lines.join('\n'))).toEqual({
      ok: false,
      error: { code: 'ambiguousHemisphere', line: 2, value },
    });
  });

  test.each([
    ['west', -4.5],
    ['east', 4.5],
  ] as const)('is read as %s when that is chosen', (letterOHemisphere, lon) => {
    expect(parseLines(lines, { letterOHemisphere }).records).toMatchObject([{ lat: 48.4, lon }]);
  });
});

test('reads the letter O as east under a German header', () => {
  const { records } = parseLines(['Datum;Breite;Länge', '2024-05-01;46,9° N;7,4° O']);
  expect(records).toMatchObject([{ lon: 7.4 }]);
});

test('reads the letter O as east in front of a Swiss easting', () => {
  const { records } = parseLines(['Date;Position', '2024-05-01;O 2600000 / N 1200000']);
  expect(records).toMatchObject([{ lon: expect.closeTo(7.4386, 4) }]);
});

test.each([
  ['48,4 Nord;4,5 Ouest', 48.4, -4.5],
  ['48,4 nord;4,5 est', 48.4, 4.5],
  ['33,9 sud;70,6 ovest', -33.9, -70.6],
  ['Süd 33,9;Ost 18,4', -33.9, 18.4],
])('needs no notation for %s', (cells, lat, lon) => {
  expect(parseLines(['Date;Lat;Lon', `2024-05-01;${cells}`]).records).toMatchObject([{ lat, lon }]);
});
