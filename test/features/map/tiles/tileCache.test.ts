import { createTileCache } from '@/features/map/tiles/tileCache';
import type { TileAddress } from '@/features/map/tiles/tileProviders';
import { createTileStore } from '@/features/map/tiles/tileStore';
import type { TileResponse } from '@/services/tileSource';
import { createGreyTileResponse } from '@dev/services/greyTileSource';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createFakeTileSource } from '@test/fakes/tileSource';
import { createTestDatabase } from '@test/support/createTestDatabase';

const DAY_MS = 86_400_000;
const UNAVAILABLE = { ok: false, failure: 'unavailable' };
const GREY_TILE = {
  ok: true,
  dataUri: `data:image/png;base64,${Buffer.from(createGreyTileResponse().bytes).toString('base64')}`,
};

function buildResponse(status: number, headers: Record<string, string> = {}): TileResponse {
  return { ...createGreyTileResponse(headers), status };
}

function createPendingResponse() {
  return new Promise<TileResponse>(() => undefined);
}

async function setUpCache() {
  const database = await createTestDatabase({ hasStarterTree: false });
  const { fetchTile } = createFakeTileSource();
  const cache = createTileCache({ fetchTile }, createTileStore(database, createFakeFileSystem()));

  async function getTile(address: Partial<TileAddress> = {}, isCancelled = () => false) {
    const result = cache.getTile({ baseMap: 'osm', z: 9, x: 266, y: 180, ...address }, isCancelled);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }

  return { cache, database, fetchTile, getTile };
}

beforeEach(() => jest.useFakeTimers());

describe('download', () => {
  test.each([
    ['osm', 'https://tile.openstreetmap.org/9/266/180.png'],
    [
      'swiss',
      'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.pixelkarte-farbe/default/current/3857/9/266/180.jpeg',
    ],
  ] as const)('requests a %s tile from its provider', async (baseMap, expectedUrl) => {
    const { fetchTile, getTile } = await setUpCache();
    await getTile({ baseMap });
    expect(fetchTile.mock.lastCall?.[0].url).toBe(expectedUrl);
  });

  test('reports a network failure as offline', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockRejectedValue(new Error('Network request failed.'));
    expect(await getTile()).toEqual({ ok: false, failure: 'offline' });
  });

  test('times out after 15 seconds, also when the aborted request never settles', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockImplementation(createPendingResponse);

    const result = getTile();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual(UNAVAILABLE);
  });

  test('aborts a request that has timed out', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockImplementation(createPendingResponse);

    void getTile();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(fetchTile.mock.lastCall?.[0].signal.aborted).toBe(true);
  });

  test('runs at most six requests at a time', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockImplementation(createPendingResponse);
    for (let x = 0; x < 10; x++) void getTile({ x });
    await jest.advanceTimersByTimeAsync(0);
    expect(fetchTile).toHaveBeenCalledTimes(6);
  });

  test('does not download a tile that has left the view', async () => {
    const { fetchTile, getTile } = await setUpCache();
    await getTile({}, () => true);
    expect(fetchTile).not.toHaveBeenCalled();
  });

  test('delivers a tile although the cache index is unreadable', async () => {
    const { database, getTile } = await setUpCache();
    await database.execute('DROP TABLE cached_tiles');
    expect(await getTile()).toEqual(GREY_TILE);
  });

  test.each([
    ['a block notice with status 200', buildResponse(200, { 'x-blocked': 'Access denied' })],
    ['an HTML page', buildResponse(200, { 'content-type': 'text/html' })],
    ['an empty body', { ...buildResponse(200), bytes: new Uint8Array() }],
    ['an image with status 404', buildResponse(404)],
    ['an image with status 500', buildResponse(500)],
  ])('neither shows nor stores %s', async (_description, response) => {
    const { cache, fetchTile, getTile } = await setUpCache();
    fetchTile.mockResolvedValue(response);
    expect(await getTile()).toEqual(UNAVAILABLE);
    expect(await cache.getByteCount()).toBe(0);
  });

  test('shows a tile marked no-cache without storing it', async () => {
    const { cache, fetchTile, getTile } = await setUpCache();
    fetchTile.mockResolvedValue(buildResponse(200, { 'cache-control': 'no-cache' }));
    expect(await getTile()).toEqual(GREY_TILE);
    expect(await cache.getByteCount()).toBe(0);
  });
});

