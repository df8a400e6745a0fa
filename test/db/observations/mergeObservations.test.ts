import type { Database } from '@/db/database';
import { upsertDraftRow } from '@/db/drafts/draftRows';
import { mergeObservations } from '@/db/observations/mergeObservations';
import { getObservation, listObservations } from '@/db/observations/observationQueries';
import { listSightings } from '@/db/sightings/sightingQueries';
import { createTestDatabase } from '@test/support/createTestDatabase';
import {
  buildMedia,
  buildMediaList,
  insertObservation,
  type ObservationOverrides,
} from '@test/support/factories';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => jest.useRealTimers());

async function insertPair(source: ObservationOverrides = {}, target: ObservationOverrides = {}) {
  return {
    sourceId: await insertObservation(database, source),
    targetId: await insertObservation(database, target),
  };
}

async function mergePair(source: ObservationOverrides, target: ObservationOverrides) {
  const pair = await insertPair(source, target);
  await mergeObservations(database, pair);
  return (await getObservation(database, pair.targetId))!;
}

test('keeps the sightings of both', async () => {
  const merged = await mergePair({ sightings: [{}, {}] }, { sightings: [{}] });

  expect(merged.sightingCount).toBe(3);
});

test('takes the last sighting date from the source when that is newer', async () => {
  const merged = await mergePair({ sightings: [{ observedAt: '2026-06-01T08:00:00' }] }, {});

  expect(merged.lastObservedAt).toBe('2026-06-01T08:00:00');
});

test("appends the source's media to the target's", async () => {
  const merged = await mergePair(
    { media: [buildMedia({ id: 'a' }), buildMedia({ id: 'b' })] },
    { media: [buildMedia({ id: 'c' })] },
  );

  expect(merged.media).toMatchObject([
    { id: 'c', sortIndex: 0, fileUri: 'media/c.jpg' },
    { id: 'a', sortIndex: 1, fileUri: 'media/a.jpg' },
    { id: 'b', sortIndex: 2, fileUri: 'media/b.jpg' },
  ]);
});

test('keeps each common name once, ignoring case', async () => {
  const merged = await mergePair(
    { commonNames: ['red FOX', 'Vixen'] },
    { commonNames: ['Red fox'] },
  );

  expect(merged.commonNames).toEqual(['Red fox', 'Vixen']);
});

test("finds the target by the source's common name", async () => {
  const merged = await mergePair({ commonNames: ['Vixen'] }, {});

  expect((await listObservations(database, { text: 'vixen' })).items).toMatchObject([
    { id: merged.id },
  ]);
});

test.each([
  ['Cubs.', 'Den.', 'Den.\n\nCubs.'],
  ['Cubs.', '', 'Cubs.'],
  ['', 'Den.', 'Den.'],
  ['Den.', 'Den.', 'Den.'],
])('merges the notes %j into %j', async (sourceNotes, targetNotes, expectedNotes) => {
  const merged = await mergePair({ notesMd: sourceNotes }, { notesMd: targetNotes });

  expect(merged.notesMd).toBe(expectedNotes);
});

test("keeps the target's taxon", async () => {
  const merged = await mergePair({ taxonName: 'Canidae' }, { taxonName: 'Vulpes vulpes' });

  expect(merged.taxon?.name).toBe('Vulpes vulpes');
});

test("gives an unidentified target the source's taxon", async () => {
  const merged = await mergePair({ taxonName: 'Canidae' }, {});

  expect(merged.taxon?.name).toBe('Canidae');
});

test('deletes the source', async () => {
  const pair = await insertPair();

  await mergeObservations(database, pair);

  expect(await getObservation(database, pair.sourceId)).toBeNull();
});

test('stamps updatedAt on the changed rows only', async () => {
  const unchanged = { updatedAt: '2026-06-01T00:00:00.000Z' };
  const changed = { updatedAt: '2026-06-02T00:00:00.000Z' };
  jest.useFakeTimers({ now: new Date(unchanged.updatedAt) });
  const pair = await insertPair(
    { media: [buildMedia()], sightings: [{ observedAt: '2020-01-01' }] },
    { media: [buildMedia()] },
  );
  jest.setSystemTime(new Date(changed.updatedAt));

  await mergeObservations(database, pair);

  expect(await getObservation(database, pair.targetId)).toMatchObject({
    ...changed,
    media: [unchanged, changed],
  });
  expect((await listSightings(database, pair.targetId)).items).toMatchObject([unchanged, changed]);
});

test('accepts 20 media in total', async () => {
  const merged = await mergePair({ media: buildMediaList(8) }, { media: buildMediaList(12) });

  expect(merged.media).toHaveLength(20);
});

test('refuses 21 media in total and leaves the source unchanged', async () => {
  const pair = await insertPair({ media: buildMediaList(9) }, { media: buildMediaList(12) });
  const source = await getObservation(database, pair.sourceId);

  await expect(mergeObservations(database, pair)).rejects.toThrow('mediaLimit');

  expect(await getObservation(database, pair.sourceId)).toEqual(source);
});

test('refuses a source with an edit draft', async () => {
  const pair = await insertPair();
  await upsertDraftRow(database, { id: pair.sourceId, version: 1, payload: '{}' });

  await expect(mergeObservations(database, pair)).rejects.toThrow('sourceHasEditDraft');
});

test('refuses to merge an observation into itself', async () => {
  const { sourceId } = await insertPair();

  await expect(mergeObservations(database, { sourceId, targetId: sourceId })).rejects.toThrow(
    'two observations',
  );
});
