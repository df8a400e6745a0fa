import type { Database } from '@/db/database';
import { MAX_RESULT_COUNT, searchTaxa } from '@/db/taxa/searchTaxa';
import { updateTaxon } from '@/db/taxa/treeEdits';
import { createTestDatabase } from '@test/support/createTestDatabase';
import {
  buildMedia,
  createNotebook,
  findTaxonId,
  insertObservation,
} from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

async function searchNames(database: Database, query: string) {
  return (await searchTaxa(database, query, 'en')).map(({ name }) => name);
}

describe('searchTaxa', () => {
  test.each([
    ['red fox', 'Vulpes vulpes'],
    ['Rotfuchs', 'Vulpes vulpes'],
    ['renard roux', 'Vulpes vulpes'],
    ['volpe rossa', 'Vulpes vulpes'],
    ['vulpes', 'Vulpes'],
    ['vulpes vulpes', 'Vulpes vulpes'],
    ['mausebussard', 'Buteo buteo'],
    ['maeusebussard', 'Buteo buteo'],
    ['gen ver', 'Gentiana verna'],
    ['Vulpes vulpes (Linnaeus, 1758)', 'Vulpes vulpes'],
    ['Carex sp.', 'Carex'],
  ])('lists for "%s" first %s', async (query, expected) => {
    const [firstName] = await searchNames(await createTestDatabase(), query);

    expect(firstName).toBe(expected);
  });

  test.each([
    ['tanne', 'de', 'Abies alba'],
    ['buche', 'de', 'Fagus sylvatica'],
    ['vogel', 'de', 'Aves'],
    ['am', 'de', 'Turdus merula'],
    ['pie', 'fr', 'Pica pica'],
  ] as const)('ranks "%s" by the names in %s', async (query, language, expected) => {
    const [firstResult] = await searchTaxa(await createTestDatabase(), query, language);

    expect(firstResult?.name).toBe(expected);
  });

  test.each(['', '  ', '%', '_', '*', '?', '[ab]'])('finds nothing for "%s"', async (query) => {
    expect(await searchNames(await createTestDatabase(), query)).toEqual([]);
  });

  test('orders a word start before a word end before an inner match', async () => {
    const { database } = await createTreeDatabase(['Afoxa', 'Bfox', 'Foxc']);

    expect(await searchNames(database, 'fox')).toEqual(['Foxc', 'Bfox', 'Afoxa']);
  });

  test('lists a recorded taxon first', async () => {
    const database = await createNotebook([{ taxonName: 'Vulpes vulpes' }]);

    expect((await searchNames(database, 'r'))[0]).toBe('Vulpes vulpes');
  });

  test('matches two letters only at the start of a word', async () => {
    const { database } = await createTreeDatabase(['Fox', 'Musk ox']);

    expect(await searchNames(database, 'ox')).toEqual(['Musk ox']);
  });

  test('includes the exact name when recorded taxa fill the result limit', async () => {
    const names = Array.from({ length: MAX_RESULT_COUNT }, (_, index) => `Carex ${index}`);
    const { database } = await createTreeDatabase([...names, 'Carex']);
    for (const taxonName of names) await insertObservation(database, { taxonName });

    expect(await searchNames(database, 'carex')).toContain('Carex');
  });

  test('finds a name that contains GLOB metacharacters', async () => {
    const { database } = await createTreeDatabase(['Rubus [agg.]?']);

    expect(await searchNames(database, '[agg.]?')).toEqual(['Rubus [agg.]?']);
  });

  test('counts the sightings of all observations of a taxon', async () => {
    const { database } = await createTreeDatabase(['Fox']);
    await insertObservation(database, { taxonName: 'Fox', sightings: [{}, {}] });
    await insertObservation(database, { taxonName: 'Fox' });

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([{ sightingCount: 3 }]);
  });

  test('uses the first photo as the cover', async () => {
    const { database } = await createTreeDatabase(['Fox']);
    const cover = buildMedia();
    await insertObservation(database, { taxonName: 'Fox', media: [cover, buildMedia()] });

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([
      { coverThumbUri: cover.thumbUri },
    ]);
  });

  test('returns the path from the root', async () => {
    const { database } = await createTreeDatabase(['A/B/Fox']);

    expect(await searchTaxa(database, 'fox', 'en')).toMatchObject([
      { pathNames: ['A', 'B', 'Fox'] },
    ]);
  });

  test('finds an edited common name', async () => {
    const database = await createTestDatabase();
    const taxonId = await findTaxonId(database, 'Vulpes vulpes');

    await updateTaxon(database, taxonId, { commonNames: { de: 'Reineke' } });

    expect(await searchNames(database, 'reineke')).toEqual(['Vulpes vulpes']);
  });
});
