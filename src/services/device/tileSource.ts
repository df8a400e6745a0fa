import { createHttpTileSource } from '../httpTileSource';
import type { TileSource } from '../tileSource';
import { USER_AGENT } from './appInfo';

export function createDeviceTileSource(): TileSource {
  return createHttpTileSource(USER_AGENT);
}
