import { eq } from 'drizzle-orm';

import { openDatabase } from '@/db/openDatabase';
import { taxa } from '@/db/schema';
import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import { insertTaxa } from '@/db/taxa/insertTaxa';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';
import { createTestDatabase } from '@test/support/createTestDatabase';

test('the precomputed rows equal those that insertTaxa writes', async () => {
  const database = await createTestDatabase({ hasStarterTree: false });
  const expectedDatabase = await createTestDatabase({ hasStarterTree: false });
  await insertTaxa(expectedDatabase, createStarterTaxa());

  await seedStarterTree(database);

  const expectedRows = await expectedDatabase.select().from(taxa).orderBy(taxa.id);
  expect(await database.select().from(taxa).orderBy(taxa.id)).toEqual(expectedRows);
});

test('a deleted starter taxon is not seeded again on the next start', async () => {
  const database = await createTestDatabase();
  const isFox = eq(taxa.name, 'Vulpes vulpes');
  await database.delete(taxa).where(isFox);

  await seedStarterTree(database);

  expect(await database.select().from(taxa).where(isFox)).toEqual([]);
});

test('seeding takes at most 20 statements', async () => {
  const driver = createNodeSqlDriver();
  const executeSpy = jest.spyOn(driver, 'execute');
  const database = await openDatabase(driver);
  executeSpy.mockClear();

  await seedStarterTree(database);

  expect(executeSpy.mock.calls.length).toBeLessThanOrEqual(20);
});
