import { canResetStarterTree, resetStarterTree } from '@/db/taxa/resetStarterTree';
import { addTaxon, deleteTaxon } from '@/db/taxa/treeEdits';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { createNotebook, findTaxonId } from '@test/support/factories';
import { listPaths } from '@test/support/taxonTree';

describe('resetStarterTree', () => {
  test('reverts every edit', async () => {
    const database = await createTestDatabase();
    const starterPaths = await listPaths(database);
    await deleteTaxon(database, await findTaxonId(database, 'Canidae'));
    await addTaxon(database, null, { name: 'Garden', rank: 'other', commonNames: {} });

    await resetStarterTree(database);

    expect(await listPaths(database)).toEqual(starterPaths);
  });

  test('is rejected while the tree holds an observation', async () => {
    const database = await createNotebook([{ taxonName: 'Vulpes vulpes' }]);

    await expect(resetStarterTree(database)).rejects.toThrow('cannot be reset');
  });

  test('is allowed with only unidentified observations', async () => {
    const database = await createNotebook([{}]);

    expect(await canResetStarterTree(database)).toBe(true);
  });
});
