import { findUnreferencedUris } from '@/db/media/mediaReferences';
import { openDatabase } from '@/db/openDatabase';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, insertObservation } from '@test/support/factories';

test('originals and thumbnails of saved media count as referenced', async () => {
  const database = await createTestDatabase({ hasStarterTree: false });
  const photo = buildMedia();
  await insertObservation(database, { media: [photo] });

  const uris = [photo.fileUri, photo.thumbUri, 'media/unused.jpg'];

  expect(await findUnreferencedUris(database, uris)).toEqual(['media/unused.jpg']);
});

test('finding unreferenced files does not scan the media table', async () => {
  const driver = createNodeSqlDriver();
  const database = await openDatabase(driver);
  const executeSpy = jest.spyOn(driver, 'execute');

  await findUnreferencedUris(database, ['media/unused.jpg']);

  const [statement, params] = executeSpy.mock.lastCall!;
  const queryPlan = await driver.execute(`EXPLAIN QUERY PLAN ${statement}`, params);
  expect(queryPlan.join()).not.toContain('SCAN media');
});
