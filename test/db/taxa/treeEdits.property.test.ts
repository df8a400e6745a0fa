import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';

import { TreeRuleError } from '@/core/taxonomy/treeRules';
import type { Database } from '@/db/database';
import { observations, taxa } from '@/db/schema';
import { addLineage } from '@/db/taxa/lineages';
import { addTaxon, deleteTaxon, moveTaxon, updateTaxon } from '@/db/taxa/treeEdits';
import { RANKS, type Taxon } from '@/types/taxon';
import { insertObservation } from '@test/support/factories';
import { createTreeDatabase } from '@test/support/taxonTree';

const INITIAL_BRANCHES = [
  'A:kingdom/B:class/C/A:genus/É:species',
  'A/C/A:family/B:genus',
  'B:kingdom/B/C/A:order/B',
  'C/C/C/A',
];

// Few names, in spellings that must compare equal, make collisions and merges frequent.
const nameArbitrary = fc.constantFrom('A', 'a', 'B', ' b ', 'C', 'É', 'e\u0301');
const rankArbitrary = fc.constantFrom(...RANKS, 'other', 'other');
const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'rename', 'changeRank', 'move', 'delete', 'addLineage'),
  taxonIndex: fc.nat(),
  parentIndex: fc.nat(),
  name: nameArbitrary,
  rank: rankArbitrary,
  shouldMerge: fc.boolean(),
  lineage: fc.array(fc.record({ name: nameArbitrary, rank: rankArbitrary }), {
    minLength: 1,
    maxLength: 3,
  }),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function readState(database: Database) {
  return {
    taxa: await database.select().from(taxa).orderBy(taxa.id),
    observationsInTree: await database
      .select({ id: observations.id })
      .from(observations)
      .innerJoin(taxa, eq(taxa.id, observations.taxonId))
      .orderBy(observations.id),
  };
}

function applyEdit(database: Database, tree: Taxon[], edit: Edit) {
  const { kind, name, rank, shouldMerge } = edit;
  const taxonId = tree[edit.taxonIndex % tree.length]?.id ?? '';
  const parentId = tree[edit.parentIndex % (tree.length + 1)]?.id ?? null;
  switch (kind) {
    case 'add':
      return addTaxon(database, parentId, { name, rank, commonNames: {} });
    case 'rename':
      return updateTaxon(database, taxonId, { name }, { shouldMerge });
    case 'changeRank':
      return updateTaxon(database, taxonId, { rank });
    case 'move':
      return moveTaxon(database, taxonId, parentId, { shouldMerge });
    case 'delete':
      return deleteTaxon(database, taxonId, { shouldMerge });
    case 'addLineage':
      return addLineage(database, edit.lineage);
  }
}

/** Nearest first. In a cycle, it stops after `tree.length` ancestors. */
function listAncestors(tree: Taxon[], taxon: Taxon) {
  const taxaById = new Map<string | null, Taxon>(tree.map((entry) => [entry.id, entry]));
  const ancestors: Taxon[] = [];
  let ancestor = taxaById.get(taxon.parentId);
  while (ancestor && ancestors.length < tree.length) {
    ancestors.push(ancestor);
    ancestor = taxaById.get(ancestor.parentId);
  }
  return ancestors;
}

function findCycles(tree: Taxon[]) {
  return tree.filter((taxon) => listAncestors(tree, taxon).includes(taxon));
}

function findRankInversions(tree: Taxon[]) {
  return tree.filter((taxon) =>
    listAncestors(tree, taxon).some(
      ({ rank }) => rank !== 'other' && RANKS.indexOf(rank) > RANKS.indexOf(taxon.rank),
    ),
  );
}

function findDuplicateSiblings(tree: Taxon[]) {
  const keys = tree.map(
    ({ parentId, name }) => `${parentId}/${name.trim().normalize().toUpperCase()}`,
  );
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

async function createObservedTree() {
  const { database } = await createTreeDatabase(INITIAL_BRANCHES);
  for (const { id } of (await readState(database)).taxa) {
    await insertObservation(database, { taxonId: id });
  }
  return database;
}

describe('random tree edits', () => {
  test('never produce a cycle, a rank inversion, a duplicate sibling or a lost observation', async () => {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 10, maxLength: 30 });
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const database = await createObservedTree();
      let state = await readState(database);
      const expectedObservations = state.observationsInTree;

      for (const edit of edits) {
        await applyEdit(database, state.taxa, edit).catch((error: unknown) => {
          if (!(error instanceof TreeRuleError)) throw error;
        });
        state = await readState(database);

        expect(findCycles(state.taxa)).toEqual([]);
        expect(findRankInversions(state.taxa)).toEqual([]);
        expect(findDuplicateSiblings(state.taxa)).toEqual([]);
        expect(state.observationsInTree).toEqual(expectedObservations);
      }
    });

    await fc.assert(property, { seed: 1758, numRuns: 100 });
  });
});
