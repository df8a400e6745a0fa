import { expect } from '@playwright/test';

import { chooseFiles, pressButton, waitForText } from './scenes/steps';
import { createExifPhoto } from './support/exifPhoto';
import { test } from './support/previewTest';

test('an imported photo is still there after a reload, with its position and date', async ({
  playScene,
}) => {
  const photo = createExifPhoto('gentiana-verna', '2025:07:12 14:05:00', {
    lat: 46.65512,
    lon: 7.90823,
  });
  const page = await playScene({
    name: 'imported-photo',
    url: '/?notebook=empty',
    steps: [
      pressButton('gallery.empty.capture'),
      chooseFiles('capture.library', [photo]),
      waitForText('position.source.exif'),
      pressButton('editor.saveObservation'),
    ],
    expectedText: 'editor.saved',
  });

  await page.reload();
  await page.getByRole('button', { name: /^Unidentified/ }).click();

  const image = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(
    page.getByRole('button', { name: /12 Jul.* 2025.*14:05.*46\.65512.*7\.90823/ }),
  ).toBeVisible();
});

test('the gallery keeps its scroll position on return from an observation', async ({
  playScene,
}) => {
  const page = await playScene({ name: 'gallery', expectedText: /^Red fox/ });
  const firstTile = page.getByRole('button', { name: /^Red fox/ });
  const laterTile = page.getByRole('button', { name: /^Eierschwämmli/ });
  await firstTile.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(laterTile).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  // Waits until the tile has stopped moving.
  await laterTile.hover();
  const expectedBounds = await laterTile.boundingBox();

  await laterTile.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => laterTile.boundingBox()).toEqual(expectedBounds);
  await expect(firstTile).not.toBeInViewport();
});
