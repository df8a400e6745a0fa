import { expect } from '@playwright/test';

import { createPins, DEFAULT_STATE } from './support/mapPageHost';
import { BERN, BERN_MARKER, getLoadedTiles, test, THUN } from './support/mapTest';

const PICK_CONFIG = { ...DEFAULT_STATE.config, mode: 'pick' } as const;
const STATIC_CONFIG = { ...DEFAULT_STATE.config, mode: 'static' } as const;

test.describe('pins', () => {
  test('a tap on a pin selects it', async ({ page, openMap }) => {
    const map = await openMap({ pins: createPins([BERN, BERN, THUN]) });

    await page.getByRole('button', { name: 'Sightings: 1' }).click();

    await expect.poll(() => map.getLastEvent('pinsSelected')?.pinIds).toEqual([2]);
  });

  test('a tap between two adjacent pins selects the nearer one', async ({ page, openMap }) => {
    // At zoom 16, the second pin is 30 px below the first.
    const map = await openMap({ pins: createPins([BERN, { ...BERN, lat: BERN.lat - 0.00044 }]) });
    await map.sendCommand({ type: 'setViewport', viewport: { center: BERN, zoom: 16 } });

    await page.mouse.click(196, 426 + 12);

    await expect.poll(() => map.getLastEvent('pinsSelected')?.pinIds).toEqual([0]);
  });

  test('a tap on coincident pins selects all of them', async ({ page, openMap }) => {
    const map = await openMap({ pins: createPins([...Array(25).fill(BERN), THUN]) });

    await page.getByRole('button', { name: 'Sightings: 25' }).click();

    await expect.poll(() => map.getLastEvent('pinsSelected')?.pinIds.length).toBe(25);
  });

  test('a tap on a cluster zooms in until it splits', async ({ page, openMap }) => {
    await openMap({ pins: createPins([BERN, { ...BERN, lat: BERN.lat + 0.001 }, THUN]) });

    await page.getByRole('button', { name: 'Sightings: 2' }).click();

    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toHaveCount(2);
  });

  test('pins that do not overlap stay separate at a half zoom', async ({ page, openMap }) => {
    // At zoom 15.5, the second pin is 30 px below the first.
    const map = await openMap({ pins: createPins([BERN, { ...BERN, lat: BERN.lat - 0.00062 }]) });

    await map.sendCommand({ type: 'setViewport', viewport: { center: BERN, zoom: 15.5 } });

    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toHaveCount(2);
  });

  test('pins appear after a long pan at a high zoom', async ({ page, openMap }) => {
    const map = await openMap({ pins: createPins([BERN, THUN, THUN]) });

    for (const center of [BERN, THUN]) {
      await map.sendCommand({ type: 'setViewport', viewport: { center, zoom: 17 } });
    }

    await expect(page.getByRole('button', { name: 'Sightings: 2' })).toBeInViewport();
  });

  test('the view fits pins on both sides of the antimeridian', async ({ page, openMap }) => {
    const map = await openMap({
      pins: createPins([
        { lat: -16.8, lon: 179.9 },
        { lat: -16.8, lon: -179.9 },
      ]),
    });

    const pins = page.getByRole('button', { name: 'Sightings: 1' });
    await expect(pins.nth(0)).toBeInViewport();
    await expect(pins.nth(1)).toBeInViewport();
    expect(map.getLastEvent('viewportChanged')?.viewport.zoom).toBeGreaterThan(9);
  });

  test('the view fits the pins of a page that loaded before it had a size', async ({
    page,
    openMap,
  }) => {
    await page.setViewportSize({ width: 1, height: 1 });
    await openMap({ pins: createPins([BERN, THUN]) });

    await page.setViewportSize({ width: 393, height: 480 });

    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toHaveCount(2);
  });

  test('new pins with the same fit key keep the view', async ({ page, openMap }) => {
    const map = await openMap({ pins: createPins([BERN, THUN, THUN]) });
    const pin = page.getByRole('button', { name: 'Sightings: 1' });
    const expectedBox = await pin.boundingBox();

    await map.updateState({ pins: createPins([BERN]) });

    expect(await pin.boundingBox()).toEqual(expectedBox);
  });

  test('new pins with another fit key move the view', async ({ page, openMap }) => {
    const map = await openMap({ pins: createPins([BERN]) });

    await map.updateState({ pins: createPins([THUN], 'other') });

    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toBeInViewport();
  });
});

