import { screen } from '@testing-library/react-native';

import { advanceTime } from '@test/support/renderApp';
import {
  getResultNames,
  pressSearchButton,
  renderSearch,
  searchText,
} from '@test/support/searchSteps';

import { NOTEBOOK } from '../notebook';

test('an empty notebook reports that there is nothing to search', async () => {
  await renderSearch([]);

  expect(screen.getByRole('header', { name: 'Nothing to search yet' })).toBeVisible();
});

test('each species list shows its number of species', async () => {
  await renderSearch(NOTEBOOK);

  const cards = screen.getAllByRole('button', { name: /\d species$/ });

  expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
    'Today, 1 species',
    'Last 7 days, 2 species',
    'This year, 3 species',
    'Life list, 3 species',
  ]);
});

test('the list of today starts again after midnight', async () => {
  await renderSearch(NOTEBOOK);

  jest.setSystemTime(new Date('2026-06-15T00:00:00+02:00'));
  await advanceTime(60_000);

  expect(await screen.findByRole('button', { name: 'Today, 0 species' })).toBeVisible();
});

test('a recorded group shows its observations', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await pressSearchButton(user, 'Mammals');

  expect(getResultNames()).toEqual(['Red fox']);
});

test('blank text keeps the suggestions', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await searchText(user, '  ');

  expect(screen.getByRole('header', { name: 'Species lists' })).toBeVisible();
});

test('closing the life list returns to the suggestions', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, /^Life list/);

  await pressSearchButton(user, 'Remove Life list');

  expect(screen.getByRole('header', { name: 'Species lists' })).toBeVisible();
});
