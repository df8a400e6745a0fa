import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveObservation, takePhoto } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, insertObservation } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp } from '@test/support/renderApp';

/** Edits an observation whose photos have the ids "1", "2" and so on. */
async function renderEditor(photoCount = 3) {
  const database = await createTestDatabase();
  const media = Array.from({ length: photoCount }, (_, index) =>
    buildMedia({ id: String(index + 1) }),
  );
  const app = await renderApp({
    database,
    url: `/editor?observationId=${await insertObservation(database, { media })}`,
  });
  await screen.findByLabelText('Photo 1, Cover');

  async function saveAndReadMediaIds() {
    await saveObservation(app.user);
    return (await readObservations(database))[0]!.media.map(({ id }) => id);
  }
  return { ...app, saveAndReadMediaIds };
}

async function dragFirstPhotoByTwoCells(finalState: State) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('media-drag-0'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX: 180, translationY: 0 },
      { state: finalState },
    ]),
  );
  await advanceTime(0);
}

test.each([
  ['Photo 3', 'Use as cover', ['3', '1', '2']],
  ['Photo 3', 'Move left', ['1', '3', '2']],
  ['Photo 1, Cover', 'Move right', ['2', '1', '3']],
  ['Photo 2', 'Remove', ['1', '3']],
  ['Remove Photo 2', 'Undo', ['1', '2', '3']],
])('"%s" and then "%s" gives the order %j', async (firstButton, secondButton, expectedIds) => {
  const { user, saveAndReadMediaIds } = await renderEditor();

  await pressButton(user, firstButton);
  await pressButton(user, secondButton);

  expect(await saveAndReadMediaIds()).toEqual(expectedIds);
});

test('a dragged photo is saved where it was dropped', async () => {
  const { saveAndReadMediaIds } = await renderEditor();

  await dragFirstPhotoByTwoCells(State.END);

  expect(await saveAndReadMediaIds()).toEqual(['2', '3', '1']);
});

test('a cancelled drag keeps the order', async () => {
  const { saveAndReadMediaIds } = await renderEditor();

  await dragFirstPhotoByTwoCells(State.CANCELLED);

  expect(await saveAndReadMediaIds()).toEqual(['1', '2', '3']);
});

test('a camera shot is appended', async () => {
  const { user, saveAndReadMediaIds } = await renderEditor(1);

  await pressButton(user, 'Add photo or video');
  await pressButton(user, 'Camera photo');
  await takePhoto(user);
  await pressButton(user, 'Done');

  expect(await saveAndReadMediaIds()).toEqual(['1', expect.any(String)]);
});

test('a library selection fills only the remaining capacity', async () => {
  const { user, services, saveAndReadMediaIds } = await renderEditor(19);
  services.mediaPicker.setNextSelection([{}, {}]);

  await pressButton(user, 'Add photo or video');
  await pressButton(user, 'Import from library');

  expect(await screen.findByText(/^There was room for 1 of the selected items/)).toBeOnTheScreen();
  expect(await saveAndReadMediaIds()).toHaveLength(20);
});

test('adding to 20 items is refused with the reason', async () => {
  const { user } = await renderEditor(20);

  await pressButton(user, 'Add photo or video');

  expect(screen.getByText('An observation holds up to 20 photos and videos.')).toBeOnTheScreen();
});
