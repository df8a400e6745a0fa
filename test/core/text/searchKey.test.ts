import { findMatchRanges } from '@/core/text/findMatchRanges';
import { createNameKey } from '@/core/text/nameKey';
import { createSearchKey, getSearchTerms } from '@/core/text/searchKey';

function isMatch(query: string, name: string) {
  return getSearchTerms(query).every((term) => createSearchKey([name]).includes(term));
}

describe('search keys', () => {
  test.each([
    ['mausebussard', 'Mäusebussard'],
    ['maeusebussard', 'Mäusebussard'],
    ['MÄUSE', 'Mäusebussard'],
    ['maeuse', 'Ma\u0308usebussard'],
    ['bussard', 'Mäusebussard'],
    ['cettis', 'Cetti’s warbler'],
    ["cetti's", 'Cetti’s warbler'],
    ['gen ver', 'Gentiana verna'],
    ['whitelipped', 'White-lipped snail'],
    ['white lipped', 'White-lipped snail'],
    ['rot-fuchs', 'Rotfuchs'],
    ['weißstorch', 'Weissstorch'],
    ['oeillet', 'Œillet des chartreux'],
  ])('"%s" matches %s', (query, name) => {
    expect(isMatch(query, name)).toBe(true);
  });

  test('a query with an absent term does not match', () => {
    expect(isMatch('gen lut', 'Gentiana verna')).toBe(false);
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['gent', 'Spring gentian', ['gent']],
    ['ver gen', 'Gentiana verna', ['ver', 'Gen']],
    ['maeuse', 'Mäusebussard', ['Mäuse']],
    ['cettis', 'Cetti’s warbler', ['Cetti’s']],
    ['gent tian', 'Gentiana', ['Gent', 'tian']],
    ['owl', 'Red fox', []],
  ])('"%s" in %s marks %j', (query, text, expectedParts) => {
    const parts = findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));

    expect(parts).toEqual(expectedParts);
  });
});

test('name keys ignore case, surrounding space and Unicode composition', () => {
  expect(createNameKey(' A\u0308sche ')).toBe(createNameKey('äsche'));
});
