import type { Database } from '@/db/database';
import { countSightings, listSightings } from '@/db/sightings/sightingQueries';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';

/** In UTC, the sighting in Honolulu is on 1 April, and later than the one in Tokyo. */
const HONOLULU_TIME = { observedAt: '2026-03-31T23:30:00', utcOffsetMinutes: -600 };
const TOKYO_TIME = { observedAt: '2026-04-01T12:00:00', utcOffsetMinutes: 540 };

let database: Database;
let observationId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  observationId = await insertObservation(database, { sightings: [HONOLULU_TIME, TOKYO_TIME] });
});

test('sightings are ordered by their wall-clock time', async () => {
  const { items } = await listSightings(database, observationId);

  expect(items).toMatchObject([TOKYO_TIME, HONOLULU_TIME]);
});

test('a date range matches the wall-clock date', async () => {
  expect(await countSightings(database, { toDate: '2026-03-31' })).toBe(1);
});
