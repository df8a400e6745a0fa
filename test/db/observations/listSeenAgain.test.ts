import type { Database } from '@/db/database';
import { listSeenAgain } from '@/db/observations/listSeenAgain';
import type { Position } from '@/types/position';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';
import { getPositionNorth } from '@test/support/getPositionNorth';

const ORIGIN = getPositionNorth(0);

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ hasStarterTree: false });
});

function insertObservationAt(name: string, ...sightings: { distanceM: number; day: number }[]) {
  return insertObservation(database, {
    commonNames: [name],
    sightings: sightings.map(({ distanceM, day }) => ({
      ...getPositionNorth(distanceM),
      observedAt: `2026-05-${day}`,
    })),
  });
}

async function listNames(origin: Position | null) {
  return (await listSeenAgain(database, origin)).flatMap((item) => item.commonNames);
}

test('without an origin, the most recent observation is first', async () => {
  await insertObservationAt('older', { distanceM: 0, day: 10 });
  await insertObservationAt('newer', { distanceM: 5000, day: 11 });

  expect(await listNames(null)).toEqual(['newer', 'older']);
});

test('lists the three nearest observations, then the most recent', async () => {
  for (const distanceM of [400, 100, 300, 200])
    await insertObservationAt(`${distanceM} m`, { distanceM, day: 10 });
  await insertObservationAt('recent', { distanceM: 5000, day: 20 });

  expect(await listNames(ORIGIN)).toEqual(['100 m', '200 m', '300 m', 'recent']);
});

test('within 50 m, recency decides the order', async () => {
  await insertObservationAt('older', { distanceM: 5, day: 10 });
  await insertObservationAt('newer', { distanceM: 40, day: 11 });

  expect(await listNames(ORIGIN)).toEqual(['newer', 'older']);
});

test('beyond 1 km, recency decides the order', async () => {
  await insertObservationAt('older', { distanceM: 1100, day: 10 });
  await insertObservationAt('newer', { distanceM: 9000, day: 11 });

  expect(await listNames(ORIGIN)).toEqual(['newer', 'older']);
});

test('an observation has the position of its nearest sighting', async () => {
  await insertObservationAt('fox', { distanceM: 100, day: 10 }, { distanceM: 5000, day: 11 });

  const [item] = await listSeenAgain(database, ORIGIN);

  expect(item?.position.lat).toBeCloseTo(getPositionNorth(100).lat, 6);
});
