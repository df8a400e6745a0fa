import { migrateDatabase, NewerDatabaseError } from '@/db/migrateDatabase';
import { openDatabase } from '@/db/openDatabase';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';

const FIRST_MIGRATION = [
  'CREATE TABLE parent (id INTEGER PRIMARY KEY)',
  'CREATE TABLE child (parent_id INTEGER REFERENCES parent(id) ON DELETE CASCADE)',
  'INSERT INTO parent VALUES (1)',
  'INSERT INTO child VALUES (1)',
];

let driver: ReturnType<typeof createNodeSqlDriver>;

beforeEach(async () => {
  driver = createNodeSqlDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);
  await driver.execute('PRAGMA foreign_keys = ON');
});

test('only pending migrations are applied', async () => {
  await migrateDatabase(driver, [FIRST_MIGRATION, ['INSERT INTO parent VALUES (2)']]);

  expect(await driver.execute('SELECT id FROM parent')).toEqual([[1], [2]]);
});

test('rebuilding a table keeps its child rows', async () => {
  const rebuild = [
    'CREATE TABLE new_parent (id INTEGER PRIMARY KEY)',
    'INSERT INTO new_parent SELECT id FROM parent',
    'DROP TABLE parent',
    'ALTER TABLE new_parent RENAME TO parent',
  ];

  await migrateDatabase(driver, [FIRST_MIGRATION, rebuild]);

  expect(await driver.execute('SELECT parent_id FROM child')).toEqual([[1]]);
});

test('a migration that violates a foreign key is rolled back', async () => {
  await expect(migrateDatabase(driver, [FIRST_MIGRATION, ['DELETE FROM parent']])).rejects.toThrow(
    'foreign keys',
  );

  expect(await driver.execute('SELECT id FROM parent')).toEqual([[1]]);
});

test('a database from a newer version is refused unchanged', async () => {
  await driver.execute('PRAGMA user_version = 999');
  const expectedBytes = driver.connection.serialize();

  await expect(openDatabase(driver)).rejects.toThrow(NewerDatabaseError);

  expect(driver.connection.serialize().equals(expectedBytes)).toBe(true);
});
