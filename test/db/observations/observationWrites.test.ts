import type { Database } from '@/db/database';
import { countObservations, getObservation } from '@/db/observations/observationQueries';
import { deleteObservation, updateObservation } from '@/db/observations/observationWrites';
import { countSightings } from '@/db/sightings/sightingQueries';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, buildMediaList, insertObservation } from '@test/support/factories';

const CONTENT = { taxonId: null, commonNames: [], notesMd: '' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ hasStarterTree: false });
});

test('an observation is created with its first sighting', async () => {
  const observationId = await insertObservation(database);

  expect((await getObservation(database, observationId))?.sightingCount).toBe(1);
});

test('an out-of-range position creates no observation', async () => {
  await expect(insertObservation(database, { sightings: [{ lat: 91 }] })).rejects.toThrow();

  expect((await countObservations(database, {})).observationCount).toBe(0);
});

test('more than 20 media items are refused', async () => {
  const media = buildMediaList(21);

  await expect(insertObservation(database, { media })).rejects.toThrow('the maximum is 20');
});

test('reordering media changes the cover', async () => {
  const [first, second] = [buildMedia(), buildMedia()];
  const observationId = await insertObservation(database, { media: [first, second] });

  await updateObservation(database, observationId, { ...CONTENT, media: [second, first] });

  expect((await getObservation(database, observationId))?.coverThumbUri).toBe(second.thumbUri);
});

test('an update returns the files of the removed media only', async () => {
  const [first, second] = [buildMedia(), buildMedia()];
  const observationId = await insertObservation(database, { media: [first, second] });

  const removedFiles = await updateObservation(database, observationId, {
    ...CONTENT,
    media: [second],
  });

  expect(removedFiles.map((item) => item.fileUri)).toEqual([first.fileUri]);
});

test('updating a deleted observation fails', async () => {
  await expect(updateObservation(database, 'deleted', { ...CONTENT, media: [] })).rejects.toThrow(
    'does not exist',
  );
});

test('deleting an observation deletes its sightings', async () => {
  const observationId = await insertObservation(database, { sightings: [{}, {}] });

  await deleteObservation(database, observationId);

  expect(await countSightings(database, {})).toBe(0);
});
