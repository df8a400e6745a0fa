import type { Database } from '@/db/database';
import { moveSighting, moveSightingToNewObservation } from '@/db/observations/moveSighting';
import { countObservations, getObservation } from '@/db/observations/observationQueries';
import { getSighting, listSightings } from '@/db/sightings/sightingQueries';
import { addSighting, LastSightingError } from '@/db/sightings/sightingWrites';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildSighting, findTaxonId, insertObservation } from '@test/support/factories';

let database: Database;
let sourceId: string;
let targetId: string;
let sightingId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  sourceId = await insertObservation(database, { sightings: [{ observedAt: '2026-03-01' }] });
  targetId = await insertObservation(database, { sightings: [{ observedAt: '2026-04-01' }] });
  sightingId = await addSighting(
    database,
    sourceId,
    buildSighting({ observedAt: '2026-05-01', note: 'Calling' }),
  );
});

afterEach(() => jest.useRealTimers());

async function getOnlySightingId(observationId: string) {
  return (await listSightings(database, observationId)).items[0]!.id;
}

describe('moveSighting', () => {
  test('changes only observationId and updatedAt', async () => {
    const sighting = await getSighting(database, sightingId);
    const updatedAt = '2030-01-01T00:00:00.000Z';
    jest.useFakeTimers({ now: new Date(updatedAt) });

    await moveSighting(database, sightingId, targetId);

    expect(await getSighting(database, sightingId)).toEqual({
      ...sighting,
      observationId: targetId,
      updatedAt,
    });
  });

  test('updates the last sighting date of both observations', async () => {
    await moveSighting(database, sightingId, targetId);

    expect(await getObservation(database, sourceId)).toMatchObject({
      lastObservedAt: '2026-03-01',
    });
    expect(await getObservation(database, targetId)).toMatchObject({
      lastObservedAt: '2026-05-01',
    });
  });

  test("refuses an observation's only sighting", async () => {
    const move = moveSighting(database, await getOnlySightingId(targetId), sourceId);

    await expect(move).rejects.toThrow(LastSightingError);
  });

  test('keeps the sighting in its observation when the target does not exist', async () => {
    await expect(moveSighting(database, sightingId, 'unknown')).rejects.toThrow();

    expect(await getSighting(database, sightingId)).toMatchObject({ observationId: sourceId });
  });
});

describe('moveSightingToNewObservation', () => {
  test('creates an observation of the given taxon that holds the sighting', async () => {
    const taxonId = await findTaxonId(database, 'Vulpes vulpes');

    const observationId = await moveSightingToNewObservation(database, sightingId, taxonId);

    expect(await getObservation(database, observationId)).toMatchObject({
      taxonId,
      sightingCount: 1,
      lastObservedAt: '2026-05-01',
    });
  });

  test('creates nothing when the move is refused', async () => {
    const move = moveSightingToNewObservation(database, await getOnlySightingId(targetId), null);

    await expect(move).rejects.toThrow(LastSightingError);
    expect(await countObservations(database, {})).toMatchObject({ observationCount: 2 });
  });
});
