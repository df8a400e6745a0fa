import { getObservation } from '@/db/observations/observationQueries';
import { getTaxon } from '@/db/taxa/taxonQueries';
import { addTaxon, deleteTaxon, moveTaxon, updateTaxon } from '@/db/taxa/treeEdits';
import type { Rank } from '@/types/taxon';
import { insertObservation } from '@test/support/factories';
import { createTreeDatabase, getObservationPath, listPaths } from '@test/support/taxonTree';

const MERGE = { shouldMerge: true };
const EDIT_TIME = '2031-01-01T00:00:00.000Z';

function buildFields(name: string, rank: Rank) {
  return { name, rank, commonNames: {} };
}

function expectViolation(edit: Promise<unknown>, kind: string) {
  return expect(edit).rejects.toMatchObject({ violation: { kind } });
}

afterEach(() => jest.useRealTimers());

describe('addTaxon', () => {
  test.each<Rank>(['family', 'species', 'other'])(
    'accepts the rank %s under a family',
    async (rank) => {
      const { database, getId } = await createTreeDatabase(['Canidae:family']);

      await addTaxon(database, getId('Canidae'), buildFields('Child', rank));

      expect(await listPaths(database)).toContain('Canidae/Child');
    },
  );

  test('compares the rank with the nearest ranked ancestor', async () => {
    const { database, getId } = await createTreeDatabase(['Vulpes:genus/Group']);

    const edit = addTaxon(database, getId('Vulpes/Group'), buildFields('Felidae', 'family'));

    await expectViolation(edit, 'rankInversion');
  });

  test.each(['ISOËTES', ' Isoëtes ', 'Isoe\u0308tes'])(
    'rejects "%s" beside Isoëtes',
    async (name) => {
      const { database } = await createTreeDatabase(['Isoëtes:genus']);

      await expectViolation(addTaxon(database, null, buildFields(name, 'genus')), 'duplicateName');
    },
  );
});

describe('moveTaxon', () => {
  test('moves the whole subtree', async () => {
    const { database, getId } = await createTreeDatabase(['A/B/C', 'D']);

    await moveTaxon(database, getId('A/B'), getId('D'));

    expect(await listPaths(database)).toEqual(['A', 'D', 'D/B', 'D/B/C']);
  });

  test.each(['A', 'A/B/C'])('rejects moving A under %s', async (parentPath) => {
    const { database, getId } = await createTreeDatabase(['A/B/C']);

    await expectViolation(moveTaxon(database, getId('A'), getId(parentPath)), 'cycle');
  });

  test('checks the ranks below unranked taxa of the moved subtree', async () => {
    const { database, getId } = await createTreeDatabase(['A/B/Felidae:family', 'Vulpes:genus']);

    await expectViolation(moveTaxon(database, getId('A'), getId('Vulpes')), 'rankInversion');
  });

  test('rejects a name collision by default', async () => {
    const { database, getId } = await createTreeDatabase(['A/X', 'B/x']);

    await expectViolation(moveTaxon(database, getId('A/X'), getId('B')), 'duplicateName');
  });

  test('merges colliding descendants recursively', async () => {
    const { database, getId } = await createTreeDatabase(['A/X/Y/P', 'B/X/Y/Q']);

    await moveTaxon(database, getId('A/X'), getId('B'), MERGE);

    expect(await listPaths(database)).toEqual(['A', 'B', 'B/X', 'B/X/Y', 'B/X/Y/P', 'B/X/Y/Q']);
  });

  test('gives the observations of a merged taxon to the remaining one', async () => {
    const { database, getId } = await createTreeDatabase(['A/X/Y', 'B/X/Y']);
    const observationId = await insertObservation(database, { taxonId: getId('A/X/Y') });

    await moveTaxon(database, getId('A/X'), getId('B'), MERGE);

    expect(await getObservationPath(database, observationId)).toBe('B/X/Y');
  });

  test('merges a taxon into its own parent', async () => {
    const { database, getId } = await createTreeDatabase(['X/X/X']);

    await moveTaxon(database, getId('X/X'), null, MERGE);

    expect(await listPaths(database)).toEqual(['X', 'X/X']);
  });

  test('rejects a merge that would invert ranks further down', async () => {
    const { database, getId } = await createTreeDatabase(['A/X/Y/Z:family', 'B/X/Y:genus']);

    await expectViolation(moveTaxon(database, getId('A/X'), getId('B'), MERGE), 'rankInversion');
  });
});

