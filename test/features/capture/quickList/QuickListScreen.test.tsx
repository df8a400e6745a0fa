import { screen } from '@testing-library/react-native';

import { countSightings } from '@/db/sightings/sightingQueries';
import { listTaxa } from '@/db/taxa/taxonQueries';
import { DOUBLE_TAP_INTERVAL_MS } from '@/features/capture/quickList/EntryList';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openCaptureSheet, pressButton } from '@test/support/captureSteps';
import { countTaps } from '@test/support/countTaps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { readObservations } from '@test/support/draftFixture';
import { insertObservation } from '@test/support/factories';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { enterPosition } from '@test/support/positionSteps';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { pickTaxon } from '@test/support/taxonSteps';

async function renderWithFox() {
  const app = await renderApp({ url: '/quick-list' });
  await pickTaxon(app.user, 'Vulpes vulpes');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  return app;
}

function renderWithoutFix() {
  const services = createFakeServices();
  services.location.fix = null;
  return renderApp({ url: '/quick-list', services });
}

test('40 species take 43 taps, from the gallery and back', async () => {
  const database = await createTestDatabase();
  await insertObservation(database);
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

test('a tap on a result records the species now and here', async () => {
  const { database } = await renderWithFox();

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
  await renderWithFox();

  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

test('tapping a species again raises the count of its row', async () => {
  const { user } = await renderWithFox();

  await pickTaxon(user, 'Vulpes vulpes');

  expect(await screen.findByLabelText('Red fox count')).toHaveDisplayValue('2');
});

test('a typed count is saved', async () => {
  const { user, database } = await renderWithFox();

  await user.type(screen.getByLabelText('Red fox count'), '120');
  await advanceTime(0);

  expect(await readObservations(database)).toMatchObject([
    { sightings: [{ individualCount: 120 }] },
  ]);
});

test('Undo removes the observation that the tap created', async () => {
  const { user } = await renderWithFox();

  await pressButton(user, 'Undo');
  await pressButton(user, 'Close');

  expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
});

describe('without a fix', () => {
  test('a position set by hand applies to the whole list', async () => {
    const { user, database } = await renderWithoutFix();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(user, /^Set a position for this list/);
    await enterPosition(user, { lat: '46.5', lon: '8' });

    await pickTaxon(user, 'Vulpes vulpes');
    await pickTaxon(user, 'Strix aluco');
    await screen.findByText('2 species saved');

    const expected = { sightings: [{ lat: 46.5, lon: 8, source: 'manual' }] };
    expect(await readObservations(database)).toMatchObject([expected, expected]);
  });

  test('a tapped species is recorded once the user has given a position', async () => {
    const { user } = await renderWithoutFix();

    await pickTaxon(user, 'Vulpes vulpes');
    await enterPosition(user, { lat: '46.5', lon: '8' });

    expect(await screen.findByText('1 species saved')).toBeOnTheScreen();
  });

  test('a denied permission is explained', async () => {
    const services = createFakeServices();
    services.location.permission.status = 'denied';

    await renderApp({ url: '/quick-list', services });

    expect(await screen.findByText('Location is off for Dryas.')).toBeOnTheScreen();
  });
});
