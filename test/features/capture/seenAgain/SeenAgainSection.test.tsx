import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/features/capture/doubleTap';
import { FIRST_FIX_TIMEOUT_MS } from '@/features/capture/seenAgain/useSortOrigin';
import { openCaptureSheet } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { countTaps } from '@test/support/countTaps';
import { createNotebook } from '@test/support/factories';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp, type RenderedApp } from '@test/support/renderApp';

const NEARBY_FOX = 'Seen again: Red fox';
const RECENT_OWL = 'Seen again: Tawny owl';

let app: RenderedApp;

beforeEach(async () => {
  const database = await createNotebook([
    {
      taxonName: 'Vulpes vulpes',
      sightings: [{ ...getPositionNorth(40), observedAt: '2026-06-13T08:00:00' }],
    },
    {
      taxonName: 'Strix aluco',
      sightings: [{ ...getPositionNorth(5000), observedAt: '2026-06-13T22:00:00' }],
    },
  ]);
  app = await renderApp({ database });
});

async function recordFox() {
  await openCaptureSheet(app.user);
  await advanceTime(FIRST_FIX_TIMEOUT_MS);
  await screen.findByRole('button', { name: NEARBY_FOX });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(app.user, NEARBY_FOX);
}

async function openSheetWithLateFix() {
  app.services.location.fix = null;
  await openCaptureSheet(app.user);
  await advanceTime(FIRST_FIX_TIMEOUT_MS);
  await emitFix(0);
}

async function emitFix(distanceM: number) {
  act(() => app.services.location.emitFix(getPositionNorth(distanceM)));
  await advanceTime(100);
}

async function listRowLabels() {
  const buttons = await screen.findAllByRole('button', { name: /^Seen again: / });
  return buttons.map((button) => button.props.accessibilityLabel);
}

async function readFoxSightings() {
  const observations = await readObservations(app.database);
  return observations.find(({ taxon }) => taxon?.name === 'Vulpes vulpes')!.sightings;
}

test('a repeat sighting at the current position takes 2 taps from the gallery', async () => {
  expect(await countTaps(app.user, recordFox)).toBe(2);
  expect(await readFoxSightings()).toMatchObject([
    {
      ...getPositionNorth(0),
      source: 'gps',
      observedAt: expect.stringMatching(/^2026-06-14T07:12/),
    },
    { observedAt: '2026-06-13T08:00:00' },
  ]);
});

test('the confirmation names the species', async () => {
  await recordFox();

  expect(await screen.findByText('Saved: Red fox')).toBeOnTheScreen();
});

test('a double tap on the button that opens the sheet saves nothing', async () => {
  await openCaptureSheet(app.user);

  await pressButton(app.user, NEARBY_FOX);

  expect(await readFoxSightings()).toHaveLength(1);
});

test('Undo removes the sighting', async () => {
  await recordFox();
  await advanceTime(2000);

  await pressButton(app.user, 'Undo');

  expect(await readFoxSightings()).toHaveLength(1);
});

test('reopening the sheet removes the Undo that would cover a row', async () => {
  await recordFox();
  await screen.findByRole('button', { name: 'Undo' });

  await openCaptureSheet(app.user);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('a row shows no distance at the position of its sighting', async () => {
  await openCaptureSheet(app.user);

  await emitFix(40);

  expect(await screen.findByText('Here · yesterday')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  await openCaptureSheet(app.user);
  const button = await screen.findByRole('button', { name: NEARBY_FOX });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Saved: Red fox');

  expect(await readFoxSightings()).toHaveLength(2);
});

test('a row shows the distance and the last date', async () => {
  await openCaptureSheet(app.user);

  expect(await screen.findByText('40 m away · yesterday')).toBeOnTheScreen();
});

test('a later fix does not reorder the rows', async () => {
  await openCaptureSheet(app.user);
  await screen.findByRole('button', { name: NEARBY_FOX });

  await emitFix(5000);

  expect(await listRowLabels()).toEqual([NEARBY_FOX, RECENT_OWL]);
});

test('a late first fix does not reorder the rows', async () => {
  await openSheetWithLateFix();

  expect(await listRowLabels()).toEqual([RECENT_OWL, NEARBY_FOX]);
});

test('"Show nearest" sorts by a late first fix', async () => {
  await openSheetWithLateFix();

  await pressButton(app.user, 'Show nearest');

  expect(await listRowLabels()).toEqual([NEARBY_FOX, RECENT_OWL]);
});

test('"Show nearest" sorts again after the user has moved', async () => {
  await openCaptureSheet(app.user);
  await screen.findByRole('button', { name: NEARBY_FOX });
  await emitFix(5000);

  await pressButton(app.user, 'Show nearest');

  expect(await listRowLabels()).toEqual([RECENT_OWL, NEARBY_FOX]);
});

test.each([
  ['no fix', null],
  ['a very poor fix', { ...getPositionNorth(0), accuracyM: 800 }],
])('with %s, the button opens Add sighting instead of saving', async (_description, fix) => {
  app.services.location.fix = fix;

  await recordFox();

  expect(await screen.findByRole('header', { name: 'Add sighting' })).toBeOnTheScreen();
  expect(await readFoxSightings()).toHaveLength(1);
});
