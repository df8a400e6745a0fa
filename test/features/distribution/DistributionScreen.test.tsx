import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';
import {
  getMapMarker,
  getMapPins,
  listMapCommands,
  postMapEvent,
  tapMap,
  waitForMapPins,
} from '@test/support/mapSteps';
import { pressAndroidBack } from '@test/support/pressAndroidBack';
import { renderApp } from '@test/support/renderApp';
import { selectOption } from '@test/support/selectOption';

const MARKUP_NAME = '</script><img src=x onerror=alert(1)>';
const SINGLE_PIN_LAT = 46.1;
const SHARED_PIN_LAT = 46.2;

async function renderDistribution(services = createFakeServices()) {
  const database = await createTestDatabase();
  const foxId = await insertObservation(database, {
    taxonName: 'Vulpes vulpes',
    sightings: [
      { observedAt: '2025-03-04T08:00:00', lat: SINGLE_PIN_LAT, accuracyM: 40 },
      { observedAt: '2026-03-05T08:00:00', lat: SHARED_PIN_LAT },
    ],
  });
  await insertObservation(database, {
    taxonName: 'Erithacus rubecula',
    commonNames: [MARKUP_NAME],
    sightings: [{ observedAt: '2026-05-01T09:00:00', lat: SHARED_PIN_LAT }],
  });
  const context = await renderApp({ database, services, url: '/distribution' });
  await waitForMapPins(services, 3);

  async function selectPins(lat: number) {
    const pinIds = getMapPins(services)
      .filter((pin) => pin.lat === lat)
      .map((pin) => pin.id);
    await postMapEvent(services, { type: 'pinsSelected', pinIds });
    await screen.findByText(/sightings? here/);
  }

  return { ...context, foxId, selectPins };
}

test('shows an empty state without sightings', async () => {
  await renderApp({ url: '/distribution' });
  expect(await screen.findByText('No sightings to show')).toBeVisible();
});

test('is titled with the name of the filtered observation', async () => {
  const database = await createTestDatabase();
  const observationId = await insertObservation(database, { commonNames: ['Old oak'] });
  await renderApp({ database, url: `/distribution?observationId=${observationId}` });
  expect(await screen.findByRole('header', { name: 'Old oak' })).toBeVisible();
});

describe('chart', () => {
  test('summarizes sightings, species and the peak month', async () => {
    await renderDistribution();
    expect(await screen.findByText('3 sightings of 2 species · most in March')).toBeVisible();
  });

  test('filters the pins by the pressed month', async () => {
    const { services, user } = await renderDistribution();
    await user.press(screen.getByRole('button', { name: 'May, 1 sighting' }));
    await waitForMapPins(services, 1);
  });

  test('shows every pin again after "All months"', async () => {
    const { services, user } = await renderDistribution();
    await user.press(screen.getByRole('button', { name: 'May, 1 sighting' }));
    await waitForMapPins(services, 1);
    await user.press(screen.getByRole('button', { name: 'All months' }));
    await waitForMapPins(services, 3);
  });

  test('filters the pins by year', async () => {
    const { services } = await renderDistribution();
    await selectOption('Year', '2026');
    await waitForMapPins(services, 2);
  });

  test('filters the bars by year', async () => {
    await renderDistribution();
    await selectOption('Year', '2026');
    expect(await screen.findByRole('button', { name: 'March, 1 sighting' })).toBeVisible();
  });
});

describe('pin card', () => {
  test('opens the observation', async () => {
    const { foxId, selectPins, user, view } = await renderDistribution();
    await selectPins(SINGLE_PIN_LAT);
    await user.press(screen.getByRole('button', { name: /4 Mar 2025/ }));
    expect(view.getPathname()).toBe(`/observation/${foxId}`);
  });

  test('lists the observations of coincident pins, with their names as text', async () => {
    const { selectPins } = await renderDistribution();
    await selectPins(SHARED_PIN_LAT);
    expect(screen.getByText('Red fox')).toBeVisible();
    expect(screen.getByText(MARKUP_NAME)).toBeVisible();
  });

  test('marks the selected sighting with its accuracy', async () => {
    const { selectPins, services } = await renderDistribution();
    await selectPins(SINGLE_PIN_LAT);
    const expectedMarker = { lat: SINGLE_PIN_LAT, accuracyM: 40 };
    await waitFor(() => expect(getMapMarker(services, 'selection')).toMatchObject(expectedMarker));
  });

  test('closes on a tap on the map', async () => {
    const { selectPins, services } = await renderDistribution();
    await selectPins(SINGLE_PIN_LAT);
    await tapMap(services, { lat: 47, lon: 8 });
    expect(screen.queryByText('1 sighting here')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('closes on the back action', async () => {
      jest.spyOn(BackHandler, 'addEventListener');
      const { selectPins } = await renderDistribution();
      await selectPins(SINGLE_PIN_LAT);
      pressAndroidBack();

      expect(screen.queryByText('1 sighting here')).toBeNull();
    });
  }

  test('closes when a filter changes the pins', async () => {
    const { selectPins, services, user } = await renderDistribution();
    await selectPins(SINGLE_PIN_LAT);
    await user.press(screen.getByRole('button', { name: 'May, 1 sighting' }));
    await waitForMapPins(services, 1);
    expect(screen.queryByText('1 sighting here')).toBeNull();
  });
});

describe('own position', () => {
  test('is not watched before the button is pressed', async () => {
    const { services } = await renderDistribution();
    expect(services.location.getWatchCount()).toBe(0);
  });

  test('is marked after the button is pressed', async () => {
    const { services, user } = await renderDistribution();
    await user.press(screen.getByRole('button', { name: 'Show my position' }));
    await waitFor(() => expect(getMapMarker(services, 'user')).toMatchObject({ lat: 46.948 }));
  });

  test('centres the map after the button is pressed', async () => {
    const { services, user } = await renderDistribution();
    await user.press(screen.getByRole('button', { name: 'Show my position' }));
    await waitFor(() =>
      expect(listMapCommands(services, 'centerOn')).toMatchObject([{ point: { lat: 46.948 } }]),
    );
  });

  test('offers the system settings when the permission is denied', async () => {
    const services = createFakeServices();
    services.location.permission.status = 'denied';
    const { user } = await renderDistribution(services);
    await user.press(screen.getByRole('button', { name: 'Show my position' }));
    await pressButton(user, 'Open settings');
    expect(services.linking.openSettings).toHaveBeenCalled();
  });
});
