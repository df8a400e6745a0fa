import type { Database } from '@/db/database';
import { listOtherObservations } from '@/db/observations/listOtherObservations';
import { getObservation } from '@/db/observations/observationQueries';
import { PAGE_SIZE } from '@/db/pagination';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';

const FOX = { taxonName: 'Vulpes vulpes' };
const ROBIN = { taxonName: 'Erithacus rubecula' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertObservationAt(observedAt: string, taxon = {}) {
  return insertObservation(database, { ...taxon, sightings: [{ observedAt }] });
}

async function listAllIds(sourceId: string, text = '') {
  const source = (await getObservation(database, sourceId))!;
  let page = await listOtherObservations(database, source, text);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await listOtherObservations(database, source, text, page.nextCursor);
    items.push(...page.items);
  }
  return items.map((item) => item.id);
}

test('lists the same taxon first, then the rest by date', async () => {
  const sourceId = await insertObservationAt('2026-01-01', FOX);
  const foxId = await insertObservationAt('2026-02-01', FOX);
  const unidentifiedId = await insertObservationAt('2026-03-01');
  const robinId = await insertObservationAt('2026-04-01', ROBIN);

  expect(await listAllIds(sourceId)).toEqual([foxId, robinId, unidentifiedId]);
});

test('orders by date alone for an unidentified source', async () => {
  const sourceId = await insertObservationAt('2026-01-01');
  const unidentifiedId = await insertObservationAt('2026-02-01');
  const foxId = await insertObservationAt('2026-03-01', FOX);

  expect(await listAllIds(sourceId)).toEqual([foxId, unidentifiedId]);
});

test('lists only the observations that match the text', async () => {
  const sourceId = await insertObservationAt('2026-01-01', FOX);
  await insertObservationAt('2026-02-01', FOX);
  const robinId = await insertObservationAt('2026-03-01', ROBIN);

  expect(await listAllIds(sourceId, 'robin')).toEqual([robinId]);
});

test.each([PAGE_SIZE - 1, PAGE_SIZE, PAGE_SIZE + 1])(
  'pages through two groups of %i without a gap or a duplicate',
  async (groupSize) => {
    const sourceId = await insertObservationAt('2026-01-01', FOX);
    const foxIds: string[] = [];
    const robinIds: string[] = [];
    for (let index = 0; index < groupSize; index += 1) {
      foxIds.push(await insertObservationAt(`${2025 - index}-01-01`, FOX));
      robinIds.push(await insertObservationAt(`${2025 - index}-02-01`, ROBIN));
    }

    expect(await listAllIds(sourceId)).toEqual([...foxIds, ...robinIds]);
  },
);
