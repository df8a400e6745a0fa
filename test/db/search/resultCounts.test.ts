import { countResults } from '@/db/search/resultCounts';
import { createNotebook } from '@test/support/factories';

test.each([
  [{}, 2, 3],
  [{ text: 'fox' }, 1, 2],
  [{ fromDate: '2026-02-01' }, 2, 2],
  [{ text: 'fox', fromDate: '2026-02-02' }, 0, 0],
])(
  'the filter %j counts %d observations and %d sightings',
  async (filter, observationCount, sightingCount) => {
    const database = await createNotebook([
      {
        taxonName: 'Vulpes vulpes',
        sightings: [{ observedAt: '2026-01-01' }, { observedAt: '2026-02-01' }],
      },
      { sightings: [{ observedAt: '2026-03-01' }] },
    ]);

    expect(await countResults(database, filter)).toEqual({ observationCount, sightingCount });
  },
);
