import { readRows } from '@/features/import/table/readRows';

test('reads quoted line breaks across chunk boundaries', () => {
  const rows = [...readRows('a,"b\n""c""\nd"\r\n'.repeat(10_000), ',')];
  expect(rows.map(({ cells, line }) => [line, ...cells])).toEqual(
    Array.from({ length: 10_000 }, (_, index) => [index * 3 + 1, 'a', 'b\n"c"\nd']),
  );
});

test('reads a cell that is longer than a chunk', () => {
  const cell = 'line\n'.repeat(20_000);
  expect([...readRows(`"${cell}",b\nc,d`, ',')].map(({ cells }) => cells)).toEqual([
    [cell, 'b'],
    ['c', 'd'],
  ]);
});

test('counts the lines of a long run of empty rows', () => {
  expect([...readRows(`${',,\n'.repeat(20_000)}a,b`, ',')]).toMatchObject([{ line: 20_001 }]);
});

test('confines a stray quote to its own line', () => {
  expect([...readRows('a,"b\nc,d\ne,"f"', ',')]).toMatchObject([
    { line: 1, hasStrayQuote: true },
    { line: 2, cells: ['c', 'd'] },
    { line: 3, cells: ['e', 'f'] },
  ]);
});

test('reads a stray quote in a tab-separated row as text', () => {
  expect([...readRows('"Old" mill\tb', '\t')]).toMatchObject([
    { cells: ['"Old" mill', 'b'], hasStrayQuote: false },
  ]);
});
