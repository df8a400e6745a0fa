import { resolveLineage } from '@/core/taxonomy/resolveLineage';
import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import { buildTree, formatPath } from '@test/support/taxonTree';

const VULPES = 'Animalia:kingdom/Chordata:phylum/Canidae:family/Vulpes:genus';
const ARCTIC_FOX = `${VULPES}/Vulpes lagopus:species`;
const ACCENTORS = 'Animalia:kingdom/Aves:class/Prunella:genus';
const SELFHEALS = 'Plantae:kingdom/Lamiaceae:family/Prunella:genus';

function createResolver(branches: string[]) {
  const index = createTaxonIndex(buildTree(branches).taxa);
  return (lineage: string) => {
    const { taxon, createdTaxa } = resolveLineage(index, buildTree([lineage]).taxa, 'Unplaced');
    const createdNames = createdTaxa.map(({ name }) => name);
    return { taxon, createdNames, path: formatPath(index.getPath(taxon.id)) };
  };
}

describe('resolveLineage', () => {
  test('creates only the entries below the deepest match, parents first', () => {
    const resolveBranch = createResolver(['Animalia:kingdom/Canidae:family']);

    expect(resolveBranch(ARCTIC_FOX).createdNames).toEqual(['Vulpes', 'Vulpes lagopus']);
  });

  test('creates nothing for a lineage that it has resolved before', () => {
    const resolveBranch = createResolver([]);
    resolveBranch(ARCTIC_FOX);

    expect(resolveBranch(ARCTIC_FOX).createdNames).toEqual([]);
  });

  test.each(['Animalia:kingdom/Garden', 'Garden'])(
    'reuses a genus that was moved to %s',
    (parent) => {
      const resolveBranch = createResolver([
        'Animalia:kingdom/Canidae:family',
        `${parent}/Vulpes:genus`,
      ]);

      expect(resolveBranch(ARCTIC_FOX).path).toMatch(/Garden\/Vulpes\/Vulpes lagopus$/);
    },
  );

  test('recognizes a renamed kingdom', () => {
    const resolveBranch = createResolver(['Tiere:kingdom/Chordata:phylum']);

    expect(resolveBranch(VULPES).path).toBe('Tiere/Chordata/Canidae/Vulpes');
  });

  test('ignores a taxon with the same name and another rank', () => {
    const resolveBranch = createResolver(['Animalia:kingdom/Vulpes:order']);

    expect(resolveBranch(VULPES).path).toBe('Animalia/Chordata/Canidae/Vulpes');
  });

  test.each([ACCENTORS, 'Aves:class/Prunella:genus'])('ignores the homonym %s', (branch) => {
    const resolveBranch = createResolver([branch]);

    expect(resolveBranch(SELFHEALS).path).toBe('Plantae/Lamiaceae/Prunella');
  });

  test('distinguishes homonyms by any named ancestor', () => {
    const resolveBranch = createResolver([ACCENTORS, SELFHEALS]);

    expect(resolveBranch('Lamiaceae:family/Prunella:genus').path).toBe(
      'Plantae/Lamiaceae/Prunella',
    );
  });

  test('does not guess between homonyms', () => {
    const resolveBranch = createResolver([ACCENTORS, SELFHEALS]);

    expect(resolveBranch('Prunella:genus/Prunella nova:species').path).toBe(
      'Unplaced/Prunella/Prunella nova',
    );
  });

  test('places a binomial without a lineage under its genus', () => {
    const resolveBranch = createResolver([VULPES]);

    expect(resolveBranch('Vulpes:genus/Vulpes zerda:species').createdNames).toEqual([
      'Vulpes zerda',
    ]);
  });

  test('matches a name of unknown rank at any rank', () => {
    expect(createResolver([VULPES])('canidae').path).toBe('Animalia/Chordata/Canidae');
  });

  test('keeps unknown names under one root', () => {
    const resolveBranch = createResolver([VULPES]);
    resolveBranch('Puma:genus');

    expect(resolveBranch('Rosalia:genus')).toMatchObject({
      path: 'Unplaced/Rosalia',
      createdNames: ['Rosalia'],
    });
  });

  test('gives the rank other to an entry that would outrank a reused parent', () => {
    const resolveBranch = createResolver(['Unplaced:species']);

    expect(resolveBranch('Puma:genus').taxon.rank).toBe('other');
  });
});
