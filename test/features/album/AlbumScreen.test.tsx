import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { findTaxonId, insertObservation } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { renderAtTaxon } from '@test/support/taxonSteps';
import { createTreeDatabase } from '@test/support/taxonTree';

async function renderAlbum(taxonName?: string) {
  const { database } = await createTreeDatabase([
    'Carnivora:order/Canidae:family/Vulpes vulpes:species',
    'Carnivora/Ailuridae:family',
  ]);
  await insertObservation(database, { taxonName: 'Vulpes vulpes', commonNames: ['Vixen'] });
  await insertObservation(database, { taxonName: 'Carnivora', commonNames: ['Tracks'] });
  await insertObservation(database, { commonNames: ['Brown moth'] });
  return taxonName
    ? renderAtTaxon('/album/', taxonName, database)
    : renderApp({ url: '/album', database });
}

describe('the Album', () => {
  test('lists recorded children before the others', async () => {
    await renderAlbum('Carnivora');

    const children = await screen.findAllByLabelText(/, \d+ observations?$/);

    expect(children.map((child) => child.props.accessibilityLabel)).toEqual([
      'Canidae, 1 observation',
      'Ailuridae, 0 observations',
    ]);
  });

  test('counts the observations and species of a subtree', async () => {
    await renderAlbum('Carnivora');

    expect(await screen.findByText('Order · 2 observations · 1 species')).toBeOnTheScreen();
  });

  test.each([
    ['Carnivora', 'Tracks'],
    ['Vulpes vulpes', 'Vixen'],
  ])('lists the own observations of %s', async (taxonName, expectedName) => {
    await renderAlbum(taxonName);

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });

  test('shows all observations beneath a node with one tap', async () => {
    const { user } = await renderAlbum('Carnivora');

    await user.press(await screen.findByRole('radio', { name: 'Observations' }));

    expect(await screen.findByText('Vixen')).toBeOnTheScreen();
  });

  test('lists observations without a taxon under "To identify"', async () => {
    const { user } = await renderAlbum();

    await pressButton(user, 'To identify, 1 observation');

    expect(await screen.findByText('Brown moth')).toBeOnTheScreen();
  });

  test('pops the stack to a visited ancestor in the breadcrumb', async () => {
    const { user, view } = await renderAlbum();
    for (const name of [/^Carnivora,/, /^Canidae,/, /^Vulpes vulpes,/])
      await pressButton(user, name);
    await screen.findByText('Vixen');

    await user.press(screen.getByRole('link', { name: 'Carnivora' }));
    await pressButton(user, 'Back');

    expect(view.getPathname()).toBe('/album');
  });

  test('opens an ancestor that was not visited', async () => {
    const { user } = await renderAlbum('Vulpes vulpes');
    await screen.findByText('Vixen');

    await user.press(screen.getByRole('link', { name: 'Carnivora' }));

    expect(await screen.findByRole('header', { name: 'Carnivora' })).toBeOnTheScreen();
  });

  test.each([
    ['Show distribution', '/distribution'],
    ['Edit tree', '/tree'],
  ])('passes the taxon from "%s" to %s', async (label, pathname) => {
    const { user, view, database } = await renderAlbum('Canidae');

    await pressButton(user, label);

    const taxonId = await findTaxonId(database, 'Canidae');
    expect(view.getPathnameWithParams()).toBe(`${pathname}?taxonId=${taxonId}`);
  });

  test('explains a taxon that no longer exists', async () => {
    await renderApp({ url: '/album/deleted-id' });

    expect(await screen.findByText('No longer in your tree')).toBeOnTheScreen();
  });

  test('mounts a bounded number of rows for thousands of children', async () => {
    const branches = Array.from({ length: 3_000 }, (_, index) => `Root/Child ${index}`);
    await renderAtTaxon('/album/', 'Root', (await createTreeDatabase(branches)).database);

    expect((await screen.findAllByLabelText(/^Child/)).length).toBeLessThan(60);
  });
});
