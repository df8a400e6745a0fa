import { expect, type Page } from '@playwright/test';

import { createPins, openMapPage, openTileCache } from './support/mapPageHost';
import { BERN, BERN_MARKER, getLoadedTiles, test, THUN } from './support/mapTest';

const MARKUP_NAME = '</script><img src=x onerror="document.title=1">';

function getMissingTiles(page: Page) {
  return page.locator('.leaflet-tile:not(.leaflet-tile-loaded)');
}

async function expectAllTilesLoaded(page: Page) {
  await expect(getLoadedTiles(page).first()).toBeVisible();
  await expect(getMissingTiles(page)).toHaveCount(0);
}

test.describe('tiles', () => {
  test('draws pins over tiles from the server', async ({ page, openMap, tileServer }) => {
    await openMap({ pins: createPins([BERN, THUN]) });

    await expectAllTilesLoaded(page);
    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toHaveCount(2);
    expect(tileServer.requests[0]?.url).toContain('ch.swisstopo.pixelkarte-farbe');
  });

  test('requests only the tiles in view', async ({ page, openMap, tileServer }) => {
    await openMap({ position: BERN_MARKER });
    await expectAllTilesLoaded(page);

    const tiles = await getLoadedTiles(page).all();
    expect(tileServer.requests).toHaveLength(tiles.length);
    for (const tile of tiles) await expect(tile).toBeInViewport();
  });

  test('shows cached tiles after the server stops', async ({
    page,
    context,
    openMap,
    tileCache,
    tileServer,
  }) => {
    await openMap({ position: BERN_MARKER });
    await expectAllTilesLoaded(page);
    await tileCache.flushChanges();
    await tileServer.stopServer();

    const offlinePage = await context.newPage();
    await openMapPage(offlinePage, tileCache, { position: BERN_MARKER });

    await expectAllTilesLoaded(offlinePage);
  });

  test('shows the grid and the pins where no tile is cached', async ({
    page,
    openMap,
    tileServer,
  }) => {
    await tileServer.stopServer();
    const map = await openMap({ pins: createPins([THUN]) });

    await expect.poll(() => map.getLastEvent('tileFailureChanged')?.failure).toBe('offline');
    await expect(page.locator('.leaflet-tile:visible')).toHaveCount(0);
    await expect(page.locator('#map')).toHaveCSS('background-image', /linear-gradient/);
    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toBeInViewport();
  });

  test('fills in missing tiles on a retry once the network is back', async ({
    page,
    tileServer,
  }) => {
    let isOffline = true;
    const tileCache = await openTileCache({
      fetchTile: (request) =>
        isOffline
          ? Promise.reject(new Error('Offline.'))
          : tileServer.tileSource.fetchTile(request),
    });
    const map = await openMapPage(page, tileCache, { position: BERN_MARKER });
    await expect.poll(() => map.getLastEvent('tileFailureChanged')?.failure).toBe('offline');

    isOffline = false;

    await expect(async () => {
      await map.sendCommand({ type: 'retryTiles' });
      expect(map.getLastEvent('tileFailureChanged')?.failure).toBeNull();
    }).toPass();
    await expectAllTilesLoaded(page);
  });

  test('falls back to OpenStreetMap outside Switzerland', async ({ page, openMap, tileServer }) => {
    const map = await openMap({ pins: createPins([{ lat: 9.93, lon: -84.08 }]) });
    await expectAllTilesLoaded(page);

    expect(map.getLastEvent('coverageChanged')?.hasSwissCoverage).toBe(false);
    for (const { url } of tileServer.requests) expect(url).toMatch(/^\/16\/\d+\/\d+\.png$/);
  });
});

test.describe('isolation', () => {
  test('keeps a name that contains markup as text', async ({ page, openMap }) => {
    await openMap({ pins: createPins([BERN]), selection: { ...BERN_MARKER, label: MARKUP_NAME } });

    await expect(page.locator('.marker.selection')).toHaveText(MARKUP_NAME);
    await expect(page.locator('img[onerror]')).toHaveCount(0);
  });

  test('forbids requests from the page itself', async ({ page, openMap, tileServer }) => {
    await openMap({});

    const directive = await page.evaluate((url) => {
      fetch(url).catch(() => undefined);
      return new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) =>
          resolve(event.effectiveDirective),
        );
      });
    }, `${tileServer.origin}/from-page`);

    expect(directive).toBe('connect-src');
    expect(tileServer.requests.map(({ url }) => url)).not.toContain('/from-page');
  });

  test('accepts a command on window, where iOS dispatches it', async ({ page, openMap }) => {
    await openMap({});

    await page.evaluate(
      (data) => window.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify({ type: 'setPins', ...createPins([BERN]) }),
    );

    await expect(page.getByRole('button', { name: 'Sightings: 1' })).toBeVisible();
  });
});

test.describe('100,000 pins', () => {
  const PIN_COUNT = 100_000;
  const MAX_MARKER_COUNT = 1000;
  const pins = createPins(
    Array.from({ length: PIN_COUNT }, (_, index) => ({
      lat: 46 + (index % 317) * 0.005,
      lon: 6.5 + Math.floor(index / 317) * 0.011,
    })),
  );

  test('open as a few clusters that account for every pin', async ({ page, openMap }) => {
    await openMap({ pins });

    const labels = await page.locator('.pin .marker-label').allTextContents();
    expect(labels.length).toBeLessThan(MAX_MARKER_COUNT);
    expect(labels.reduce((sum, label) => sum + Number(label.split(' ')[1]), 0)).toBe(PIN_COUNT);
  });

  test('pan with a bounded number of markers', async ({ page, openMap }) => {
    const map = await openMap({ pins });
    await map.sendCommand({ type: 'setViewport', viewport: { center: BERN, zoom: 12 } });

    for (let dragIndex = 0; dragIndex < 5; dragIndex++) {
      await page.mouse.move(350, 400);
      await page.mouse.down();
      await page.mouse.move(50, 400, { steps: 5 });
      await page.mouse.up();
    }

    await expect
      .poll(() => map.getLastEvent('viewportChanged')?.viewport.center.lon)
      .toBeGreaterThan(7.8);
    await expect(page.locator('.pin')).not.toHaveCount(0);
    expect(await page.locator('.pin').count()).toBeLessThan(MAX_MARKER_COUNT);
  });
});
