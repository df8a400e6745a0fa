import { createGreyTileResponse } from '@dev/services/greyTileSource';
import {
  startTileServer,
  TEST_USER_AGENT,
  TILE_ETAG,
  type TileServer,
} from '@test/support/tileServer';

let server: TileServer;

function fetchTile(headers: Record<string, string> = {}, signal = new AbortController().signal) {
  return server.tileSource.fetchTile({ url: `${server.origin}/9/266/180.png`, headers, signal });
}

beforeEach(async () => {
  server = await startTileServer();
});
afterEach(() => server.stopServer());

test('returns the bytes of the tile', async () => {
  expect((await fetchTile()).bytes).toEqual(createGreyTileResponse().bytes);
});

test('identifies the app by its User-Agent', async () => {
  await fetchTile();

  expect(server.requests[0]?.headers['user-agent']).toBe(TEST_USER_AGENT);
});

test('sends no Referer', async () => {
  await fetchTile();

  expect(server.requests[0]?.headers).not.toHaveProperty('referer');
});

test('resolves with status 304 for a matching validator', async () => {
  expect((await fetchTile({ 'If-None-Match': TILE_ETAG })).status).toBe(304);
});

test('rejects when the signal is aborted', async () => {
  await expect(fetchTile({}, AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
});
