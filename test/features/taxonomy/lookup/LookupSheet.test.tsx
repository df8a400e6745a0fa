import { screen } from '@testing-library/react-native';

import { listTaxa } from '@/db/taxa/taxonQueries';
import { pressButton } from '@test/support/commonSteps';
import { advanceTime } from '@test/support/renderApp';
import { lookUpOnline } from '@test/support/taxonSteps';
import { createTreeDatabase } from '@test/support/taxonTree';

import { expectFieldText, renderOpenPicker } from '../renderTaxonField';

describe('LookupSheet', () => {
  test.each([
    ['Rosalia alpina', '2 entries will be added to your tree.'],
    ['Rosalia alpna', 'Closest spelling in GBIF'],
    ['Alopex lagopus', 'Accepted name for Alopex lagopus'],
    ['Nomen nudum', 'No confident match'],
    ['Vulpes imaginaria', /^GBIF knows the group Vulpes, but not/],
  ])('the look-up of "%s" shows %s', async (name, expectedText) => {
    const { user } = await renderOpenPicker();

    await lookUpOnline(user, name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('selects the accepted species of a synonym', async () => {
    const { user } = await renderOpenPicker();

    await lookUpOnline(user, 'Alopex lagopus');
    await pressButton(user, 'Add and use');

    await expectFieldText('Vulpes lagopus');
  });

  test('only sets the external key of a species that the tree has', async () => {
    const { user, database } = await renderOpenPicker();

    await lookUpOnline(user, 'Vulpes vulpes');
    await pressButton(user, 'Choose “Vulpes vulpes”');

    const changedTaxa = (await listTaxa(database)).filter(
      ({ updatedAt }) => Date.parse(updatedAt) > 0,
    );
    expect(changedTaxa).toMatchObject([
      { name: 'Vulpes vulpes', isStarter: true, externalKey: '2001' },
    ]);
  });

  test('gives the accepted key to a species that the tree has under a synonym', async () => {
    const { database } = await createTreeDatabase(['Animalia:kingdom/Alopex lagopus:species']);
    const { user } = await renderOpenPicker({ database });

    await lookUpOnline(user, 'Alopex lagopus');
    await pressButton(user, 'Choose “Alopex lagopus”');

    expect(await listTaxa(database)).toMatchObject([
      { name: 'Animalia' },
      { name: 'Alopex lagopus', externalKey: '2002' },
    ]);
  });

  test('prompts for the kingdom of a homonym', async () => {
    const { user } = await renderOpenPicker();

    await lookUpOnline(user, 'Oenanthe');
    await pressButton(user, 'Plants');

    expect(await screen.findByLabelText('Family, Apiaceae, In your tree')).toBeOnTheScreen();
  });

  test('offers a retry after a timeout', async () => {
    const { user, services } = await renderOpenPicker();
    services.speciesLookup.setBehavior({ delayMs: 60_000 });
    await lookUpOnline(user, 'Rosalia alpina');
    await advanceTime(8_000);
    services.speciesLookup.setBehavior({});

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Found in GBIF')).toBeOnTheScreen();
  });

  test('labels a cached response', async () => {
    const { user, services } = await renderOpenPicker();
    await lookUpOnline(user, 'Rosalia alpina');
    await pressButton(user, 'Close');
    services.speciesLookup.setBehavior({ isOffline: true });

    await pressButton(user, /^Look up online/);

    expect(await screen.findByText(/answer from an earlier look-up/)).toBeOnTheScreen();
  });

  test('sends one request, with nothing but the name', async () => {
    const { user, services } = await renderOpenPicker();

    await lookUpOnline(user, 'Rosalia alpina');
    await pressButton(user, 'Add and use');

    expect(services.speciesLookup.requests).toEqual([{ name: 'Rosalia alpina' }]);
  });
});
