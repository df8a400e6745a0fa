import { canResetStarterTree, resetStarterTree } from '@/db/taxa/resetStarterTree';
import { addTaxon, deleteTaxon } from '@/db/taxa/treeEdits';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { findTaxonId, insertObservation } from '@test/support/factories';
import { listPaths } from '@test/support/taxonTree';

describe('resetStarterTree', () => {
  it('reverts every edit', async () => {
    const database = await createTestDatabase();
    const starterPaths = await listPaths(database);
    await deleteTaxon(database, await findTaxonId(database, 'Canidae'));
    await addTaxon(database, null, { name: 'Garden', rank: 'other', commonNames: {} });

    await resetStarterTree(database);

    expect(await listPaths(database)).toEqual(starterPaths);
  });

  it('is rejected while the tree holds an observation', async () => {
    const database = await createTestDatabase();
    await insertObservation(database, { taxonName: 'Vulpes vulpes' });

    await expect(resetStarterTree(database)).rejects.toThrow('cannot be reset');
  });

  it('is allowed with only unidentified observations', async () => {
    const database = await createTestDatabase();
    await insertObservation(database);

    expect(await canResetStarterTree(database)).toBe(true);
  });
});
