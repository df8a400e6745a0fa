import { parseTaxonTree } from '@/db/starter/parseTaxonTree';

describe('parseTaxonTree', () => {
  test('reads the rank, the scientific name and four common names', () => {
    expect(parseTaxonTree('genus|Vulpes|Foxes|Füchse|Renards|Volpi')).toEqual([
      {
        rank: 'genus',
        name: 'Vulpes',
        commonNames: { en: 'Foxes', de: 'Füchse', fr: 'Renards', it: 'Volpi' },
        children: [],
      },
    ]);
  });

  test('omits empty common names', () => {
    const [node] = parseTaxonTree('genus|Vulpes||Füchse||');

    expect(node?.commonNames).toStrictEqual({ de: 'Füchse' });
  });

  test('nests lines by indentation', () => {
    const text = `
family|Canidae||||
  genus|Vulpes||||
    species|Vulpes vulpes||||
  genus|Canis||||
family|Felidae||||
`;

    expect(parseTaxonTree(text)).toMatchObject([
      {
        name: 'Canidae',
        children: [
          { name: 'Vulpes', children: [{ name: 'Vulpes vulpes' }] },
          { name: 'Canis', children: [] },
        ],
      },
      { name: 'Felidae', children: [] },
    ]);
  });

  test.each([
    ['a missing field', 'genus|Vulpes|||', 'Expected 6 fields, found 5'],
    ['an extra field', 'genus|Vulpes|||||', 'Expected 6 fields, found 7'],
    ['an unknown rank', 'tribe|Vulpini||||', 'Unknown rank "tribe"'],
    ['an empty scientific name', 'genus||Foxes|||', 'Missing scientific name'],
    ['whitespace around a field', 'genus|Vulpes ||||', 'Whitespace around a field'],
    ['an odd indentation', 'family|Canidae||||\n genus|Vulpes||||', 'Invalid indentation'],
    ['a skipped level', 'family|Canidae||||\n    genus|Vulpes||||', 'Invalid indentation'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => parseTaxonTree(text)).toThrow(expectedMessage);
  });
});
