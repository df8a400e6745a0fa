import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { createNotebook, findTaxonId } from '@test/support/factories';
import { pickTaxon, searchTaxon } from '@test/support/taxonSteps';

import { expectFieldText, renderOpenPicker, renderTaxonField } from '../renderTaxonField';

function createNotebookWithFox() {
  return createNotebook([{ taxonName: 'Vulpes vulpes', sightings: [{}, {}] }]);
}

describe('TaxonField', () => {
  test('selects a recent taxon with one tap', async () => {
    const { user } = await renderTaxonField({ database: await createNotebookWithFox() });

    await pressButton(user, 'Red fox');

    await expectFieldText('Red fox');
  });

  test('shows a deleted taxon as unset', async () => {
    await renderTaxonField({ initialValue: 'deleted-id' });

    await expectFieldText('Choose now or later');
  });
});

describe('TaxonPicker', () => {
  test('selects a search result', async () => {
    const { user } = await renderOpenPicker();

    await pickTaxon(user, 'Vulpes vulpes');

    await expectFieldText('Red fox');
  });

  test('names the other language that matched', async () => {
    const { user } = await renderOpenPicker();

    await searchTaxon(user, 'rotfuchs');

    expect(await screen.findByText('German: Rotfuchs')).toBeOnTheScreen();
  });

  test('shows how often a taxon was seen', async () => {
    const { user } = await renderOpenPicker({ database: await createNotebookWithFox() });

    await searchTaxon(user, 'red fox');

    expect(await screen.findByText('Seen 2×')).toBeOnTheScreen();
  });

  test('selects a group while browsing', async () => {
    const { user } = await renderOpenPicker();

    await pressButton(user, /^Animals/);
    await pressButton(user, /^Chordates/);
    await pressButton(user, 'Choose “Chordates”');

    await expectFieldText('Chordates');
  });

  test('returns from an opened group to the search results', async () => {
    const { user } = await renderOpenPicker();
    await searchTaxon(user, 'Canidae');
    await pressButton(user, 'Open Dogs and foxes');

    await pressButton(user, 'Back');

    expect(await screen.findByRole('button', { name: 'Open Dogs and foxes' })).toBeOnTheScreen();
  });

  test('clears the selection', async () => {
    const database = await createTestDatabase();
    const initialValue = await findTaxonId(database, 'Aves');
    const { user } = await renderOpenPicker({ database, initialValue });

    await pressButton(user, 'Leave unidentified');

    await expectFieldText('Choose now or later');
  });
});
