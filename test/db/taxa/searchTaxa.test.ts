import type { Database } from '@/db/database';
import { searchTaxa } from '@/db/taxa/searchTaxa';
import { updateTaxon } from '@/db/taxa/treeEdits';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, findTaxonId, insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

async function searchNames(database: Database, query: string) {
  return (await searchTaxa(database, query, 'en')).map(({ name }) => name);
}

describe('searchTaxa', () => {
  it.each([
    ['red fox', 'Vulpes vulpes'],
    ['Rotfuchs', 'Vulpes vulpes'],
    ['renard roux', 'Vulpes vulpes'],
    ['volpe rossa', 'Vulpes vulpes'],
    ['vulpes', 'Vulpes'],
    ['vulpes vulpes', 'Vulpes vulpes'],
    ['mausebussard', 'Buteo buteo'],
    ['maeusebussard', 'Buteo buteo'],
    ['gen ver', 'Gentiana verna'],
  ])('lists for "%s" first %s', async (query, expected) => {
    const [firstName] = await searchNames(await createTestDatabase(), query);

    expect(firstName).toBe(expected);
  });

  it.each(['', '  ', '%', '_'])('finds nothing for "%s"', async (query) => {
    expect(await searchNames(await createTestDatabase(), query)).toEqual([]);
  });

  it('orders a word start before a word end before an inner match', async () => {
    const { database } = await createTreeDatabase(['Afoxa', 'Bfox', 'Foxc']);

    expect(await searchNames(database, 'fox')).toEqual(['Foxc', 'Bfox', 'Afoxa']);
  });

  it('lists a recorded taxon first', async () => {
    const database = await createTestDatabase();
    await insertObservation(database, { taxonName: 'Vulpes vulpes' });

    expect((await searchNames(database, 'r'))[0]).toBe('Vulpes vulpes');
  });

  it('counts the sightings of all observations of a taxon', async () => {
    const { database } = await createTreeDatabase(['Fox']);
    await insertObservation(database, { taxonName: 'Fox', sightings: [{}, {}] });
    await insertObservation(database, { taxonName: 'Fox' });

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([{ sightingCount: 3 }]);
  });

  it('uses the first photo as the cover', async () => {
    const { database } = await createTreeDatabase(['Fox']);
    const cover = buildMedia();
    await insertObservation(database, { taxonName: 'Fox', media: [cover, buildMedia()] });

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([
      { coverThumbUri: cover.thumbUri },
    ]);
  });

  it('returns the path from the root', async () => {
    const { database } = await createTreeDatabase(['A/B/Fox']);

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([
      { pathNames: ['A', 'B', 'Fox'] },
    ]);
  });

  it('finds an edited common name', async () => {
    const database = await createTestDatabase();
    const taxonId = await findTaxonId(database, 'Vulpes vulpes');

    await updateTaxon(database, taxonId, { commonNames: { de: 'Reineke' } });

    expect(await searchNames(database, 'reineke')).toEqual(['Vulpes vulpes']);
  });
});