test.describe('mini map', () => {
  const CENTERED_MARKER_BOX = { x: 156, y: 24, width: 48, height: 48 };

  test.use({ viewport: { width: 360, height: 96 } });

  test('centres a position that arrived before the page had a size', async ({ page, openMap }) => {
    await page.setViewportSize({ width: 1, height: 1 });
    await openMap({ config: STATIC_CONFIG, position: BERN_MARKER });

    await page.setViewportSize({ width: 360, height: 96 });

    await expect
      .poll(() => page.locator('.marker.position').boundingBox())
      .toEqual(CENTERED_MARKER_BOX);
  });

  test('centres a changed position', async ({ page, openMap }) => {
    const map = await openMap({ config: STATIC_CONFIG, position: BERN_MARKER });
    await expect(getLoadedTiles(page).first()).toBeVisible();

    await map.updateState({ position: { ...BERN_MARKER, ...THUN, accuracyM: 150 } });

    expect(await page.locator('.marker.position').boundingBox()).toEqual(CENTERED_MARKER_BOX);
  });
});

test.describe('position picker', () => {
  test('a tap east of the antimeridian gives a negative longitude', async ({ page, openMap }) => {
    const map = await openMap({ config: PICK_CONFIG, initialCenter: { lat: -16.8, lon: 180 } });

    await page.mouse.click(300, 426);

    await expect
      .poll(() => map.getLastEvent('positionPicked')?.position.lon)
      .toBeCloseTo(-179.998, 3);
  });

  test('dragging the marker downwards picks a position further south', async ({
    page,
    openMap,
  }) => {
    const map = await openMap({ config: PICK_CONFIG, position: BERN_MARKER });

    await page.locator('.marker.position').hover();
    await page.mouse.down();
    await page.mouse.move(196, 600, { steps: 5 });
    await page.mouse.up();

    await expect
      .poll(() => map.getLastEvent('positionPicked')?.position.lat)
      .toBeLessThan(BERN.lat);
  });

  test('the marker of a tapped position stays under the finger', async ({ page, openMap }) => {
    const map = await openMap({ config: PICK_CONFIG, position: BERN_MARKER });
    await page.mouse.click(100, 200);
    await expect.poll(() => map.getLastEvent('positionPicked')).toBeDefined();

    await map.updateState({
      position: { ...BERN_MARKER, ...map.getLastEvent('positionPicked')?.position },
    });

    expect(await page.locator('.marker.position').boundingBox()).toEqual({
      x: 76,
      y: 176,
      width: 48,
      height: 48,
    });
  });

  test('a typed position is brought into view', async ({ page, openMap }) => {
    const map = await openMap({ config: PICK_CONFIG, position: BERN_MARKER });

    await map.updateState({ position: { ...BERN_MARKER, ...THUN } });

    await expect(page.locator('.marker.position')).toBeInViewport();
  });

  test('a position that arrives before the first layout is shown at street level', async ({
    page,
    openMap,
  }) => {
    await page.setViewportSize({ width: 320, height: 200 });
    const map = await openMap({ config: PICK_CONFIG });
    await page.evaluate(() => document.body.style.setProperty('height', '0'));
    await expect.poll(() => map.getLastEvent('viewportChanged')).toBeDefined();
    await map.updateState({ position: BERN_MARKER });

    await page.evaluate(() => document.body.style.removeProperty('height'));

    await expect
      .poll(() => map.getLastEvent('viewportChanged')?.viewport)
      .toEqual({ center: BERN, zoom: 16 });
  });

  test('a large accuracy circle fits the view', async ({ page, openMap }) => {
    await openMap({ position: { ...BERN_MARKER, accuracyM: 2000 } });

    await expect(page.locator('.accuracy-circle')).toBeInViewport({ ratio: 0.99 });
  });

  test('a small picker without a position starts on the Swiss map', async ({
    page,
    openMap,
    tileServer,
  }) => {
    await page.setViewportSize({ width: 320, height: 200 });
    await openMap({ config: PICK_CONFIG });

    await expect.poll(() => tileServer.requests[0]?.url).toContain('swisstopo');
  });
});
