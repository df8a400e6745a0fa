import { parseMatchResponse } from '@/features/taxonomy/lookup/parseMatchResponse';
import { ROSALIA_ALPINA } from '@test/fakes/speciesLookupResponses';

function parseResponse(overrides: object, requestedName = 'Rosalia alpina') {
  return parseMatchResponse(JSON.stringify({ ...ROSALIA_ALPINA, ...overrides }), requestedName);
}

function parseLineage(overrides: object) {
  const result = parseResponse(overrides);
  return result?.kind === 'match' ? result.lineage : [];
}

describe('parseMatchResponse', () => {
  test('separates the authorship from the name', () => {
    expect(parseResponse({})).toMatchObject({ authorship: '(Linnaeus, 1758)' });
  });

  test('accepts a confidence of 80', () => {
    expect(parseResponse({ confidence: 80 })?.kind).toBe('match');
  });

  test.each([
    { confidence: 79 },
    { matchType: 'NONE', confidence: 100 },
    { matchType: 'HIGHERRANK' },
    { matchType: 'PARTIAL' },
    { usageKey: undefined },
  ])('reports no match for %p', (overrides) => {
    expect(parseResponse(overrides)?.kind).toBe('noMatch');
  });

  test.each([
    ['rosalia alpina', 'match'],
    ['Rosalia funebris', 'noMatch'],
  ])('without a matchType, classifies the request "%s" as %s', (requestedName, expected) => {
    expect(parseResponse({ matchType: undefined }, requestedName)?.kind).toBe(expected);
  });

  test('skips the ranks that the lineage lacks', () => {
    const ranks = parseLineage({ class: undefined, order: null }).map(({ rank }) => rank);

    expect(ranks).toEqual(['kingdom', 'phylum', 'family', 'genus', 'species']);
  });

  test.each([
    { status: 'HOMOTYPIC_SYNONYM', canonicalName: 'Cerambyx alpinus' },
    { status: 'SYNONYM', speciesKey: undefined, acceptedUsageKey: 1001 },
    { rank: 'SUBSPECIES', canonicalName: 'Rosalia alpina syriaca' },
  ])('ends the lineage at the accepted species for %p', (overrides) => {
    expect(parseLineage({ ...overrides, usageKey: 9 }).at(-1)).toEqual({
      name: 'Rosalia alpina',
      rank: 'species',
      externalKey: '1001',
    });
  });

  test('gives the rank other to a subfamily', () => {
    const subfamily = { rank: 'SUBFAMILY', canonicalName: 'Lamiinae', genus: null, species: null };

    expect(parseLineage(subfamily).at(-1)).toMatchObject({ name: 'Lamiinae', rank: 'other' });
  });

  test.each(['<html>Sign in</html>', '', '{}', 'null'])(
    'returns null for the body "%s"',
    (body) => {
      expect(parseMatchResponse(body, 'Rosalia alpina')).toBeNull();
    },
  );
});
