import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { findSightingRows } from '@test/support/detailSteps';
import { createNotebook } from '@test/support/factories';
import { advanceTime, renderApp } from '@test/support/renderApp';

async function addSightingFromGallery() {
  const database = await createNotebook([
    {
      taxonName: 'Vulpes vulpes',
      sightings: [{ observedAt: '2026-05-01T09:00:00' }],
    },
  ]);
  const { user } = await renderApp({ database });

  await pressButton(user, /^Red fox, 1 May/);
  await pressButton(user, 'Add sighting');
  await screen.findByText('46.94800, 7.44740');
  await user.press(screen.getByRole('button', { name: 'Save sighting' }));
  await advanceTime(500);
  return user;
}

describe('adding a sighting without media to an existing observation', () => {
  test('lists two sightings in the detail', async () => {
    await addSightingFromGallery();

    expect(await findSightingRows()).toHaveLength(2);
    expect(screen.getByRole('button', { name: /^Today, 07:12/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^1 May 2026, 09:00/ })).toBeOnTheScreen();
  });

  test('updates the date in the gallery', async () => {
    const user = await addSightingFromGallery();

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: /^Red fox, Today, 07:12/ })).toBeOnTheScreen();
  });
});
