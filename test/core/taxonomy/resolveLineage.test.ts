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
  it('creates only the entries below the deepest match, parents first', () => {
    const resolve = createResolver(['Animalia:kingdom/Canidae:family']);

    expect(resolve(ARCTIC_FOX).createdNames).toEqual(['Vulpes', 'Vulpes lagopus']);
  });

  it('creates nothing for a lineage that it has resolved before', () => {
    const resolve = createResolver([]);
    resolve(ARCTIC_FOX);

    expect(resolve(ARCTIC_FOX).createdNames).toEqual([]);
  });

  it.each(['Animalia:kingdom/Garden', 'Garden'])(
    'reuses a genus that was moved to %s',
    (parent) => {
      const resolve = createResolver(['Animalia:kingdom/Canidae:family', `${parent}/Vulpes:genus`]);

      expect(resolve(ARCTIC_FOX).path).toMatch(/Garden\/Vulpes\/Vulpes lagopus$/);
    },
  );

  it('recognizes a renamed kingdom', () => {
    const resolve = createResolver(['Tiere:kingdom/Chordata:phylum']);

    expect(resolve(VULPES).path).toBe('Tiere/Chordata/Canidae/Vulpes');
  });

  it('ignores a taxon with the same name and another rank', () => {
    const resolve = createResolver(['Animalia:kingdom/Vulpes:order']);

    expect(resolve(VULPES).path).toBe('Animalia/Chordata/Canidae/Vulpes');
  });

  it.each([ACCENTORS, 'Aves:class/Prunella:genus'])('ignores the homonym %s', (branch) => {
    const resolve = createResolver([branch]);

    expect(resolve(SELFHEALS).path).toBe('Plantae/Lamiaceae/Prunella');
  });

  it('distinguishes homonyms by any named ancestor', () => {
    const resolve = createResolver([ACCENTORS, SELFHEALS]);

    expect(resolve('Lamiaceae:family/Prunella:genus').path).toBe('Plantae/Lamiaceae/Prunella');
  });

  it('does not guess between homonyms', () => {
    const resolve = createResolver([ACCENTORS, SELFHEALS]);

    expect(resolve('Prunella:genus/Prunella nova:species').path).toBe(
      'Unplaced/Prunella/Prunella nova',
    );
  });

  it('places a binomial without a lineage under its genus', () => {
    const resolve = createResolver([VULPES]);

    expect(resolve('Vulpes:genus/Vulpes zerda:species').createdNames).toEqual(['Vulpes zerda']);
  });

  it('matches a name of unknown rank at any rank', () => {
    expect(createResolver([VULPES])('canidae').path).toBe('Animalia/Chordata/Canidae');
  });

  it('keeps unknown names under one root', () => {
    const resolve = createResolver([VULPES]);
    resolve('Puma:genus');

    expect(resolve('Rosalia:genus')).toMatchObject({
      path: 'Unplaced/Rosalia',
      createdNames: ['Rosalia'],
    });
  });

  it('gives the rank other to an entry that would outrank a reused parent', () => {
    const resolve = createResolver(['Unplaced:species']);

    expect(resolve('Puma:genus').taxon.rank).toBe('other');
  });
});
