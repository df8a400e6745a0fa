import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import { buildTree } from '@test/support/taxonTree';

const { taxa, getId, getTaxonAt } = buildTree([
  'Canidae:family/Vulpes:genus',
  'Canidae/Canis:genus',
  'Favourites/Felidae:family',
]);

describe('TaxonIndex', () => {
  test.each([
    ['cycle', { ...getTaxonAt('Canidae'), parentId: getId('Canidae/Vulpes') }],
    ['rankInversion', { ...getTaxonAt('Favourites'), parentId: getId('Canidae/Vulpes') }],
    ['duplicateName', { ...getTaxonAt('Canidae/Canis'), name: 'VULPES' }],
  ])('reports a %s', (kind, taxon) => {
    expect(createTaxonIndex(taxa).findViolation(taxon)?.kind).toBe(kind);
  });

  test('reports no violation for an unchanged taxon', () => {
    expect(createTaxonIndex(taxa).findViolation(getTaxonAt('Canidae/Vulpes'))).toBeNull();
  });

  test('releases the previous name of a replaced taxon', () => {
    const index = createTaxonIndex(taxa);

    index.putTaxon({ ...getTaxonAt('Canidae/Vulpes'), name: 'Alopex' });

    expect(index.findByName('Vulpes')).toEqual([]);
  });
});
