import { screen } from '@testing-library/react-native';

import type { FakeMediaFile } from '@test/fakes/mediaPicker';
import { startCapture } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { countTaps } from '@test/support/countTaps';
import { getPositionNorth } from '@test/support/getPositionNorth';
import { readDrafts, readObservations } from '@test/support/notebookReads';
import { enterPosition, pickDateTime } from '@test/support/positionSteps';
import { advanceTime, renderApp, type RenderedApp } from '@test/support/renderApp';
import { pickTaxon } from '@test/support/taxonSteps';

import { buildPhoto } from './batchFixture';

const DECODE_DURATION_MS = 10_000;

let app: RenderedApp;

beforeEach(async () => {
  app = await renderApp();
});

async function selectFiles(files: FakeMediaFile[]) {
  app.services.mediaPicker.setNextSelection(files);
  await startCapture(app.user, 'Import from library');
}

async function openReview(files: FakeMediaFile[]) {
  await selectFiles(files);
  await screen.findByText('Grouped by time and place.');
}

/** Returns the saved observations, oldest first. */
async function saveGroups(buttonName: string) {
  await pressButton(app.user, buttonName);
  await screen.findByText(/^\d+ observations? saved/);
  return (await readObservations(app.database)).reverse();
}

test('30 photos become 10 observations in 34 taps', async () => {
  const photos = Array.from({ length: 30 }, (_value, index) =>
    buildPhoto(Math.floor(index / 3) * 10),
  );
  // The system picker takes one tap per photo, and one to confirm.
  const pickerTapCount = photos.length + 1;

  const appTapCount = await countTaps(app.user, async () => {
    await openReview(photos);
    await saveGroups('Save 10 observations');
  });

  expect(appTapCount + pickerTapCount).toBe(34);
  expect(await screen.findByText(/^10 observations · /)).toBeOnTheScreen();
});

test('the picker allows 200 photos', async () => {
  await startCapture(app.user, 'Import from library');

  expect(app.services.mediaPicker.pickMedia).toHaveBeenCalledWith(200);
});

