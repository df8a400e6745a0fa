import { test as base, expect, type Page } from '@playwright/test';

import type { MapState } from '@/features/map/page/mapState';
import { startTileServer, type TileServer } from '@test/support/tileServer';

import { openMapPage, openTileCache } from './mapPageHost';

interface MapFixtures {
  tileServer: TileServer;
  tileCache: Awaited<ReturnType<typeof openTileCache>>;
  openMap: (state: Partial<MapState>) => ReturnType<typeof openMapPage>;
}

export const BERN = { lat: 46.948, lon: 7.4474 };
export const THUN = { lat: 46.758, lon: 7.628 };
export const BERN_MARKER = { ...BERN, accuracyM: null, label: 'Sighting position' };

export function getLoadedTiles(page: Page) {
  return page.locator('.leaflet-tile-loaded');
}

/** An uncaught error in the page fails the test. */
export const test = base.extend<MapFixtures>({
  tileServer: async ({ page }, provideFixture) => {
    const tileServer = await startTileServer();
    await provideFixture(tileServer);
    await page.close();
    await tileServer.stopServer();
  },
  tileCache: async ({ tileServer }, provideFixture) => {
    await provideFixture(await openTileCache(tileServer.tileSource));
  },
  openMap: async ({ page, tileCache }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture((state) => openMapPage(page, tileCache, state));
    expect(pageErrors).toEqual([]);
  },
});
