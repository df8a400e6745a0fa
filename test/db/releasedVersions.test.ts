import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBackupStatus } from '@/db/backup/backupStatus';
import { readNotebookRecords } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import { getCachedResponse } from '@/db/lookupCache/lookupCache';
import { listObservations } from '@/db/observations/observationQueries';
import { openDatabase } from '@/db/openDatabase';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import { getTileEntry } from '@/db/tiles/tileIndex';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { ignoreProgress } from '@test/support/ignoreProgress';
import { readDrafts } from '@test/support/notebookReads';
import { listPaths } from '@test/support/taxonTree';

import expected from './fixtures/version-1.expected.json';

function readSchema(database: Database) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('a database of version 1', () => {
  let database: Database;

  beforeEach(async () => {
    const driver = createNodeSqlDriver();
    driver.connection.exec(readFileSync(join(__dirname, 'fixtures/version-1.sql'), 'utf8'));
    database = await openDatabase(driver);
  });

  // An edit of a released migration reaches only new databases, and so fails this test.
  test('gets the schema of a new database', async () => {
    const newDatabase = await openDatabase(createNodeSqlDriver());

    expect(await readSchema(database)).toEqual(await readSchema(newDatabase));
  });

  test('keeps its taxa, observations, sightings and media', async () => {
    expect(await readNotebookRecords(database, ignoreProgress)).toMatchObject(expected.records);
  });

  test('keeps the draft of a new observation and that of an edit', async () => {
    expect(await readDrafts(database)).toMatchObject(expected.drafts);
  });

  test('keeps its backup status', async () => {
    expect(await getBackupStatus(database)).toEqual({
      lastBackupAt: '2026-06-01T18:00:00.000Z',
      newerSightingCount: 0,
      newerMediaCount: 0,
    });
  });

  test('keeps its look-up cache', async () => {
    expect(await getCachedResponse(database, 'rosalia alpina')).toContain('"usageKey":1001');
  });

  test('keeps its tile index', async () => {
    expect(await getTileEntry(database, expected.tile.key)).toMatchObject(expected.tile);
  });

  test.each(['millers', 'bockkaefer'])('has search keys that match "%s"', async (text) => {
    const { items } = await listObservations(database, { text });

    expect(items).toMatchObject([{ taxon: { name: 'Rosalia alpina' } }]);
  });

  test('is not seeded again', async () => {
    await seedStarterTree(database);

    expect(await listPaths(database)).toEqual(['Animalia', 'Animalia/Rosalia alpina']);
  });
});
