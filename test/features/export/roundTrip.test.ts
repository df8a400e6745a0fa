import fc from 'fast-check';

import type { Database } from '@/db/database';
import { listExportedSightings, listSightingIds } from '@/db/export/exportQueries';
import { POSITION_SOURCES } from '@/types/position';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { exportText, importLines } from '@test/support/csvSteps';
import { createNotebook } from '@test/support/factories';

const texts = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n aä🦊', 'NA'), minLength: 1 })
  .filter((text) => text.trim() !== '');

const isoTimes = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2025-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const sightingTimes = fc.oneof(
  isoTimes.map((time) => ({ observedAt: time.slice(0, 10), utcOffsetMinutes: null })),
  fc.record({
    observedAt: isoTimes.map((time) => time.slice(0, 19)),
    utcOffsetMinutes: fc.constantFrom(null, 0, 120, -210, 345),
  }),
);

const sightingValues = fc.record({
  lat: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
  lon: fc.integer({ min: -180e7, max: 180e7 }).map((value) => value / 1e7),
  accuracyM: fc.option(fc.integer({ min: 1, max: 100_000 }).map((value) => value / 1000)),
  source: fc.constantFrom(...POSITION_SOURCES),
  individualCount: fc.option(fc.integer({ min: 1, max: 999_999 })),
  note: fc.option(texts),
});

const notebooks = fc.array(
  fc.record({
    taxonName: fc.constantFrom(
      undefined,
      'Vulpes vulpes',
      'Vulpes',
      'Aves',
      'Reptilia',
      'Squamata',
      'Fungi',
    ),
    commonNames: fc.array(
      texts.map((text) => text.trim()),
      { maxLength: 2 },
    ),
    notesMd: fc.oneof(fc.constant(''), texts),
    sightings: fc.array(
      fc.tuple(sightingTimes, sightingValues).map(([time, values]) => ({ ...time, ...values })),
      { minLength: 1, maxLength: 4 },
    ),
  }),
  { minLength: 1, maxLength: 6 },
);

async function listContent(database: Database) {
  const rows = await listExportedSightings(database, await listSightingIds(database, {}));
  return rows.map((row) => ({ ...row, createdAt: null, updatedAt: null }));
}

test.each(['csv', 'semicolonCsv'] as const)(
  'loses nothing of a sighting in a %s export and import',
  async (format) => {
    await fc.assert(
      fc.asyncProperty(notebooks, async (observations) => {
        const source = await createNotebook(observations);
        const destination = await createTestDatabase();

        await importLines(destination, [await exportText(source, { format, locale: 'de-DE' })]);

        expect(await listContent(destination)).toEqual(await listContent(source));
      }),
      { seed: 7, numRuns: 25 },
    );
  },
);

test.each(['exact', 'grid'] as const)(
  'adds nothing when a notebook imports its own %s export',
  async (precision) => {
    const database = await createNotebook([{ taxonName: 'Vulpes vulpes', sightings: [{}, {}] }]);
    const plan = await importLines(database, [await exportText(database, { precision })]);
    expect(plan).toMatchObject({
      duplicateCount: 2,
      rows: { sightings: [], observations: [], taxa: [] },
    });
  },
);

test('imports a row that was copied and renamed in a spreadsheet as a new observation', async () => {
  const database = await createNotebook([{ taxonName: 'Vulpes vulpes' }]);
  const [header = '', row = ''] = (await exportText(database)).split('\r\n');
  await importLines(database, [header, row, row.replace('Vulpes vulpes', 'Vulpes lagopus')]);
  expect(new Set((await listContent(database)).map(({ taxonId }) => taxonId)).size).toBe(2);
});
