import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/features/capture/doubleTap';
import { MAX_FIX_DELAY_MS } from '@/features/capture/quickList/PendingEntrySheet';
import type { LocationFix } from '@/types/position';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { readObservations } from '@test/support/notebookReads';
import { enterPosition } from '@test/support/positionSteps';
import { advanceTime, renderApp, type RenderedApp } from '@test/support/renderApp';
import { pickTaxon } from '@test/support/taxonSteps';

const FOX = 'Vulpes vulpes';
const OWL = 'Strix aluco';

let app: RenderedApp;

async function emitFix(fix: Partial<LocationFix>) {
  act(() => app.services.location.emitFix(fix));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

async function setListPosition() {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(app.user, /^Set a position for this list/);
  await enterPosition(app.user, { lat: '46.5', lon: '8' });
}

async function readSightings(taxonName: string) {
  await advanceTime(0);
  const observations = await readObservations(app.database);
  return observations.find(({ taxon }) => taxon?.name === taxonName)?.sightings ?? [];
}

describe('before the first fix', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.location.fix = null;
    app = await renderApp({ url: '/quick-list', services });
  });

  test('a tapped species is saved when a fix arrives, with the time of the tap', async () => {
    await pickTaxon(app.user, FOX);
    await advanceTime(30_000);

    await emitFix(getPositionNorth(0));

    expect(await readSightings(FOX)).toMatchObject([
      { source: 'gps', observedAt: expect.stringMatching(/^2026-06-14T07:12:0/) },
    ]);
  });

  test('a fix that arrives long after the tap saves nothing automatically', async () => {
    await pickTaxon(app.user, FOX);
    await advanceTime(MAX_FIX_DELAY_MS + 1000);

    await emitFix(getPositionNorth(0));

    expect(await readSightings(FOX)).toEqual([]);
  });

  test('after the user has accepted a poor fix, the list follows later poor fixes', async () => {
    await emitFix({ ...getPositionNorth(0), accuracyM: 150 });
    await pickTaxon(app.user, FOX);
    await pressButton(app.user, /^Use my current position/);
    await emitFix({ ...getPositionNorth(2000), accuracyM: 180 });

    await pickTaxon(app.user, OWL);

    expect(await readSightings(OWL)).toMatchObject([{ ...getPositionNorth(2000), accuracyM: 180 }]);
  });

  test('a manual position applies to the whole list', async () => {
    await pickTaxon(app.user, FOX);
    await pressButton(app.user, 'Choose on the map');
    await enterPosition(app.user, { lat: '46.5', lon: '8' });

    await pickTaxon(app.user, OWL);

    expect(await readSightings(OWL)).toMatchObject([{ lat: 46.5, lon: 8, source: 'manual' }]);
  });

  test('a fix does not replace a manual position', async () => {
    await setListPosition();
    await emitFix(getPositionNorth(0));

    await pickTaxon(app.user, FOX);

    expect(await readSightings(FOX)).toMatchObject([{ source: 'manual' }]);
  });

  test('far from a manual position, one tap returns to the GPS', async () => {
    await setListPosition();
    await emitFix(getPositionNorth(0));

    await pressButton(app.user, 'Use my current position');
    await pickTaxon(app.user, FOX);

    expect(await readSightings(FOX)).toMatchObject([{ source: 'gps' }]);
  });
});

test('after the signal is lost, a species can take the position of the previous one', async () => {
  app = await renderApp({ url: '/quick-list' });
  await pickTaxon(app.user, FOX);
  app.services.location.fix = null;
  await advanceTime(60_000);

  await pickTaxon(app.user, OWL);
  await pressButton(app.user, /^Same as previous/);

  expect(await readSightings(OWL)).toMatchObject([{ ...getPositionNorth(0), source: 'manual' }]);
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.location.permission.status = 'denied';
    app = await renderApp({ url: '/quick-list', services });
  });

  test('a banner explains it', async () => {
    expect(await screen.findByText('Location is off for Dryas.')).toBeOnTheScreen();
  });

  test('a tapped species is saved after manual entry', async () => {
    await pickTaxon(app.user, FOX);
    await enterPosition(app.user, { lat: '46.5', lon: '8' });

    expect(await readSightings(FOX)).toMatchObject([{ lat: 46.5, lon: 8 }]);
  });
});
