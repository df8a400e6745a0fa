import type { Database } from '@/db/database';
import { getObservation } from '@/db/observations/observationQueries';
import { listSightings } from '@/db/sightings/sightingQueries';
import {
  addSighting,
  deleteSighting,
  LastSightingError,
  updateSighting,
} from '@/db/sightings/sightingWrites';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildSighting, insertObservation } from '@test/support/factories';

const APRIL = '2026-04-01T08:00:00';
const MAY = '2026-05-01T08:00:00';
const JUNE = '2026-06-01T08:00:00';

let database: Database;
let observationId: string;

beforeEach(async () => {
  database = await createTestDatabase({ hasStarterTree: false });
  observationId = await insertObservation(database, { sightings: [{ observedAt: MAY }] });
});

function addSightingAt(observedAt: string) {
  return addSighting(database, observationId, buildSighting({ observedAt }));
}

async function getLastObservedAt() {
  return (await getObservation(database, observationId))?.lastObservedAt;
}

test('a newer sighting becomes the last sighting', async () => {
  await addSightingAt(JUNE);

  expect(await getLastObservedAt()).toBe(JUNE);
});

test('an older sighting leaves the last sighting date', async () => {
  await addSightingAt(APRIL);

  expect(await getLastObservedAt()).toBe(MAY);
});

test('backdating the newest sighting restores the previous date', async () => {
  await updateSighting(database, await addSightingAt(JUNE), { observedAt: APRIL });

  expect(await getLastObservedAt()).toBe(MAY);
});

test('deleting the newest sighting restores the previous date', async () => {
  await deleteSighting(database, await addSightingAt(JUNE));

  expect(await getLastObservedAt()).toBe(MAY);
});

test('the only sighting cannot be deleted', async () => {
  const { items } = await listSightings(database, observationId);

  await expect(deleteSighting(database, items[0]!.id)).rejects.toThrow(LastSightingError);
});
