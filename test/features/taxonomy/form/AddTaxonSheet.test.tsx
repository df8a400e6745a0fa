import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { selectOption } from '@test/support/selectOption';
import { pickTaxon, startManualAdd } from '@test/support/taxonSteps';
import {
  createTreeDatabase,
  formatPath,
  getParentName,
  getPathByName,
  listPaths,
} from '@test/support/taxonTree';

import { expectFieldText, renderOpenPicker } from '../renderTaxonField';

async function openAddSheet(name: string, parentName?: string) {
  const app = await renderOpenPicker();
  await startManualAdd(app.user, name);
  if (parentName) {
    await pressButton(app.user, 'Parent group');
    await pickTaxon(app.user, parentName);
  }
  return app;
}

describe('adding a name in the picker', () => {
  test('preselects the genus of a binomial typed in lower case', async () => {
    const { user, database } = await openAddSheet('vulpes lagopus');

    await pressButton(user, 'Add and use');

    expect(await getParentName(database, 'Vulpes lagopus')).toBe('Vulpes');
  });

  test('selects the added taxon', async () => {
    const { user } = await openAddSheet('Vulpes lagopus');

    await user.paste(screen.getByLabelText('Common name (English)'), ' Arctic fox ');
    await pressButton(user, 'Add and use');

    await expectFieldText('Arctic fox');
  });

  test('adds a missing genus too', async () => {
    const { user, database } = await openAddSheet('Puma concolor', 'Felidae');

    await pressButton(user, 'Add and use');

    const path = await getPathByName(database, 'Puma concolor');
    expect(formatPath(path.slice(-3))).toBe('Felidae/Puma/Puma concolor');
  });

  test('prompts for one of two homonymous genera', async () => {
    const { user, database } = await openAddSheet('Prunella hyssopifolia');

    await pressButton(user, /^Plants/);
    await pressButton(user, 'Add and use');

    const path = await getPathByName(database, 'Prunella hyssopifolia');
    expect(formatPath(path.slice(-3))).toBe('Lamiaceae/Prunella/Prunella hyssopifolia');
  });

  test('requires a parent', async () => {
    const { user } = await openAddSheet('Puma concolor');

    await pressButton(user, 'Add and use');

    expect(await screen.findByText('Choose the group that it belongs to.')).toBeOnTheScreen();
  });

  test('adds a species to an empty tree', async () => {
    const { database } = await createTreeDatabase([]);
    const { user } = await renderOpenPicker({ database });
    await startManualAdd(user, 'Puma concolor');

    await pressButton(user, 'Parent group');
    await pressButton(user, 'Top level');
    await pressButton(user, 'Add and use');

    expect(await listPaths(database)).toEqual(['Puma', 'Puma/Puma concolor']);
  });

  test('explains a duplicate name', async () => {
    const { user } = await openAddSheet('Vulpes vulpes');

    await pressButton(user, 'Add and use');

    expect(await screen.findByText(/already an entry called Vulpes vulpes/)).toBeOnTheScreen();
  });

  test('explains a rank above that of the parent', async () => {
    const { user } = await openAddSheet('Primates', 'Felidae');

    await selectOption('Rank', 'Order');
    await pressButton(user, 'Add and use');

    expect(
      await screen.findByText(/^Primates \(order\) cannot be under Felidae/),
    ).toBeOnTheScreen();
  });

  test('prompts before discarding typed text', async () => {
    const { user } = await openAddSheet('Vulpes lagopus');
    await user.paste(screen.getByLabelText('Common name (English)'), 'Arctic fox');

    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
