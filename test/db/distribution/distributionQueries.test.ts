import type { Database } from '@/db/database';
import { listMonthCounts } from '@/db/distribution/monthCounts';
import { getPinsJson, listPinnedObservations } from '@/db/distribution/pinQueries';
import { PAGE_SIZE } from '@/db/pagination';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { findTaxonId, insertObservation } from '@test/support/factories';
import { parsePinRows } from '@test/support/parsePinRows';

let database: Database;

async function listPins(filter = {}, period?: Parameters<typeof getPinsJson>[2]) {
  return parsePinRows(await getPinsJson(database, filter, period));
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('getPinsJson', () => {
  test('returns no pins for an empty notebook', async () => {
    expect(await listPins()).toEqual([]);
  });

  test('keeps six decimals of signed coordinates', async () => {
    await insertObservation(database, { sightings: [{ lat: -16.1234567, lon: -179.9999994 }] });
    expect(await listPins()).toMatchObject([{ lat: -16.123457, lon: -179.999999 }]);
  });

  test('covers the descendants of a taxon and nothing else', async () => {
    await insertObservation(database, { taxonName: 'Vulpes vulpes', sightings: [{ lat: 1 }] });
    await insertObservation(database, { taxonName: 'Aves', sightings: [{ lat: 2 }] });
    const taxonId = await findTaxonId(database, 'Mammalia');
    expect(await listPins({ taxonId })).toMatchObject([{ lat: 1 }]);
  });

  test.each([
    [{ year: null, month: 3 }, [1, 2]],
    [{ year: '2026', month: null }, [2, 3]],
    [{ year: '2026', month: 3 }, [2]],
  ])('selects the period %j', async (period, expectedLats) => {
    await insertObservation(database, {
      sightings: [
        { lat: 1, observedAt: '2025-03-04' },
        { lat: 2, observedAt: '2026-03-31T23:30:00' },
        { lat: 3, observedAt: '2026-04-03T03:03:03' },
      ],
    });
    expect((await listPins({}, period)).map(({ lat }) => lat)).toEqual(expectedLats);
  });
});

describe('listPinnedObservations', () => {
  test('describes an observation by its newest sighting among the pins', async () => {
    await insertObservation(database, {
      sightings: [
        { observedAt: '2026-02-01', lat: 2, accuracyM: 20 },
        { observedAt: '2026-01-01', lat: 1, accuracyM: 10 },
        { observedAt: '2026-03-01', lat: 3, accuracyM: 30 },
      ],
    });
    const pinIds = (await listPins({ toDate: '2026-02-28' })).map(({ id }) => id);
    expect((await listPinnedObservations(database, pinIds)).items).toMatchObject([
      { taxon: null, sightingCount: 2, observedAt: '2026-02-01', lat: 2, accuracyM: 20 },
    ]);
  });

  test('pages through observations with equal times', async () => {
    for (let index = 0; index <= PAGE_SIZE; index++) await insertObservation(database);
    const pinIds = (await listPins()).map(({ id }) => id);

    const firstPage = await listPinnedObservations(database, pinIds);
    const secondPage = await listPinnedObservations(database, pinIds, firstPage.nextCursor);

    expect(secondPage.items).toHaveLength(1);
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('listMonthCounts', () => {
  test('counts a sighting in the month of its local time', async () => {
    await insertObservation(database, {
      sightings: [
        { observedAt: '2026-03-31T23:30:00', utcOffsetMinutes: -600 },
        { observedAt: '2026-03-01T00:10:00', utcOffsetMinutes: 540 },
        { observedAt: '2025-12-31', utcOffsetMinutes: null },
      ],
    });
    expect(await listMonthCounts(database, {})).toEqual([
      { year: '2025', month: 12, sightingCount: 1 },
      { year: '2026', month: 3, sightingCount: 2 },
    ]);
  });

  test('counts only the sightings in the date range', async () => {
    await insertObservation(database, {
      sightings: [{ observedAt: '2026-03-01' }, { observedAt: '2026-03-20' }],
    });
    expect(await listMonthCounts(database, { fromDate: '2026-03-10' })).toMatchObject([
      { sightingCount: 1 },
    ]);
  });
});
