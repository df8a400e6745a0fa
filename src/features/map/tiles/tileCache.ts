import { strFromU8 } from 'fflate';

import type { TileSource } from '@/services/tileSource';
import type { BaseMap } from '@/types/settings';

import { createTileDownloader, type DownloadResult, type DownloadTile } from './tileDownloader';
import { getTileKey, getTileUrl, type TileAddress } from './tileProviders';
import type { Tile, TileStore } from './tileStore';
import type { TileResult } from '../page/protocol';

export interface TileCache extends Pick<TileStore, 'getByteCount' | 'deleteAllTiles'> {
  /** Never rejects. A queued download is dropped when `isCancelled` returns true. */
  getTile: (address: TileAddress, isCancelled: () => boolean) => Promise<TileResult>;
}

function createTileResult({ bytes, mimeType }: Tile): TileResult {
  const isLatin1 = true;
  return { ok: true, dataUri: `data:${mimeType};base64,${btoa(strFromU8(bytes, isLatin1))}` };
}

/** Serves a stored tile at once, even an expired one, and revalidates it in the background. */
export function createTileCache(tileSource: TileSource, store: TileStore): TileCache {
  const downloaders: Record<BaseMap, DownloadTile> = {
    swiss: createTileDownloader(tileSource),
    osm: createTileDownloader(tileSource),
  };

  async function getTile(address: TileAddress, isCancelled: () => boolean): Promise<TileResult> {
    const key = getTileKey(address);
    const cachedTile = await store.readTile(key);

    async function refreshTile(): Promise<DownloadResult> {
      const downloadTile = downloaders[address.baseMap];
      const result = await downloadTile(getTileUrl(address), cachedTile, isCancelled);
      if (result.ok && result.isCacheable) store.writeTile(key, result.tile);
      return result;
    }

    if (cachedTile) {
      if (cachedTile.expiresAt <= Date.now()) void refreshTile();
      return createTileResult(cachedTile);
    }
    const result = await refreshTile();
    return result.ok ? createTileResult(result.tile) : result;
  }

  return { getTile, getByteCount: store.getByteCount, deleteAllTiles: store.deleteAllTiles };
}
