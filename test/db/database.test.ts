import { isStorageFullError } from '@/core/isStorageFullError';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { getMetadata, setMetadata } from '@/db/metadata';
import { lookupCache } from '@/db/schema';
import { createTestDatabase } from '@test/support/createTestDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ hasStarterTree: false });
});

async function runFailingTransaction(writeData: (transaction: Database) => Promise<void>) {
  const result = database.transaction(async (transaction) => {
    await writeData(transaction);
    throw new Error('Injected failure.');
  });
  await expect(result).rejects.toThrow('Injected failure.');
}

test('a rejected transaction is rolled back', async () => {
  await runFailingTransaction((transaction) => setMetadata(transaction, 'lastBackupAt', 'value'));

  expect(await getMetadata(database, 'lastBackupAt')).toBeNull();
});

test('a nested transaction is rolled back with the outer one', async () => {
  await runFailingTransaction((outer) =>
    outer.transaction((inner) => setMetadata(inner, 'lastBackupAt', 'value')),
  );

  expect(await getMetadata(database, 'lastBackupAt')).toBeNull();
});

test('a rollback keeps a concurrent write', async () => {
  await Promise.all([
    runFailingTransaction((transaction) =>
      setMetadata(transaction, 'starterTreeSeededAt', 'value'),
    ),
    setMetadata(database, 'lastBackupAt', 'concurrent'),
  ]);

  expect(await getMetadata(database, 'lastBackupAt')).toBe('concurrent');
});

test('a full database is reported as a storage error', async () => {
  await database.execute('PRAGMA max_page_count = 1');

  const error = await database
    .transaction((transaction) => setMetadata(transaction, 'lastBackupAt', 'x'.repeat(100_000)))
    .catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
});

test('insertRows writes more values than one statement can bind', async () => {
  const rows = Array.from({ length: 12_000 }, (_, index) => ({
    query: String(index),
    responseJson: '{}',
    fetchedAt: '',
  }));

  await insertRows(database, lookupCache, rows);

  expect(await database.execute('SELECT count(*) FROM lookup_cache')).toEqual([[12_000]]);
});
