import { eq } from 'drizzle-orm';

import { taxa } from '@/db/schema';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import { createTestDatabase } from '@test/support/createTestDatabase';

test('a deleted starter taxon does not come back on the next start', async () => {
  const database = await createTestDatabase();
  const isFox = eq(taxa.name, 'Vulpes vulpes');
  await database.delete(taxa).where(isFox);

  await seedStarterTree(database);

  expect(await database.select().from(taxa).where(isFox)).toEqual([]);
});
