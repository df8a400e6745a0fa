import { listTaxonTotals } from '@/db/search/taxonTotals';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, createNotebook, insertObservation } from '@test/support/factories';
import { formatPath } from '@test/support/taxonTree';

function buildFoxObservation(...times: string[]) {
  return { taxonName: 'Vulpes vulpes', sightings: times.map((observedAt) => ({ observedAt })) };
}

test('the sightings of all observations of a taxon are summed', async () => {
  const database = await createNotebook([
    buildFoxObservation('2025-03-04T08:00:00', '2026-01-02'),
    buildFoxObservation('2026-05-09T22:00:00'),
  ]);

  expect(await listTaxonTotals(database, {})).toMatchObject([
    {
      sightingCount: 3,
      firstObservedAt: '2025-03-04T08:00:00',
      lastObservedAt: '2026-05-09T22:00:00',
      soleObservationId: null,
    },
  ]);
});

test('a date range limits the totals to its sightings, both end days included', async () => {
  const database = await createTestDatabase();
  await insertObservation(
    database,
    buildFoxObservation('2026-02-28T23:59:59', '2026-03-01', '2026-03-31T23:59:59', '2026-04-01'),
  );

  const totals = await listTaxonTotals(database, { fromDate: '2026-03-01', toDate: '2026-03-31' });

  expect(totals).toMatchObject([
    { sightingCount: 2, firstObservedAt: '2026-03-01', lastObservedAt: '2026-03-31T23:59:59' },
  ]);
});

test('text limits the totals to the matching observation', async () => {
  const database = await createTestDatabase();
  await insertObservation(database, buildFoxObservation('2026-01-01'));
  const vixenId = await insertObservation(database, {
    ...buildFoxObservation('2026-01-02'),
    commonNames: ['Vixen'],
  });

  expect(await listTaxonTotals(database, { text: 'vixen' })).toMatchObject([
    { sightingCount: 1, soleObservationId: vixenId },
  ]);
});

test('each taxon has its path, which is empty for unidentified observations', async () => {
  const database = await createNotebook([{ taxonName: 'Aves' }, {}]);

  const totals = await listTaxonTotals(database, {});

  expect(totals.map(({ path }) => formatPath(path)).sort()).toEqual(['', 'Animalia/Chordata/Aves']);
});

test('the cover comes from the newest observation that has media', async () => {
  const database = await createTestDatabase();
  const cover = buildMedia();
  await insertObservation(database, {
    ...buildFoxObservation('2026-01-01'),
    media: [buildMedia()],
  });
  await insertObservation(database, {
    ...buildFoxObservation('2026-01-02'),
    media: [cover, buildMedia()],
  });
  await insertObservation(database, buildFoxObservation('2026-01-03'));

  expect(await listTaxonTotals(database, {})).toMatchObject([{ coverThumbUri: cover.thumbUri }]);
});
