import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import { mergeTaxa } from '@/features/backup/restore/plan/mergeTaxa';
import type { Taxon } from '@/types/taxon';

import { buildTaxonRecord, LATER_EDIT } from '../../recordFactories';

function mergeTrees(localTaxa: Taxon[], backupTaxa: Taxon[]) {
  const { taxa, skippedChanges } = mergeTaxa(localTaxa, backupTaxa);
  const index = createTaxonIndex(taxa);
  return {
    paths: taxa
      .map(({ id }) =>
        index
          .getPath(id)
          .map(({ name }) => name)
          .join('/'),
      )
      .sort(),
    skips: skippedChanges.map(({ reason, subject }) => `${subject.taxon?.name}: ${reason}`),
  };
}

test('adds a child that the backup lists before its parent', () => {
  const { paths } = mergeTrees(
    [],
    [buildTaxonRecord('B', { parentId: 'A' }), buildTaxonRecord('A')],
  );

  expect(paths).toEqual(['A', 'A/B']);
});

test('applies a newer rename', () => {
  const { paths } = mergeTrees(
    [buildTaxonRecord('A')],
    [buildTaxonRecord('A', { name: 'New', updatedAt: LATER_EDIT })],
  );

  expect(paths).toEqual(['New']);
});

test('keeps a newer local rename', () => {
  const { paths } = mergeTrees(
    [buildTaxonRecord('A', { name: 'New', updatedAt: LATER_EDIT })],
    [buildTaxonRecord('A')],
  );

  expect(paths).toEqual(['New']);
});

test('merges same-name siblings and their descendants, ignoring case', () => {
  const result = mergeTrees(
    [buildTaxonRecord('A'), buildTaxonRecord('B', { parentId: 'A' })],
    [
      buildTaxonRecord('a'),
      buildTaxonRecord('b', { parentId: 'a' }),
      buildTaxonRecord('c', { parentId: 'b' }),
    ],
  );

  expect(result).toEqual({ paths: ['A', 'A/B', 'A/B/c'], skips: [] });
});

test('gives a merged sibling the common names and the key that it lacks', () => {
  const { taxa } = mergeTaxa(
    [buildTaxonRecord('A', { commonNames: { en: 'Fox' } })],
    [buildTaxonRecord('a', { commonNames: { en: 'Red fox', de: 'Fuchs' }, externalKey: '7' })],
  );

  expect(taxa).toMatchObject([
    { id: 'A', commonNames: { en: 'Fox', de: 'Fuchs' }, externalKey: '7' },
  ]);
});

test('does not merge into a sibling that the backup renames', () => {
  const { paths } = mergeTrees(
    [buildTaxonRecord('A')],
    [
      buildTaxonRecord('a'),
      buildTaxonRecord('b', { parentId: 'a' }),
      buildTaxonRecord('A', { name: 'Old', updatedAt: LATER_EDIT }),
    ],
  );

  expect(paths).toEqual(['Old', 'a', 'a/b']);
});

test('skips a rename to the name of a local sibling', () => {
  const result = mergeTrees(
    [buildTaxonRecord('A'), buildTaxonRecord('B')],
    [buildTaxonRecord('A', { name: 'B', updatedAt: LATER_EDIT })],
  );

  expect(result).toEqual({ paths: ['A', 'B'], skips: ['A: duplicateName'] });
});

test('skips a move that would form a cycle', () => {
  const result = mergeTrees(
    [buildTaxonRecord('A'), buildTaxonRecord('B', { parentId: 'A', updatedAt: LATER_EDIT })],
    [buildTaxonRecord('B'), buildTaxonRecord('A', { parentId: 'B', updatedAt: LATER_EDIT })],
  );

  expect(result).toEqual({ paths: ['A', 'A/B'], skips: ['A: invalidParent'] });
});

test('skips a new taxon that outranks its parent, and adds its children to that parent', () => {
  const result = mergeTrees(
    [buildTaxonRecord('A', { rank: 'genus', updatedAt: LATER_EDIT })],
    [
      buildTaxonRecord('A', { rank: 'order' }),
      buildTaxonRecord('B', { parentId: 'A', rank: 'family' }),
      buildTaxonRecord('C', { parentId: 'B', rank: 'species' }),
    ],
  );

  expect(result).toEqual({ paths: ['A', 'A/C'], skips: ['B: invalidParent'] });
});