describe('updateTaxon', () => {
  test.each<Rank>(['class', 'species'])('rejects %s between an order and a genus', async (rank) => {
    const { database, getId } = await createTreeDatabase(['A:order/B:family/Group/C:genus']);

    await expectViolation(updateTaxon(database, getId('A/B'), { rank }), 'rankInversion');
  });

  test('accepts a change of case', async () => {
    const { database, getId } = await createTreeDatabase(['vulpes']);

    await updateTaxon(database, getId('vulpes'), { name: 'Vulpes' });

    expect(await listPaths(database)).toEqual(['Vulpes']);
  });

  test('sets updatedAt', async () => {
    const { database, getId } = await createTreeDatabase(['A']);
    jest.useFakeTimers({ now: new Date(EDIT_TIME) });

    await updateTaxon(database, getId('A'), { name: 'B' });

    expect(await getTaxon(database, getId('A'))).toMatchObject({ updatedAt: EDIT_TIME });
  });

  test('fills only the empty fields of the remaining taxon in a merge', async () => {
    const { database, getId } = await createTreeDatabase(['A', 'B']);
    await updateTaxon(database, getId('B'), { commonNames: { en: 'Kept' } });
    const changes = { name: 'B', externalKey: '7', commonNames: { en: 'Other', de: 'Ergänzt' } };

    await updateTaxon(database, getId('A'), changes, MERGE);

    expect(await getTaxon(database, getId('B'))).toMatchObject({
      externalKey: '7',
      commonNames: { en: 'Kept', de: 'Ergänzt' },
    });
  });
});

describe('deleteTaxon', () => {
  test('moves the children to the parent', async () => {
    const { database, getId } = await createTreeDatabase(['A/B/B', 'A/B/C/D']);

    await deleteTaxon(database, getId('A/B'));

    expect(await listPaths(database)).toEqual(['A', 'A/B', 'A/C', 'A/C/D']);
  });

  test('moves the observations to the parent as an edit of each', async () => {
    const { database, getId } = await createTreeDatabase(['A/B']);
    const observationId = await insertObservation(database, { taxonId: getId('A/B') });
    jest.useFakeTimers({ now: new Date(EDIT_TIME) });

    await deleteTaxon(database, getId('A/B'));

    expect(await getObservation(database, observationId)).toMatchObject({
      taxonId: getId('A'),
      updatedAt: EDIT_TIME,
    });
  });

  test('rejects a name collision by default', async () => {
    const { database, getId } = await createTreeDatabase(['A/B/X', 'A/X']);

    await expectViolation(deleteTaxon(database, getId('A/B')), 'duplicateName');
  });

  test('merges colliding children on request', async () => {
    const { database, getId } = await createTreeDatabase(['A/B/X/Y', 'A/X']);

    await deleteTaxon(database, getId('A/B'), MERGE);

    expect(await listPaths(database)).toEqual(['A', 'A/X', 'A/X/Y']);
  });

  test('deletes an empty root', async () => {
    const { database, getId } = await createTreeDatabase(['A']);

    await deleteTaxon(database, getId('A'));

    expect(await listPaths(database)).toEqual([]);
  });

  test('rejects a root with a child', async () => {
    const { database, getId } = await createTreeDatabase(['A/B']);

    await expectViolation(deleteTaxon(database, getId('A')), 'rootNotEmpty');
  });

  test('rejects a root with an observation', async () => {
    const { database, getId } = await createTreeDatabase(['A']);
    await insertObservation(database, { taxonName: 'A' });

    await expectViolation(deleteTaxon(database, getId('A')), 'rootNotEmpty');
  });
});
