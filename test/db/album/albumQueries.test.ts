import { getAlbumNode } from '@/db/album/albumQueries';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

async function createAlbum(recordedNames: (string | undefined)[]) {
  const tree = await createTreeDatabase([
    'Animalia:kingdom/Vulpes:genus/Red:species',
    'Animalia/Vulpes/Arctic:species',
    'Plantae:kingdom',
  ]);
  for (const taxonName of recordedNames) await insertObservation(tree.database, { taxonName });
  return tree;
}

describe('getAlbumNode', () => {
  test('counts the observations in the subtree of each child', async () => {
    const { database } = await createAlbum(['Red', 'Red', 'Arctic', 'Vulpes']);

    expect((await getAlbumNode(database, null, 'en'))?.children).toMatchObject([
      { name: 'Animalia', observationCount: 4 },
      { name: 'Plantae', observationCount: 0 },
    ]);
  });

  test('includes the own observations of an inner node in its total', async () => {
    const { database, getId } = await createAlbum(['Red', 'Vulpes', 'Animalia']);

    expect(await getAlbumNode(database, getId('Animalia/Vulpes'), 'en')).toMatchObject({
      ownObservationCount: 1,
      observationCount: 2,
    });
  });

  test('counts unidentified observations at the top level', async () => {
    const { database } = await createAlbum(['Red', undefined, undefined]);

    expect(await getAlbumNode(database, null, 'en')).toMatchObject({ ownObservationCount: 2 });
  });

  test('takes the cover from the latest observation that has media', async () => {
    const { database } = await createAlbum([]);
    const cover = buildMedia();
    for (const [taxonName, observedAt, media] of [
      ['Arctic', '2026-01-01', [buildMedia()]],
      ['Red', '2026-02-01', [cover, buildMedia()]],
      ['Red', '2026-03-01', []],
      ['Vulpes', '2026-04-01', []],
    ] as const) {
      await insertObservation(database, { taxonName, media, sightings: [{ observedAt }] });
    }

    const node = await getAlbumNode(database, null, 'en');

    expect(node?.children[0]?.coverThumbUri).toBe(cover.thumbUri);
  });

  test('returns null for a taxon that does not exist', async () => {
    const { database } = await createAlbum([]);

    expect(await getAlbumNode(database, 'missing', 'en')).toBeNull();
  });

  test('lists animals, plants and fungi before the other kingdoms', async () => {
    const node = await getAlbumNode(await createTestDatabase(), null, 'de');

    expect(node?.children.map(({ name }) => name)).toEqual([
      'Animalia',
      'Plantae',
      'Fungi',
      'Bacteria',
      'Chromista',
      'Protozoa',
    ]);
  });
});
