import { getTimestamp } from '@/core/datetime/timestamp';

import { countRows } from '../countRows';
import type { Database } from '../database';
import { getMetadata, setMetadata } from '../metadata';
import { taxa } from '../schema';

/** Seeds a notebook once, so that a deleted starter taxon never comes back. */
export async function seedStarterTree(database: Database): Promise<void> {
  if (await getMetadata(database, 'starterTreeSeededAt')) return;
  await insertStarterTree(database);
}

export async function insertStarterTree(database: Database): Promise<void> {
  // The dynamic import keeps the data unevaluated on every later start.
  const { insertStarterRows } = await import('../starter/insertStarterRows');
  await database.transaction(async (transaction) => {
    await insertStarterRows(transaction);
    await setMetadata(transaction, 'starterTreeSeededAt', getTimestamp());
    await setMetadata(transaction, 'starterTaxonCount', String(await countRows(transaction, taxa)));
  });
}
