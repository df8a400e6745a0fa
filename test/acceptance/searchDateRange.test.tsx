import { screen } from '@testing-library/react-native';

import { getResultNames, renderSearch, searchText, setDateRange } from '@test/support/searchSteps';

test('a common name with a date range that excludes all its sightings finds nothing', async () => {
  const { user } = await renderSearch([
    {
      commonNames: ['Vixen by the barn'],
      sightings: [{ observedAt: '2026-02-28T23:59:00' }, { observedAt: '2026-04-01T00:00:00' }],
    },
  ]);
  await searchText(user, 'vixen');
  expect(getResultNames()).toEqual(['Vixen by the barn']);

  await setDateRange(user, '2026-03-01', '2026-03-31');

  expect(getResultNames()).toEqual([]);
  expect(screen.getByRole('header', { name: 'No observations found' })).toBeVisible();
});
