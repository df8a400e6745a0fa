import { MAX_ROW_COUNT, MAX_ROW_LENGTH } from '@/features/import/limits';
import { parseSightingCsv } from '@/features/import/parseSightingCsv';
import { parseLines } from '@test/support/csvSteps';

const HEADER = 'Species,Date,Latitude,Longitude,Count';
const CLEAN_TEXT = `${HEADER}\nVulpes vulpes,2024-05-01,46.951,7.439,2\nParus major,2024-06-02,-33.9,-70.6,\n`;

describe('file variants', () => {
  function readContent(text: string) {
    const { records, skippedRows } = parseLines([text]);
    return { records: records.map((record) => ({ ...record, line: 0 })), skippedRows };
  }

  test('reads a clean file', () => {
    expect(readContent(CLEAN_TEXT).records).toMatchObject([
      {
        scientificName: 'Vulpes vulpes',
        observedAt: '2024-05-01',
        lat: 46.951,
        lon: 7.439,
        individualCount: 2,
      },
      {
        scientificName: 'Parus major',
        observedAt: '2024-06-02',
        lat: -33.9,
        lon: -70.6,
        individualCount: null,
      },
    ]);
  });

  test.each([
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['title rows', `My finds,,,,\nObserver,Anna,,,\n\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,,\n\n')],
    ['an upper-case header', CLEAN_TEXT.replace(HEADER, HEADER.toUpperCase())],
    ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['exponent notation', CLEAN_TEXT.replace('46.951', '4.6951E+01')],
    ['NA for an empty cell', CLEAN_TEXT.replace(',\n', ',NA\n')],
  ])('gives the same result with %s', (_variant, text) => {
    expect(readContent(text)).toEqual(readContent(CLEAN_TEXT));
  });
});

describe('skipped rows', () => {
  test('skips a row that is longer than MAX_ROW_LENGTH', () => {
    const row = `Parus major,2024-05-01,46.9,7.4,1,${'a'.repeat(MAX_ROW_LENGTH)}`;

    expect(parseLines([`${HEADER},Notes`, row]).skippedRows).toMatchObject([
      { line: 2, reason: 'rowTooLong' },
    ]);
  });

  test.each([
    ['Parus major,,46.9,7.4,', 'missingDate'],
    ['Parus major,45429,46.9,7.4,', 'serialDate'],
    ['Parus major,2024-05-01,46.9,(7.4),', 'invalidPosition'],
    ['Parus major,2999-01-01,46.9,7.4,', 'futureDate'],
    ['Parus major,2024-05-01,,7.4,', 'missingPosition'],
    ['Parus major,2024-05-01,0,0,', 'missingPosition'],
    ['Parus major,2024-05-01,north,7.4,', 'invalidPosition'],
    ['Parus major,2024-05-01,91,7.4,', 'positionOutOfRange'],
    ['Parus major,2024-05-01,46,95,7,44', 'extraCells'],
    ['"Parus major,2024-05-01,46.9,7.4,', 'strayQuote'],
  ])('skips %s as %s', (row, reason) => {
    expect(parseLines([HEADER, row])).toMatchObject({
      records: [],
      skippedRows: [{ line: 2, reason }],
    });
  });

  test('counts title rows, empty rows and line breaks in cells in the line number', () => {
    const lines = ['Title', HEADER, '', '"Parus', 'major",2024-05-01,46.9,7.4,', 'Parus major,,,,'];
    expect(parseLines(lines).skippedRows).toMatchObject([{ line: 6 }]);
  });
});

describe('day/month order', () => {
  function createLines(...dates: string[]) {
    return [HEADER, ...dates.map((date) => `Parus major,${date},46.9,7.4,`)];
  }

  test.each([
    ['no date proves an order', ['03/04/2024', '05/05/2024']],
    ['the dates prove both orders', ['03/04/2024', '13/04/2024', '04/13/2024']],
  ])('reports an ambiguous order when %s', (_condition, dates) => {
    expect(parseSightingCsv(createLines(...dates).join('\n'))).toEqual({
      ok: false,
      error: { code: 'ambiguousDateOrder', line: 2, value: '03/04/2024' },
    });
  });

  test('takes the order from a later row', () => {
    expect(parseLines(createLines('03/04/2024', '04/13/2024')).records[0]?.observedAt).toBe(
      '2024-03-04',
    );
  });

  test('uses the chosen order', () => {
    expect(
      parseLines(createLines('03/04/2024'), { dateOrder: 'dayFirst' }).records[0]?.observedAt,
    ).toBe('2024-04-03');
  });
});

describe('column mapping', () => {
  const BERN = { lat: expect.closeTo(46.9511, 4), lon: expect.closeTo(7.4386, 4) };

  test.each(["2'600'000;1'200'000", '600000;200000'])(
    'converts the Swiss coordinates %s',
    (cells) => {
      const mapping = { date: 'A', east: 'B', north: 'C', coordinateFormat: 'lv95' } as const;
      expect(parseLines(['A;B;C', `2024-05-01;${cells}`], mapping).records).toMatchObject([BERN]);
    },
  );

  test('reads both coordinates from one column', () => {
    expect(parseLines(['Datum;Koordinaten', '2024-05-01;2600000 / 1200000']).records).toMatchObject(
      [BERN],
    );
  });

  test('reads a date from day, month and year columns', () => {
    expect(parseLines(['Jour;Mois;Année;Lat;Lon', '3;4;2024;46.9;7.4']).records).toMatchObject([
      { observedAt: '2024-04-03' },
    ]);
  });
});

test.each(['10-20', '2.5', '0'])('keeps the uncertain count %s in the note', (count) => {
  expect(parseLines([HEADER, `Parus major,2024-05-01,46.9,7.4,${count}`]).records).toMatchObject([
    { individualCount: null, note: `Count: ${count}` },
  ]);
});

test.each([
  ['an empty file', '', 'noHeader'],
  ['a file without a header', 'Parus major,2024-05-01,46.9,7.4', 'noHeader'],
  ['a file without coordinates', 'Species,Date\nParus major,2024-05-01', 'missingColumns'],
])('refuses %s', (_description, text, code) => {
  expect(parseSightingCsv(text)).toEqual({ ok: false, error: { code } });
});

test.each([
  ['46.9', '1.500', 1.5],
  ['46.9', '1,500', 1500],
  ['46,9', '1.500', 1500],
  ['46,9', '1,500', 1.5],
  ['47', '1.500', null],
  ['47', '1’500 m', 1500],
  ['47', '±2 km', 2000],
])('beside the latitude %s, reads the accuracy %s as %s', (lat, text, accuracyM) => {
  const { records } = parseLines(['Date;Lat;Lon;Accuracy', `2024-05-01;${lat};7;${text}`]);
  expect(records).toMatchObject([{ accuracyM }]);
});

test('refuses a file with too many rows', () => {
  const text = `${HEADER}\n${'a\n'.repeat(MAX_ROW_COUNT + 1)}`;
  expect(parseSightingCsv(text)).toEqual({ ok: false, error: { code: 'tooManyRows' } });
});
