import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { MediaKind } from '@/types/media';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildMedia, insertObservation, writeMedia } from '@test/support/factories';
import { advanceTime, renderApp } from '@test/support/renderApp';

async function renderViewer(kinds: MediaKind[], { initialIndex = 0, hasFiles = true } = {}) {
  const services = createFakeServices();
  const database = await createTestDatabase();
  const media = kinds.map((kind, index) => buildMedia({ id: `item-${index}`, kind }));
  if (hasFiles) await Promise.all(media.map((item) => writeMedia(services.fileSystem, item)));
  const observationId = await insertObservation(database, { media });
  const url = `/viewer?observationId=${observationId}&mediaId=item-${initialIndex}`;
  const app = await renderApp({ url, database, services });
  await screen.findByTestId('viewer-viewport');
  await advanceTime(500);
  return app;
}

async function performGesture(testId: string, event: Record<string, number>) {
  const events = [
    { state: State.ACTIVE, scale: 1 },
    { ...event, state: State.ACTIVE },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(500);
}

function swipeToNextPage() {
  return performGesture('viewer-swipe', { translationX: -250, velocityX: 0 });
}

function doubleTapPhoto() {
  return performGesture('photo-double-tap', { x: 200, y: 400 });
}

function getTransform(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId)).transform;
}

async function rotateToLandscape() {
  fireEvent(screen.getByTestId('viewer-viewport'), 'layout', {
    nativeEvent: { layout: { width: 852, height: 393 } },
  });
  await advanceTime(500);
}

describe('paging', () => {
  test('opens on the requested item', async () => {
    await renderViewer(['photo', 'photo', 'photo'], { initialIndex: 1 });

    expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 3');
  });

  test('a swipe shows the next item', async () => {
    await renderViewer(['photo', 'photo']);

    await swipeToNextPage();

    expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 2');
  });

  test('the Previous button shows the previous item', async () => {
    const { user } = await renderViewer(['photo', 'photo'], { initialIndex: 1 });

    await user.press(screen.getByRole('button', { name: 'Previous' }));

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('rotation keeps the displayed item', async () => {
    await renderViewer(['photo', 'photo'], { initialIndex: 1 });

    await rotateToLandscape();

    expect(getTransform('viewer-pages')).toContainEqual({ translateX: -852 });
  });

  test('a downward swipe closes the viewer', async () => {
    const { view } = await renderViewer(['photo']);

    await performGesture('viewer-dismiss', { translationY: 300, velocityY: 0 });

    expect(view.getPathname()).toBe('/');
  });
});

describe('zoom', () => {
  test('a double tap zooms in', async () => {
    await renderViewer(['photo']);

    await doubleTapPhoto();

    expect(getTransform('zoom-layer')).toContainEqual({ scale: 3 });
  });

  test('a second double tap zooms out', async () => {
    await renderViewer(['photo']);
    await doubleTapPhoto();

    await doubleTapPhoto();

    expect(getTransform('zoom-layer')).toContainEqual({ scale: 1 });
  });

  test('a pinch multiplies the scale', async () => {
    await renderViewer(['photo']);
    await doubleTapPhoto();

    await performGesture('photo-pinch', { scale: 2, focalX: 200, focalY: 400 });

    expect(getTransform('zoom-layer')).toContainEqual({ scale: 6 });
  });

  test('a drag pans a zoomed photo as far as its edge', async () => {
    await renderViewer(['photo']);
    await doubleTapPhoto();

    await performGesture('photo-pan', { translationX: 2000, translationY: 0 });

    expect(getTransform('zoom-layer')).toContainEqual({ translateX: 393 });
  });

  test('rotation resets the zoom, so the next double tap zooms in', async () => {
    await renderViewer(['photo']);
    await doubleTapPhoto();

    await rotateToLandscape();
    await doubleTapPhoto();

    expect(getTransform('zoom-layer')).toContainEqual({ scale: 3 });
  });
});

describe('video', () => {
  test('plays only the displayed video', async () => {
    const { services } = await renderViewer(['video', 'video']);

    expect(services.videoPlayer.getPlayingUris()).toEqual([
      expect.stringContaining('documents/media/item-0'),
    ]);
  });

  test('stops when it is swiped away', async () => {
    const { services } = await renderViewer(['video', 'photo']);

    await swipeToNextPage();

    expect(services.videoPlayer.getPlayingUris()).toEqual([]);
  });

  test('shows a placeholder when playback fails', async () => {
    const { services } = await renderViewer(['video']);

    act(() => services.videoPlayer.failPlayback());

    expect(screen.getByText('Video not available')).toBeOnTheScreen();
  });
});

test('shows a placeholder for a missing photo', async () => {
  await renderViewer(['photo'], { hasFiles: false });

  expect(await screen.findByText('Photo not available')).toBeOnTheScreen();
});
