import { listTaxonTotals } from '@/db/search/taxonTotals';
import { createSpeciesSections } from '@/features/search/species/speciesList';
import { insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

/** Records the last taxon of each branch once, on consecutive days from 1 May. */
async function createSections(branches: string[]) {
  const { database, getId } = await createTreeDatabase(branches);
  for (const [index, branch] of branches.entries()) {
    await insertObservation(database, {
      taxonId: getId(branch.replace(/:\w+/g, '')),
      sightings: [{ observedAt: `2026-05-0${index + 1}` }],
    });
  }
  return createSpeciesSections(await listTaxonTotals(database, {}));
}

async function listSectionNames(branches: string[]) {
  return (await createSections(branches)).map(({ group, entries }) => [
    group?.name ?? null,
    entries.map(({ path }) => path.at(-1)?.name),
  ]);
}

test('species follow the order of their ancestors before their own names', async () => {
  const sections = await listSectionNames([
    'Mammalia:class/Canis lupus:species',
    'Aves:class/Strigidae:family/Asio otus:species',
    'Aves:class/Corvidae:family/Pica pica:species',
  ]);

  expect(sections).toEqual([
    ['Aves', ['Pica pica', 'Asio otus']],
    ['Mammalia', ['Canis lupus']],
  ]);
});

test.each([
  ['Animalia:kingdom/Reptilia:class/Squamata:class/Lacerta agilis:species', 'Reptilia'],
  ['Plantae:kingdom/Bryophyta:phylum/Bryum argenteum:species', 'Bryophyta'],
  ['Unplaced/Puma:genus/Puma concolor:species', 'Unplaced'],
])('the heading of %s is %s', async (branch, expectedName) => {
  expect(await createSections([branch])).toMatchObject([{ group: { name: expectedName } }]);
});

test('a subspecies is counted with its species', async () => {
  const sections = await createSections([
    'Aves:class/Corvus corone:species',
    'Aves:class/Corvus corone:species/Corvus corone cornix',
  ]);

  expect(sections).toMatchObject([
    {
      entries: [{ sightingCount: 2, firstObservedAt: '2026-05-01', lastObservedAt: '2026-05-02' }],
    },
  ]);
});

test('taxa above species rank form the last section', async () => {
  const sections = await listSectionNames([
    'Aves:class/Larus:genus',
    'Aves:class/Larus:genus/Larus canus:species',
    'Aves:class/Ducks',
  ]);

  expect(sections).toEqual([
    ['Aves', ['Larus canus']],
    [null, ['Ducks', 'Larus']],
  ]);
});
