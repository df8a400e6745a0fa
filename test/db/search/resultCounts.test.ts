import { countResults } from '@/db/search/resultCounts';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';

test.each([
  [{}, 2, 3],
  [{ text: 'fox' }, 1, 2],
  [{ fromDate: '2026-02-01' }, 2, 2],
  [{ text: 'fox', fromDate: '2026-02-02' }, 0, 0],
])(
  'the filter %j counts %d observations and %d sightings',
  async (filter, observationCount, sightingCount) => {
    const database = await createTestDatabase();
    await insertObservation(database, {
      taxonName: 'Vulpes vulpes',
      sightings: [{ observedAt: '2026-01-01' }, { observedAt: '2026-02-01' }],
    });
    await insertObservation(database, { sightings: [{ observedAt: '2026-03-01' }] });

    expect(await countResults(database, filter)).toEqual({ observationCount, sightingCount });
  },
);
