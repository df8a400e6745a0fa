import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { renderApp } from '@test/support/renderApp';
import { lookUpOnline, openEditorTaxonPicker } from '@test/support/taxonSteps';
import { getParentName, getPathByName } from '@test/support/taxonTree';

describe('looking up a name', () => {
  test('creates the missing lineage and stores the external key after confirmation', async () => {
    const { user, database } = await renderApp();
    await openEditorTaxonPicker(user);

    await lookUpOnline(user, 'Rosalia alpina');
    await pressButton(user, 'Add and use');

    expect((await getPathByName(database, 'Rosalia alpina')).slice(-3)).toMatchObject([
      { name: 'Cerambycidae', isStarter: true },
      { name: 'Rosalia', rank: 'genus', isStarter: false },
      { name: 'Rosalia alpina', rank: 'species', externalKey: '1001' },
    ]);
  });

  test('shows "Needs internet" offline and still allows a manual add', async () => {
    const { user, database, services } = await renderApp();
    services.speciesLookup.setBehavior({ isOffline: true });
    await openEditorTaxonPicker(user);

    await lookUpOnline(user, 'Vulpes lagopus');
    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
    await pressButton(user, 'Add manually');
    await pressButton(user, 'Add and use');

    expect(await getParentName(database, 'Vulpes lagopus')).toBe('Vulpes');
  });
});
