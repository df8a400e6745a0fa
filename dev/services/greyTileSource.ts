import type { TileResponse, TileSource } from '@/services/tileSource';

/** A PNG of one grey pixel. */
const GREY_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABBAAAAAD/jnZUAAAACklEQVQI12M4AAAAwgDB+NBPEwAAAABJRU5ErkJggg==';

export function createGreyTileResponse(headers: Record<string, string> = {}): TileResponse {
  return {
    status: 200,
    headers: new Headers({ 'content-type': 'image/png', ...headers }),
    bytes: Uint8Array.from(atob(GREY_PNG_BASE64), (character) => character.charCodeAt(0)),
  };
}

export function createGreyTileSource(): TileSource {
  return { fetchTile: async () => createGreyTileResponse() };
}
