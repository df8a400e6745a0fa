import type { TileSource } from './tileSource';

export function createHttpTileSource(userAgent: string): TileSource {
  return {
    fetchTile: async ({ url, headers, signal }) => {
      const response = await fetch(url, {
        headers: { ...headers, 'User-Agent': userAgent },
        // A cookie would let a provider link one device's requests.
        credentials: 'omit',
        signal,
      });
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, bytes };
    },
  };
}
