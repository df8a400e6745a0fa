import { isNotNull } from 'drizzle-orm';

import type { Database } from '../database';
import { observations, taxa } from '../schema';
import { insertStarterTree } from './seedStarterTree';

/** True while no observation has a taxon. */
export async function canResetStarterTree(database: Database): Promise<boolean> {
  const identifiedObservations = await database
    .select({ id: observations.id })
    .from(observations)
    .where(isNotNull(observations.taxonId))
    .limit(1);
  return identifiedObservations.length === 0;
}

/** Replaces the whole tree with the starter tree. */
export function resetStarterTree(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    if (!(await canResetStarterTree(transaction))) {
      throw new Error('The tree cannot be reset while an observation references a taxon.');
    }
    await transaction.delete(taxa);
    await insertStarterTree(transaction);
  });
}
