import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { insertObservation } from '@test/support/factories';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { selectOption } from '@test/support/selectOption';
import { pickTaxon, startTreeEdit } from '@test/support/taxonSteps';
import { createTreeDatabase, getParentName, getPathByName } from '@test/support/taxonTree';

async function createCarnivoreTree() {
  const { database } = await createTreeDatabase([
    'Carnivora:order/Canidae:family/Vulpes:genus',
    'Carnivora/Canidae/Canis:genus',
    'Carnivora/Felidae:family/Lynx:genus',
  ]);
  await insertObservation(database, { taxonName: 'Canidae' });
  return database;
}

async function startEdit(taxonName: string, action: string | RegExp) {
  return startTreeEdit(taxonName, action, await createCarnivoreTree());
}

async function renderTree() {
  return renderApp({ url: '/tree', database: await createCarnivoreTree() });
}

describe('the tree editor', () => {
  test('expands a row', async () => {
    const { user } = await renderTree();

    await pressButton(user, /^Carnivora/);

    expect(await screen.findByText('Felidae')).toBeOnTheScreen();
  });

  test('reveals a taxon that is searched for', async () => {
    const { user } = await renderTree();

    await pressButton(user, 'Find in tree');
    await pickTaxon(user, 'Lynx');

    expect(await screen.findByLabelText('Actions for Lynx')).toBeOnTheScreen();
  });

  test('adds a root as a kingdom', async () => {
    const { user, database } = await renderTree();

    await pressButton(user, 'Add a top-level group');
    await user.paste(await screen.findByLabelText('Name'), 'Archaea');
    await pressButton(user, 'Add');

    expect(await getPathByName(database, 'Archaea')).toMatchObject([{ rank: 'kingdom' }]);
  });

  test('adds a child with the next rank', async () => {
    const { user } = await startEdit('Felidae', 'Add child');

    await user.paste(await screen.findByLabelText('Name'), 'Puma');
    await pressButton(user, 'Add');

    expect(await screen.findByRole('button', { name: 'Puma' })).toHaveTextContent(/genus/);
  });

  test('saves a common name in another language', async () => {
    const { user, database } = await startEdit('Carnivora', 'Rename');

    await pressButton(user, 'Other languages');
    await user.paste(screen.getByLabelText('Common name (German)'), 'Raubtiere');
    await pressButton(user, 'Save');

    const [taxon] = await getPathByName(database, 'Carnivora');
    expect(taxon?.commonNames).toEqual({ de: 'Raubtiere' });
  });

  test('explains a rank below that of a child', async () => {
    const { user } = await startEdit('Felidae', 'Rename');

    await selectOption('Rank', 'Species');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Lynx \(genus\) cannot be under Felidae/)).toBeOnTheScreen();
  });

  test('merges after a rename to the name of a sibling', async () => {
    const { user, database } = await startEdit('Felidae', 'Rename');

    await user.paste(await screen.findByLabelText('Name'), 'canidae');
    await pressButton(user, 'Save');
    await pressButton(user, 'Merge');

    expect(await getParentName(database, 'Lynx')).toBe('Canidae');
  });

  test('reports success after a double tap on Merge', async () => {
    const { user } = await startEdit('Felidae', 'Rename');
    await user.paste(await screen.findByLabelText('Name'), 'Canidae');
    await pressButton(user, 'Save');
    const mergeButton = await screen.findByRole('button', { name: 'Merge' });

    fireEvent.press(mergeButton);
    fireEvent.press(mergeButton);
    await advanceTime(500);

    expect(screen.getByText('Canidae saved')).toBeOnTheScreen();
  });

  test('keeps the typed name when a merge is cancelled', async () => {
    const { user } = await startEdit('Felidae', 'Rename');
    await user.paste(await screen.findByLabelText('Name'), 'canidae');
    await pressButton(user, 'Save');

    await pressButton(user, 'Cancel');

    expect(await screen.findByDisplayValue('canidae')).toBeOnTheScreen();
  });

  test('moves a taxon to the top level', async () => {
    const { user, database } = await startEdit('Felidae', 'Move to…');

    await pressButton(user, 'Top level');

    expect(await getParentName(database, 'Felidae')).toBeNull();
  });

  test('reports what a deletion moves, and where', async () => {
    await startEdit('Canidae', /^Delete/);

    expect(
      await screen.findByText(
        'Its contents move to Carnivora: 2 genera, 1 observation. No observation is deleted.',
      ),
    ).toBeOnTheScreen();
  });

  test('deletes a taxon after confirmation', async () => {
    const { user, database } = await startEdit('Canidae', /^Delete/);

    await pressButton(user, 'Move contents and delete');

    expect(await getParentName(database, 'Vulpes')).toBe('Carnivora');
  });

  test('explains why a root with contents cannot be deleted', async () => {
    await startEdit('Carnivora', /^Delete/);

    expect(await screen.findByText(/its contents have nowhere to go/)).toBeOnTheScreen();
  });
});
