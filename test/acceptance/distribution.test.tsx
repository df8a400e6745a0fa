import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { createNotebook, findTaxonId } from '@test/support/factories';
import { waitForMapPins } from '@test/support/mapSteps';
import { renderApp } from '@test/support/renderApp';

test('the distribution of a genus shows a pin for each sighting and a bar for each month', async () => {
  const database = await createNotebook([
    {
      taxonName: 'Vulpes vulpes',
      sightings: [
        { observedAt: '2025-03-04T08:00:00', lat: 46.1 },
        { observedAt: '2026-03-31T23:30:00', lat: 46.2 },
        { observedAt: '2025-07-15T06:00:00', lat: 46.3 },
      ],
    },
    {
      taxonName: 'Vulpes',
      sightings: [{ observedAt: '2026-03-10T12:00:00', lat: 46.4 }],
    },
    {
      taxonName: 'Aves',
      sightings: [{ observedAt: '2026-03-11T12:00:00' }],
    },
  ]);
  const genusId = await findTaxonId(database, 'Vulpes');
  const { services, user } = await renderApp({ database, url: `/album/${genusId}` });

  await pressButton(user, 'Show distribution');

  await waitForMapPins(services, 4);
  expect(screen.getByRole('button', { name: 'March, 3 sightings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'July, 1 sighting' })).toBeVisible();
});
