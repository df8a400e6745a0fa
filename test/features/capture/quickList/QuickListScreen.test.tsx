import { screen } from '@testing-library/react-native';

import { countSightings } from '@/db/sightings/sightingQueries';
import { listTaxa } from '@/db/taxa/taxonQueries';
import { DOUBLE_TAP_INTERVAL_MS } from '@/features/capture/doubleTap';
import { openCaptureSheet } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { countTaps } from '@test/support/countTaps';
import { createNotebook } from '@test/support/factories';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { pickTaxon } from '@test/support/taxonSteps';

async function renderListWithFox() {
  const app = await renderApp({ url: '/quick-list' });
  await pickTaxon(app.user, 'Vulpes vulpes');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  return app;
}

test('40 species take 43 taps, from the gallery and back', async () => {
  const database = await createNotebook([{}]);
  const species = (await listTaxa(database)).filter(({ rank }) => rank === 'species').slice(0, 40);
  const { user } = await renderApp({ database });

  const tapCount = await countTaps(user, async () => {
    await openCaptureSheet(user);
    await pressButton(user, 'Find another…');
    for (const { name } of species) await pickTaxon(user, name);
    await screen.findByText('40 species saved');
    await pressButton(user, 'Close');
  });

  expect(tapCount).toBe(43);
  expect(await countSightings(database, { fromDate: '2026-06-14' })).toBe(40);
}, 180_000);

test('a tap on a result records the species at the current time and position', async () => {
  const { database } = await renderListWithFox();

  expect(await readObservations(database)).toMatchObject([
    {
      taxon: { name: 'Vulpes vulpes' },
      sightings: [
        {
          ...getPositionNorth(0),
          source: 'gps',
          observedAt: expect.stringMatching(/^2026-06-14T07:12/),
        },
      ],
    },
  ]);
});

test('a tap on a result clears the search field', async () => {
  await renderListWithFox();

  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

test('tapping a species again raises the count of its row', async () => {
  const { user } = await renderListWithFox();

  await pickTaxon(user, 'Vulpes vulpes');

  expect(await screen.findByLabelText('Red fox count')).toHaveDisplayValue('2');
});

test('a typed count is saved', async () => {
  const { user, database } = await renderListWithFox();

  await user.type(screen.getByLabelText('Red fox count'), '120');
  await advanceTime(0);

  expect(await readObservations(database)).toMatchObject([
    { sightings: [{ individualCount: 120 }] },
  ]);
});

test('a double tap on Undo reverts one change', async () => {
  const { user } = await renderListWithFox();
  await pickTaxon(user, 'Strix aluco');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await pressButton(user, 'Undo');
  await pressButton(user, 'Undo');
  await advanceTime(0);

  expect(screen.getByText('1 species saved')).toBeOnTheScreen();
});

test('Undo removes the observation that the tap created', async () => {
  const { user } = await renderListWithFox();

  await pressButton(user, 'Undo');
  await pressButton(user, 'Close');

  expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
});
