import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpTileSource } from '@/services/httpTileSource';
import type { TileSource } from '@/services/tileSource';
import { createGreyTileResponse } from '@dev/services/greyTileSource';

export const TEST_USER_AGENT = 'Dryas/1.2.3 (test)';
export const TILE_ETAG = '"grey"';

export type TileServer = Awaited<ReturnType<typeof startTileServer>>;

/** Serves grey tiles on the loopback interface. Its `tileSource` sends every request there. */
export async function startTileServer() {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (request.headers['if-none-match'] === TILE_ETAG) {
      response.writeHead(304).end();
    } else {
      response.writeHead(200, { 'Content-Type': 'image/png', ETag: TILE_ETAG });
      response.end(createGreyTileResponse().bytes);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const { fetchTile } = createHttpTileSource(TEST_USER_AGENT);
  const tileSource: TileSource = {
    fetchTile: (request) => fetchTile({ ...request, url: origin + new URL(request.url).pathname }),
  };

  async function stopServer() {
    if (!server.listening) return;
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { origin, requests, tileSource, stopServer };
}
