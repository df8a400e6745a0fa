import { createGreyTileSource } from '@dev/services/greyTileSource';

export function createFakeTileSource() {
  return { fetchTile: jest.fn(createGreyTileSource().fetchTile) };
}
