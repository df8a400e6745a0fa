import { getAlbumNode } from '@/db/album/albumQueries';
import type { Database } from '@/db/database';
import { countObservations } from '@/db/observations/observationQueries';
import { listTaxonTotals } from '@/db/search/taxonTotals';
import { createSpeciesSections } from '@/features/search/species/speciesList';
import { insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

async function createCrowNotebook(recordedNames: string[]) {
  const { database } = await createTreeDatabase([
    'Aves:class/Crows/Corvus corone:species/Subspecies/Variety',
    'Aves/Crows/Corvus corax:species',
  ]);
  for (const taxonName of recordedNames) await insertObservation(database, { taxonName });
  return database;
}

async function countGallerySpecies(database: Database) {
  return (await countObservations(database, {})).speciesCount;
}

async function countAlbumSpecies(database: Database) {
  return (await getAlbumNode(database, null, 'en'))?.speciesCount;
}

async function countListedSpecies(database: Database) {
  const sections = createSpeciesSections(await listTaxonTotals(database, {}));
  return sections.filter(({ group }) => group).flatMap(({ entries }) => entries).length;
}

describe.each([
  ['Gallery', countGallerySpecies],
  ['Album', countAlbumSpecies],
  ['species list', countListedSpecies],
])('the species count of the %s', (_screenName, countSpecies) => {
  test.each([
    [2, ['Corvus corone', 'Corvus corone', 'Corvus corax']],
    [1, ['Subspecies']],
    [1, ['Variety']],
    [1, ['Corvus corone', 'Subspecies', 'Variety']],
    [0, ['Aves', 'Crows']],
  ])('is %i for observations of %j', async (expectedCount, recordedNames) => {
    expect(await countSpecies(await createCrowNotebook(recordedNames))).toBe(expectedCount);
  });
});