describe('revalidation', () => {
  async function setUpCachedTile(ageDays: number, headers: Record<string, string> = {}) {
    const context = await setUpCache();
    context.fetchTile.mockResolvedValueOnce(buildResponse(200, headers));
    await context.getTile();
    await jest.advanceTimersByTimeAsync(ageDays * DAY_MS);
    context.fetchTile.mockClear();
    return context;
  }

  test.each([
    ['seven days, despite a shorter max-age', 6, 'max-age=3600'],
    ['a longer max-age', 20, 'public, max-age=2592000'],
  ])('sends no request within %s', async (_description, ageDays, cacheControl) => {
    const { fetchTile, getTile } = await setUpCachedTile(ageDays, {
      'cache-control': cacheControl,
    });
    expect(await getTile()).toEqual(GREY_TILE);
    expect(fetchTile).not.toHaveBeenCalled();
  });

  test('sends the validators of an expired tile', async () => {
    const lastModified = 'Mon, 01 Jun 2026 00:00:00 GMT';
    const { fetchTile, getTile } = await setUpCachedTile(8, {
      etag: '"a"',
      'last-modified': lastModified,
    });
    await getTile();
    expect(fetchTile.mock.lastCall?.[0].headers).toEqual({
      'If-None-Match': '"a"',
      'If-Modified-Since': lastModified,
    });
  });

  test('serves an expired tile without waiting for the network', async () => {
    const { fetchTile, getTile } = await setUpCachedTile(8);
    fetchTile.mockImplementation(createPendingResponse);
    expect(await getTile()).toEqual(GREY_TILE);
  });

  test('renews a tile after status 304', async () => {
    const { fetchTile, getTile } = await setUpCachedTile(8);
    fetchTile.mockResolvedValue({ ...buildResponse(304), bytes: new Uint8Array() });
    await getTile();
    expect(await getTile()).toEqual(GREY_TILE);
    expect(fetchTile).toHaveBeenCalledTimes(1);
  });

  test('replaces a tile that has changed', async () => {
    const { fetchTile, getTile } = await setUpCachedTile(8);
    fetchTile.mockResolvedValue({ ...buildResponse(200), bytes: Uint8Array.of(255, 255, 255) });
    await getTile();
    expect(await getTile()).toEqual({ ok: true, dataUri: 'data:image/png;base64,////' });
  });

  test('keeps an expired tile when its revalidation is refused', async () => {
    const { fetchTile, getTile } = await setUpCachedTile(8);
    fetchTile.mockResolvedValue({ ...buildResponse(403), bytes: Uint8Array.of(1) });
    await getTile();
    expect(await getTile()).toEqual(GREY_TILE);
  });
});

describe('back-off', () => {
  test.each([
    ['status 503', buildResponse(503), 5000],
    ['status 429 with Retry-After', buildResponse(429, { 'retry-after': '120' }), 120_000],
    ['status 403', buildResponse(403), DAY_MS],
  ])('pauses requests after %s', async (_description, response, expectedDelayMs) => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockResolvedValueOnce(response);
    await getTile();

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(await getTile()).toEqual(UNAVAILABLE);
    await jest.advanceTimersByTimeAsync(1);
    expect(await getTile()).toEqual(GREY_TILE);
  });

  test('does not pause the other provider', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockResolvedValueOnce(buildResponse(403));
    await getTile({ baseMap: 'osm' });
    expect(await getTile({ baseMap: 'swiss' })).toEqual(GREY_TILE);
  });

  test('does not pause after a tile that does not exist', async () => {
    const { fetchTile, getTile } = await setUpCache();
    fetchTile.mockResolvedValueOnce(buildResponse(400));
    await getTile({ x: 1 });
    expect(await getTile()).toEqual(GREY_TILE);
  });
});
