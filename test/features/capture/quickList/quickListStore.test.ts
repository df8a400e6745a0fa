import type { Database } from '@/db/database';
import { getTaxon } from '@/db/taxa/taxonQueries';
import { createQuickListStore } from '@/features/capture/quickList/quickListStore';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { injectFullDisk } from '@test/support/databaseFailures';
import { buildSighting, findTaxonId, insertObservation } from '@test/support/factories';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { readObservations } from '@test/support/notebookReads';

let database: Database;
let store: ReturnType<typeof createQuickListStore>;
let fox: TaxonSummary;

beforeEach(async () => {
  database = await createTestDatabase();
  store = createQuickListStore(database);
  fox = (await getTaxon(database, await findTaxonId(database, 'Vulpes vulpes')))!;
});

afterEach(() => jest.restoreAllMocks());

function recordFox(overrides: Partial<SightingInput> = {}) {
  const sighting = buildSighting({
    ...getPositionNorth(0),
    observedAt: '2026-06-14T07:00:00',
    ...overrides,
  });
  return store.getState().recordTaxon(fox, sighting);
}

function insertEarlierFox(observedAt: string) {
  return insertObservation(database, { taxonName: fox.name, sightings: [{ observedAt }] });
}

function getFirstEntry() {
  return store.getState().entries[0]!;
}

async function readCounts() {
  const observations = await readObservations(database);
  return observations.flatMap(({ sightings }) =>
    sightings.map((sighting) => sighting.individualCount),
  );
}

describe('recording', () => {
  test('creates an observation for a new species', async () => {
    await recordFox();

    expect(await readObservations(database)).toMatchObject([{ taxonId: fox.id, sightingCount: 1 }]);
  });

  test('adds to the latest observation of a recorded species', async () => {
    const latestId = await insertEarlierFox('2026-05-01');
    await insertEarlierFox('2026-04-01');

    await recordFox();

    expect(await readObservations(database)).toMatchObject([
      { id: latestId, sightingCount: 2 },
      { sightingCount: 1 },
    ]);
  });

  test('counts one more individual for each repeat, also for concurrent calls', async () => {
    await Promise.all([recordFox(), recordFox(), recordFox()]);

    expect(await readCounts()).toEqual([3]);
  });

  test.each([
    ['more than 250 m away', getPositionNorth(260)],
    ['more than an hour later', { observedAt: '2026-06-14T08:01:00' }],
  ])('a repeat %s is a new sighting', async (_description, overrides) => {
    await recordFox();
    await recordFox(overrides);

    expect(await readCounts()).toEqual([null, null]);
  });

  test('a repeat after midnight is a sighting of the new day', async () => {
    await recordFox({ observedAt: '2026-05-31T23:55:00' });
    await recordFox({ observedAt: '2026-06-01T00:05:00' });

    expect(await readCounts()).toEqual([null, null]);
  });
});

describe('Undo', () => {
  test('removes an observation that the list created', async () => {
    await recordFox();

    await store.getState().undoLastChange();

    expect(await readObservations(database)).toEqual([]);
  });

  test('leaves an earlier observation as it was', async () => {
    await insertEarlierFox('2026-05-01');
    const expected = await readObservations(database);
    await recordFox();

    await store.getState().undoLastChange();

    expect(await readObservations(database)).toEqual(expected);
  });

  test('after a repeat reverts only the count', async () => {
    await recordFox();
    await store.getState().changeCount(getFirstEntry(), 12);
    await recordFox();

    await store.getState().undoLastChange();

    expect(await readCounts()).toEqual([12]);
  });

  test('reverts all digits of a typed count', async () => {
    await recordFox({ individualCount: 3 });
    for (const count of [1, 12, 120]) await store.getState().changeCount(getFirstEntry(), count);

    await store.getState().undoLastChange();

    expect(await readCounts()).toEqual([3]);
  });

  test('reverts only the later of two counts that are a minute apart', async () => {
    await recordFox();
    await store.getState().changeCount(getFirstEntry(), 4);
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);
    await store.getState().changeCount(getFirstEntry(), 5);

    await store.getState().undoLastChange();

    expect(await readCounts()).toEqual([4]);
  });

  test('steps back through several changes to an empty notebook', async () => {
    await recordFox();
    await recordFox(getPositionNorth(500));
    await store.getState().removeEntry(store.getState().entries[1]!.id);

    for (let step = 0; step < 3; step += 1) await store.getState().undoLastChange();

    expect(await readObservations(database)).toEqual([]);
  });

  test('restores a removed entry with its count', async () => {
    await recordFox({ individualCount: 7 });
    await store.getState().removeEntry(getFirstEntry().id);

    await store.getState().undoLastChange();

    expect(await readCounts()).toEqual([7]);
  });
});

describe('on a full disk', () => {
  test('no entry is listed', async () => {
    await injectFullDisk(database, 'INSERT ON sightings');

    await expect(recordFox()).rejects.toThrow();

    expect(store.getState().entries).toEqual([]);
  });

  test('a count returns to its stored value', async () => {
    await recordFox({ individualCount: 2 });
    await injectFullDisk(database, 'UPDATE ON sightings');

    await expect(store.getState().changeCount(getFirstEntry(), 9)).rejects.toThrow();

    expect(getFirstEntry().sighting.individualCount).toBe(2);
  });
});
