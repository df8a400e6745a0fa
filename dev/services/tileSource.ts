import type { TileSource } from '@/services/tileSource';

import { drawTerrainTile } from './drawTerrainTile';
import type { PreviewOptions } from '../previewOptions';

export function createPreviewTileSource({ network }: PreviewOptions): TileSource {
  return {
    fetchTile: async ({ url }) => {
      await new Promise((resolve) => setTimeout(resolve, network === 'slow' ? 5000 : 0));
      if (network === 'offline') throw new TypeError('Network request failed.');
      const [x = 0, y = 0] = url
        .split('/')
        .slice(-2)
        .map((segment) => parseInt(segment, 10));
      const headers = new Headers({ 'content-type': 'image/png' });
      return { status: 200, headers, bytes: await drawTerrainTile(x, y) };
    },
  };
}
