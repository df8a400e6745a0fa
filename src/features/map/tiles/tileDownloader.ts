import { Semaphore } from 'async-mutex';

import { DAY_MS } from '@/core/datetime/durations';
import type { TileResponse, TileSource } from '@/services/tileSource';

import { createBackoff } from './backoff';
import {
  createConditionalHeaders,
  getExpiryTime,
  getImageMimeType,
  getRetryDelayMs,
  isCacheable,
} from './tileHeaders';
import type { Tile } from './tileStore';
import type { TileFailure } from '../page/protocol';

const MAX_CONCURRENT_REQUESTS = 6;
const TIMEOUT_MS = 15_000;
const BLOCKED_DELAY_MS = DAY_MS;

export type DownloadResult =
  { ok: true; tile: Tile; isCacheable: boolean } | { ok: false; failure: TileFailure };

/** Never rejects. With `cachedTile`, the request is conditional. */
export type DownloadTile = (
  url: string,
  cachedTile: Tile | null,
  isCancelled: () => boolean,
) => Promise<DownloadResult>;

const UNAVAILABLE: DownloadResult = { ok: false, failure: 'unavailable' };

function createAbortRejection(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Create one for each provider, because the queue and the back-off are per provider. */
export function createTileDownloader(tileSource: TileSource): DownloadTile {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  const backoff = createBackoff();

  function handleResponse(
    { status, headers, bytes }: TileResponse,
    cachedTile: Tile | null,
  ): DownloadResult {
    // OpenStreetMap can send its block notice as a PNG with status 200.
    if (status === 403 || headers.get('x-blocked') !== null) {
      backoff.recordFailure(BLOCKED_DELAY_MS);
      return UNAVAILABLE;
    }
    if (status === 429 || status >= 500) {
      backoff.recordFailure(getRetryDelayMs(headers));
      return UNAVAILABLE;
    }
    backoff.recordSuccess();

    const expiresAt = getExpiryTime(headers);
    if (status === 304 && cachedTile) {
      return { ok: true, tile: { ...cachedTile, expiresAt }, isCacheable: true };
    }
    const mimeType = getImageMimeType(headers);
    if (status !== 200 || !mimeType || bytes.length === 0) return UNAVAILABLE;
    const validators = { etag: headers.get('etag'), lastModified: headers.get('last-modified') };
    const tile = { bytes, mimeType, expiresAt, ...validators };
    return { ok: true, tile, isCacheable: isCacheable(headers) };
  }

  async function sendRequest(url: string, cachedTile: Tile | null): Promise<DownloadResult> {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const headers = createConditionalHeaders(cachedTile);
      // On Android, Expo's fetch never settles a body that fails or is aborted midway.
      const response = await Promise.race([
        tileSource.fetchTile({ url, headers, signal }),
        createAbortRejection(signal),
      ]);
      return handleResponse(response, cachedTile);
    } catch {
      return signal.aborted ? UNAVAILABLE : { ok: false, failure: 'offline' };
    } finally {
      clearTimeout(timer);
    }
  }

  return (url, cachedTile, isCancelled) => {
    const weight = 1;
    // A tile that is missing on screen has priority over revalidations.
    const priority = cachedTile ? 0 : 1;
    return semaphore.runExclusive(
      () => (isCancelled() || backoff.isWaiting() ? UNAVAILABLE : sendRequest(url, cachedTile)),
      weight,
      priority,
    );
  };
}
