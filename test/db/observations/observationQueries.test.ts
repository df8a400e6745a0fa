import type { Database } from '@/db/database';
import { countObservations, listObservations } from '@/db/observations/observationQueries';
import { PAGE_SIZE } from '@/db/pagination';
import { countSightings } from '@/db/sightings/sightingQueries';
import type { ObservationFilter } from '@/types/observation';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { findTaxonId, insertObservation } from '@test/support/factories';

const MARCH = { fromDate: '2026-03-01', toDate: '2026-03-31' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listIds(filter: ObservationFilter) {
  return (await listObservations(database, filter)).items.map((item) => item.id);
}

function insertObservationAt(...times: string[]) {
  return insertObservation(database, { sightings: times.map((observedAt) => ({ observedAt })) });
}

test('observations are ordered by their last sighting, newest first', async () => {
  const newerId = await insertObservationAt('2025-01-01T08:00:00', '2026-05-01T08:00:00');
  const olderId = await insertObservationAt('2026-04-01T08:00:00');

  expect(await listIds({})).toEqual([newerId, olderId]);
});

test('pages neither skip nor repeat observations with equal times', async () => {
  const expectedIds = await Promise.all(
    Array.from({ length: PAGE_SIZE + 5 }, () => insertObservationAt('2026-04-01')),
  );

  const firstPage = await listObservations(database, {});
  const secondPage = await listObservations(database, {}, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map((item) => item.id).sort()).toEqual(
    expectedIds.sort(),
  );
});

test('a taxon filter covers its descendants', async () => {
  const foxId = await insertObservation(database, { taxonName: 'Vulpes vulpes' });
  await insertObservation(database, { taxonName: 'Capreolus capreolus' });

  expect(await listIds({ taxonId: await findTaxonId(database, 'Carnivora') })).toEqual([foxId]);
});

test.each(['vixen', 'vulpes', 'rotfuchs', 'renard', 'barn fox'])(
  'the text "%s" finds the fox',
  async (text) => {
    const foxId = await insertObservation(database, {
      taxonName: 'Vulpes vulpes',
      commonNames: ['Vixen by the barn'],
    });
    await insertObservation(database, { taxonName: 'Capreolus capreolus' });

    expect(await listIds({ text })).toEqual([foxId]);
  },
);

test.each(['%', '_'])('"%s" is searched literally', async (text) => {
  const expectedId = await insertObservation(database, { commonNames: ['plot_4 50%'] });
  await insertObservation(database, { commonNames: ['Other'] });

  expect(await listIds({ text })).toEqual([expectedId]);
});

test.each(['2026-03-01', '2026-03-01T00:00:00', '2026-03-31', '2026-03-31T23:59:59'])(
  'a date range includes its end day at %s',
  async (time) => {
    const observationId = await insertObservationAt(time);

    expect(await listIds(MARCH)).toEqual([observationId]);
  },
);

test('a date range between two sightings does not match', async () => {
  await insertObservationAt('2026-02-28T23:59:59', '2026-04-01');

  expect(await listIds(MARCH)).toEqual([]);
});

test('the sighting count covers only sightings in the date range', async () => {
  await insertObservationAt('2026-03-10', '2026-03-11', '2026-05-01');

  expect(await countSightings(database, MARCH)).toBe(2);
});

test('the species count ignores repeats, higher ranks and unidentified observations', async () => {
  for (const taxonName of ['Vulpes vulpes', 'Vulpes vulpes', 'Canidae', undefined]) {
    await insertObservation(database, { taxonName });
  }

  expect(await countObservations(database, {})).toEqual({ observationCount: 4, speciesCount: 1 });
});
