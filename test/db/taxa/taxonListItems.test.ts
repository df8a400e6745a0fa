import { listChildTaxa, listRecentTaxa } from '@/db/taxa/taxonListItems';
import { insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

async function createRecordedTree(recordedNames: string[]) {
  const { database } = await createTreeDatabase(['F:species', 'É:species', 'A:species', 'G:genus']);
  for (const [index, taxonName] of recordedNames.entries()) {
    const observedAt = `2026-05-0${index + 1}`;
    await insertObservation(database, { taxonName, sightings: [{ observedAt }] });
  }
  return database;
}

function getNames(taxa: { name: string }[]) {
  return taxa.map(({ name }) => name);
}

describe('listChildTaxa', () => {
  test('lists recorded taxa first, then the others alphabetically', async () => {
    const database = await createRecordedTree(['G']);

    expect(getNames(await listChildTaxa(database, null, 'en'))).toEqual(['G', 'A', 'É', 'F']);
  });
});

describe('listRecentTaxa', () => {
  test('lists each taxon once, by its latest sighting', async () => {
    const database = await createRecordedTree(['A', 'G', 'F', 'A']);

    expect(getNames(await listRecentTaxa(database, { limit: 8 }))).toEqual(['A', 'F', 'G']);
  });

  test('filters by rank', async () => {
    const database = await createRecordedTree(['A', 'G']);

    expect(getNames(await listRecentTaxa(database, { limit: 8, rank: 'species' }))).toEqual(['A']);
  });
});