test('a selection that forms one group opens the editor', async () => {
  await selectFiles([buildPhoto(0), buildPhoto(1)]);

  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('an unreadable file is reported without stopping the import', async () => {
  await openReview([
    buildPhoto(0),
    { ...buildPhoto(10), fileName: 'broken.jpg', content: 'corrupt' },
    buildPhoto(20),
  ]);

  expect(screen.getByText('broken.jpg could not be read.')).toBeOnTheScreen();
  expect(await saveGroups('Save 2 observations')).toHaveLength(2);
});

test('a selection without a readable file leads back to the gallery', async () => {
  await selectFiles([0, 10].map((minutes) => ({ ...buildPhoto(minutes), content: 'corrupt' })));
  await screen.findByText('Nothing to import');

  await pressButton(app.user, 'Back');

  expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
});

test('a group can be excluded', async () => {
  await openReview([buildPhoto(0), buildPhoto(10)]);

  await pressButton(app.user, 'More for group 1');
  await pressButton(app.user, 'Leave out of the import');

  expect(await saveGroups('Save 1 observation')).toMatchObject([
    { lastObservedAt: '2026-06-13T09:10:00' },
  ]);
});

test('Split divides a group at the chosen index', async () => {
  await openReview([buildPhoto(0), buildPhoto(1), buildPhoto(2), buildPhoto(10)]);

  await pressButton(app.user, 'Split group 1');
  await pressButton(app.user, 'Split after photo 2');

  const observations = await saveGroups('Save 3 observations');
  expect(observations.map(({ media }) => media.length)).toEqual([2, 1, 1]);
});

test('Join adds a group to the previous one', async () => {
  await openReview([buildPhoto(0), buildPhoto(10), buildPhoto(20)]);

  await pressButton(app.user, 'Join group 3 with the previous one');

  const observations = await saveGroups('Save 2 observations');
  expect(observations.map(({ media }) => media.length)).toEqual([1, 2]);
});

test('a double tap on Join does not join the group that moves up', async () => {
  await openReview([buildPhoto(0), buildPhoto(10), buildPhoto(20)]);

  await pressButton(app.user, 'Join group 2 with the previous one');
  await pressButton(app.user, 'Join group 2 with the previous one');

  expect(await saveGroups('Save 2 observations')).toHaveLength(2);
});

test('a tap on a thumbnail enlarges the photo', async () => {
  await openReview([{ ...buildPhoto(0), fileName: 'fox.jpg' }, buildPhoto(10)]);

  await pressButton(app.user, 'Enlarge fox.jpg');

  expect(await screen.findByRole('header', { name: 'fox.jpg' })).toBeOnTheScreen();
});

test('a group without a date takes the one that the user sets', async () => {
  await openReview([buildPhoto(0), buildPhoto(null)]);

  await pressButton(app.user, 'More for group 2');
  await pressButton(app.user, 'Set date and time');
  await pickDateTime(app.user, '2026-06-13T15:30:00');

  const observations = await saveGroups('Save 2 observations');
  expect(observations[1]?.lastObservedAt).toBe('2026-06-13T15:30:00');
});

test('a species applies to its own group only', async () => {
  await openReview([buildPhoto(0), buildPhoto(10)]);

  await pressButton(app.user, /13 June, 09:10/);
  await pickTaxon(app.user, 'Vulpes vulpes');

  expect(await saveGroups('Save 2 observations')).toMatchObject([
    { taxon: null },
    { taxon: { name: 'Vulpes vulpes' } },
  ]);
});

describe('groups without a position', () => {
  beforeEach(() => openReview([buildPhoto(0, 1000), buildPhoto(10, null), buildPhoto(20, null)]));

  test('stay drafts although the device has a fix', async () => {
    expect(await saveGroups('Save 1, keep 2 as drafts')).toHaveLength(1);
    expect(
      await screen.findAllByRole('button', { name: /^Continue draft.*Needs a position/ }),
    ).toHaveLength(2);
  });

  test.each([
    ['Same as previous', { ...getPositionNorth(1000), source: 'manual' }],
    ['Use my current position', { ...getPositionNorth(0), source: 'gps' }],
  ])('offer "%s"', async (choice, expected) => {
    await pressButton(app.user, 'Set position of group 2');
    await pressButton(app.user, choice);

    const observations = await saveGroups('Save 2, keep 1 as draft');
    expect(observations[1]?.sightings).toMatchObject([expected]);
  });

  test('take one position from the map with "Set for all"', async () => {
    await pressButton(app.user, 'Set position of group 2');
    await app.user.press(await screen.findByRole('switch', { name: /^Set for all/ }));
    await pressButton(app.user, 'Choose on the map');
    await enterPosition(app.user, { lat: '46.5', lon: '8' });

    const observations = await saveGroups('Save 3 observations');
    expect(observations.map(({ sightings }) => sightings[0]?.lat)).toEqual([
      getPositionNorth(1000).lat,
      46.5,
      46.5,
    ]);
  });
});

test.each([
  ['Keep as drafts', 2],
  ['Discard', 0],
])('closing prompts, and "%s" leaves %i drafts', async (buttonName, draftCount) => {
  await openReview([buildPhoto(0), buildPhoto(10)]);

  await pressButton(app.user, 'Close');
  await pressButton(app.user, buttonName);

  await screen.findByRole('tab', { name: 'Gallery' });
  expect(await readDrafts(app.database)).toHaveLength(draftCount);
});

describe('while the first of three photos is being read', () => {
  beforeEach(async () => {
    const { decodePhoto } = app.services.imageProcessor;
    decodePhoto.mockImplementationOnce(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, DECODE_DURATION_MS));
      return decodePhoto(uri);
    });
    await selectFiles([buildPhoto(0), buildPhoto(10), buildPhoto(20)]);
    await screen.findByRole('progressbar', { name: 'Reading your photos' });
  });

  async function interruptImport(buttonName: string) {
    await pressButton(app.user, buttonName);
    await advanceTime(DECODE_DURATION_MS);
  }

  test('Cancel stops the import and reports what is missing', async () => {
    await interruptImport('Cancel');

    expect(await screen.findByText('2 photos are not imported yet.')).toBeOnTheScreen();
  });

  test('a cancelled import can be continued', async () => {
    await interruptImport('Cancel');

    await pressButton(app.user, 'Continue import');

    expect(await saveGroups('Save 3 observations')).toHaveLength(3);
  });

  test('closing prompts before it drops the remaining photos', async () => {
    await interruptImport('Close');

    expect(
      await screen.findByText(/2 photos are not imported yet and will be left out/),
    ).toBeOnTheScreen();
  });
});
