import { screen } from '@testing-library/react-native';

import {
  getResultNames,
  pressSearchButton,
  renderSearch,
  searchText,
  setDateRange,
  waitForResults,
} from '@test/support/searchSteps';
import { pickTaxon } from '@test/support/taxonSteps';

import { NOTEBOOK } from '../notebook';

test('a group finds the observations of its descendants', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, 'Group');

  await pickTaxon(user, 'Accipitridae');
  await waitForResults();

  expect(getResultNames()).toEqual(['Red kite', 'Common buzzard']);
});

test('removing the group chip keeps the text', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, 'Birds');
  await searchText(user, 'red');

  await pressSearchButton(user, 'Remove Birds');

  expect(getResultNames()).toEqual(['Red fox', 'Red kite']);
});

test('a group replaces To identify', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, 'To identify');
  await pressSearchButton(user, 'Group');

  await pickTaxon(user, 'Canidae');
  await waitForResults();

  expect(getResultNames()).toEqual(['Red fox']);
});

test('To identify finds the observations without a taxon', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await pressSearchButton(user, 'To identify');

  expect(getResultNames()).toEqual(['Green caterpillar']);
});

test('a date range matches any sighting and includes both end days', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await setDateRange(user, '2025-03-04', '2026-03-31');

  expect(getResultNames()).toEqual(['Red fox', 'Common buzzard']);
});

test('a preset counts only the sightings in its range', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, 'From');

  await pressSearchButton(user, 'Last 7 days');

  expect(screen.getByText('2 observations · 2 sightings')).toBeVisible();
});

test('removing a preset removes both of its dates', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, /^Today/);

  await pressSearchButton(user, 'Remove Today');

  expect(screen.getByRole('header', { name: 'Species lists' })).toBeVisible();
});

test('removing one date keeps the other', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await setDateRange(user, '2025-01-01', '2025-12-31');

  await pressSearchButton(user, 'Remove From 1 Jan 2025');

  expect(getResultNames()).toEqual(['Red fox', 'Green caterpillar']);
});

test('a reversed range can be swapped', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await setDateRange(user, '2026-03-31', '2026-03-01');
  expect(screen.getByRole('alert')).toHaveTextContent(/The dates are reversed/);

  await pressSearchButton(user, 'Swap dates');

  expect(getResultNames()).toEqual(['Common buzzard']);
});
