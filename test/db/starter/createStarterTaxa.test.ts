import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import { LANGUAGES } from '@/types/settings';
import { RANKS, type Taxon } from '@/types/taxon';

const taxa = createStarterTaxa();
const species = taxa.filter((taxon) => taxon.rank === 'species');
const commonNames = taxa.flatMap((taxon) => Object.values(taxon.commonNames));
const taxaById = new Map(taxa.map((taxon) => [taxon.id, taxon]));

function getParent(taxon: Taxon): Taxon | undefined {
  return taxon.parentId === null ? undefined : taxaById.get(taxon.parentId);
}

function getLineage(taxon: Taxon): string[] {
  const parent = getParent(taxon);
  return parent ? [...getLineage(parent), taxon.name] : [taxon.name];
}

function findTaxa(name: string): Taxon[] {
  return taxa.filter((taxon) => taxon.name === name);
}

describe('starter tree content', () => {
  test('has at least 1,500 species', () => {
    expect(species.length).toBeGreaterThanOrEqual(1500);
  });

  test.each([
    [620, 'Plantae'],
    [110, 'Fungi'],
    [250, 'Aves'],
    [300, 'Insecta'],
  ])('has at least %i species in %s', (minimumCount, ancestorName) => {
    const descendants = species.filter((taxon) => getLineage(taxon).includes(ancestorName));

    expect(descendants.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test.each([
    ['Vulpes vulpes', 'Animalia Chordata Mammalia Carnivora Canidae Vulpes'],
    ['Dryas octopetala', 'Plantae Tracheophyta Magnoliopsida Rosales Rosaceae Dryas'],
    ['Amanita muscaria', 'Fungi Basidiomycota Agaricomycetes Agaricales Amanitaceae Amanita'],
  ])('has the full lineage of %s', (name, ancestorNames) => {
    expect(findTaxa(name).map(getLineage)).toEqual([[...ancestorNames.split(' '), name]]);
  });

  test.each(['Squamata', 'Testudines'])('ranks %s as a class, as GBIF does', (name) => {
    expect(findTaxa(name)).toMatchObject([{ rank: 'class' }]);
  });

  test.each(['Prunella', 'Oenanthe'])('has the genus %s among both animals and plants', (name) => {
    expect(findTaxa(name).map((taxon) => getLineage(taxon)[0])).toEqual(['Animalia', 'Plantae']);
  });
});

describe('starter tree common names', () => {
  test.each(LANGUAGES)('cover at least 90%% of species in %s', (language) => {
    const namedSpecies = species.filter((taxon) => taxon.commonNames[language]);

    expect(namedSpecies.length / species.length).toBeGreaterThanOrEqual(0.9);
  });

  test.each(LANGUAGES)('cover every kingdom, phylum and class in %s', (language) => {
    const higherTaxa = taxa.filter((taxon) => ['kingdom', 'phylum', 'class'].includes(taxon.rank));

    expect(higherTaxa.filter((taxon) => !taxon.commonNames[language])).toEqual([]);
  });

  test('use Swiss spelling, without ß', () => {
    expect(commonNames.filter((name) => name.includes('ß'))).toEqual([]);
  });

  test('use the typographic apostrophe', () => {
    expect(commonNames.filter((name) => name.includes("'"))).toEqual([]);
  });

  test('never start with a lower-case letter', () => {
    expect(commonNames.filter((name) => /^\p{Ll}/u.test(name))).toEqual([]);
  });
});

describe('starter tree structure', () => {
  test('has unique ids', () => {
    expect(taxa.filter((taxon) => taxaById.get(taxon.id) !== taxon)).toEqual([]);
  });

  test('has unique names among siblings', () => {
    const siblingKeys = taxa.map((taxon) => `${taxon.parentId}|${taxon.name.toLowerCase()}`);

    expect(new Set(siblingKeys).size).toBe(taxa.length);
  });

  test('has only kingdoms as roots', () => {
    expect(taxa.filter((taxon) => !getParent(taxon) && taxon.rank !== 'kingdom')).toEqual([]);
  });

  test('lists parents before their children', () => {
    const misorderedTaxa = taxa.filter((taxon, index) => {
      const parent = getParent(taxon);
      return parent && taxa.indexOf(parent) > index;
    });

    expect(misorderedTaxa).toEqual([]);
  });

  test('never ranks a child above its parent', () => {
    const invertedTaxa = taxa.filter((taxon) => {
      const parent = getParent(taxon);
      return parent && RANKS.indexOf(taxon.rank) < RANKS.indexOf(parent.rank);
    });

    expect(invertedTaxa).toEqual([]);
  });

  test('has each species under its own genus', () => {
    const mismatchedSpecies = species.filter((taxon) => {
      const parent = getParent(taxon);
      return parent?.rank !== 'genus' || !taxon.name.startsWith(`${parent.name} `);
    });

    expect(mismatchedSpecies).toEqual([]);
  });

  test('has only species as leaves', () => {
    const parentIds = new Set(taxa.map((taxon) => taxon.parentId));

    expect(taxa.filter((taxon) => taxon.rank !== 'species' && !parentIds.has(taxon.id))).toEqual(
      [],
    );
  });
});

describe('a starter taxon', () => {
  test('has the same id on every installation', () => {
    expect(findTaxa('Vulpes vulpes')).toMatchObject([
      { id: 'bd5fbaf6-334f-5af7-af81-7d2ad3253b73' },
    ]);
  });

  test('is marked as an unedited starter', () => {
    expect(findTaxa('Vulpes vulpes')).toMatchObject([
      {
        isStarter: true,
        externalKey: null,
        createdAt: '1970-01-01T00:00:00.000Z',
        updatedAt: '1970-01-01T00:00:00.000Z',
      },
    ]);
  });
});
