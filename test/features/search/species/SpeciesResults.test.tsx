import { screen } from '@testing-library/react-native';

import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import type { ObservationOverrides } from '@test/support/factories';
import {
  getResultLabels,
  getResultNames,
  pressSearchButton,
  renderSearch,
  searchText,
} from '@test/support/searchSteps';

import { CATERPILLAR, FOX, NOTEBOOK } from '../notebook';

async function openLifeList(observations: ObservationOverrides[]) {
  const app = await renderSearch(observations);
  await pressSearchButton(app.user, /^Life list/);
  return app;
}

test('rows show the sighting count and the first and last date', async () => {
  await openLifeList(NOTEBOOK);

  expect(getResultLabels()).toEqual([
    'Common buzzard, 1 sighting, 31 Mar 2026',
    'Red kite, 1 sighting, 8 Jun 2026',
    'Red fox, 2 sightings, 4 Mar 2025 – 14 Jun 2026',
    'Unidentified, 1 sighting, 1 Jul 2024',
  ]);
});

test('records above species rank are counted apart', async () => {
  await openLifeList([FOX, { taxonName: 'Vulpes' }]);

  expect(screen.getByText('1 species · 3 sightings')).toBeVisible();
  expect(screen.getByRole('header', { name: 'Not identified to species' })).toBeVisible();
});

test('the list of today covers only the sightings of today', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await pressSearchButton(user, /^Today/);

  expect(getResultLabels()).toEqual(['Red fox, 1 sighting, 14 Jun 2026']);
});

test('a list without matches shows the no-result message', async () => {
  const { user } = await openLifeList([FOX]);

  await searchText(user, 'wolf');

  expect(screen.getByRole('header', { name: 'No observations found' })).toBeVisible();
});

test('a long list mounts only a part of its rows', async () => {
  const species = createStarterTaxa().filter(({ rank }) => rank === 'species');

  await openLifeList(species.slice(0, 300).map(({ id }) => ({ taxonId: id })));

  expect(screen.getByText('300 species · 300 sightings')).toBeVisible();
  expect(getResultLabels().length).toBeLessThan(50);
});

test('the list can be shared as text', async () => {
  const { user, services } = await openLifeList([FOX]);

  await pressSearchButton(user, 'Share this list');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Red fox (Vulpes vulpes): 2 sightings'),
  );
});

test('a failure to share is reported', async () => {
  const { user, services } = await openLifeList([FOX]);
  services.sharing.shareText.mockRejectedValue(new Error('No share target.'));

  await pressSearchButton(user, 'Share this list');

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('a species with one observation opens that observation', async () => {
  const { user, view } = await openLifeList([FOX]);

  await pressSearchButton(user, /^Red fox/);

  expect(view.getPathname()).toMatch(/^\/observation\//);
});

test('a species with several observations opens its album page', async () => {
  const { user, view } = await openLifeList([FOX, FOX]);

  await pressSearchButton(user, /^Red fox/);

  expect(view.getPathname()).toMatch(/^\/album\//);
});

test('the Unidentified row shows its observations as tiles', async () => {
  const { user } = await openLifeList([FOX, CATERPILLAR, { commonNames: ['Little bells'] }]);

  await pressSearchButton(user, /^Unidentified/);

  expect(getResultNames()).toEqual(['Little bells', 'Green caterpillar']);
});
