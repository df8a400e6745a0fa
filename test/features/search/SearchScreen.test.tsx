import { screen } from '@testing-library/react-native';

import { getMapPins, waitForMapPins } from '@test/support/mapSteps';
import {
  getResultNames,
  getSearchField,
  pressSearchButton,
  renderSearch,
  searchText,
  selectResultView,
  setDateRange,
} from '@test/support/searchSteps';
import { setWindowSize } from '@test/support/setWindowSize';

import { NOTEBOOK } from './notebook';

test.each([
  ['red', ['Red fox', 'Red kite']],
  ['vul vul', ['Red fox']],
  ['maeusebussard', ['Common buzzard']],
  ['CATERPILLAR', ['Green caterpillar']],
  ['%', []],
])('typing "%s" finds %j', async (text, expectedNames) => {
  const { user } = await renderSearch(NOTEBOOK);

  await searchText(user, text);

  expect(getResultNames()).toEqual(expectedNames);
});

test('the results are counted', async () => {
  const { user } = await renderSearch(NOTEBOOK);

  await searchText(user, 'red');

  expect(screen.getByText('2 observations · 3 sightings')).toBeVisible();
});

test('a search without results can be cleared', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await searchText(user, 'wolf');

  await pressSearchButton(user, 'Clear search');

  expect(getSearchField()).toHaveDisplayValue('');
  expect(screen.getByRole('header', { name: 'Species lists' })).toBeVisible();
});

test('a name that the filters exclude can be searched without them', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, 'Birds');
  await searchText(user, 'fox');

  await pressSearchButton(user, 'Search without filters');

  expect(getResultNames()).toEqual(['Red fox']);
});

test('the map shows only the sightings in the date range', async () => {
  const { user, services } = await renderSearch([
    {
      sightings: [
        { observedAt: '2026-03-10', lat: 46.1 },
        { observedAt: '2026-04-10', lat: 46.2 },
      ],
    },
  ]);
  await setDateRange(user, '2026-03-01', '2026-03-31');

  await selectResultView(user, 'Map');

  await waitForMapPins(services, 1);
  expect(getMapPins(services)).toMatchObject([{ lat: 46.1 }]);
});

test('exporting the results passes the filter on', async () => {
  const { user, view } = await renderSearch(NOTEBOOK);
  await pressSearchButton(user, /^This year/);
  await searchText(user, 'red');

  await pressSearchButton(user, 'Export these results');

  expect(view.getPathname()).toBe('/export');
  expect(view.getSearchParams()).toEqual({
    text: 'red',
    fromDate: '2026-01-01',
    toDate: '2026-06-14',
  });
});

test('the search is kept after viewing a result', async () => {
  const { user } = await renderSearch(NOTEBOOK);
  await searchText(user, 'red');
  await pressSearchButton(user, /^Red fox/);

  await pressSearchButton(user, 'Back');

  expect(getResultNames()).toEqual(['Red fox', 'Red kite']);
});

test('in a wide window a result opens beside the search', async () => {
  setWindowSize(1180, 820);
  const { user } = await renderSearch(NOTEBOOK);
  await searchText(user, 'fox');

  await pressSearchButton(user, /^Red fox/);

  expect(screen.getByRole('button', { name: 'Add sighting' })).toBeVisible();
  expect(getSearchField()).toBeVisible();
});

test('a failed search can be retried', async () => {
  const { user, database } = await renderSearch(NOTEBOOK);
  await database.execute('ALTER TABLE sightings RENAME TO unavailable');
  await searchText(user, 'fox');
  await database.execute('ALTER TABLE unavailable RENAME TO sightings');

  await pressSearchButton(user, 'Retry');

  expect(getResultNames()).toEqual(['Red fox']);
});
