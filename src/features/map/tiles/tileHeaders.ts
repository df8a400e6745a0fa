import { DAY_MS } from '@/core/datetime/durations';
import type { TileResponse } from '@/services/tileSource';

import type { Tile } from './tileStore';

type ResponseHeaders = TileResponse['headers'];

/** OpenStreetMap's policy asks for seven days; swisstopo's one hour would waste mobile data. */
const MIN_LIFETIME_MS = 7 * DAY_MS;

export function createConditionalHeaders(cachedTile: Tile | null): Record<string, string> {
  return {
    ...(cachedTile?.etag && { 'If-None-Match': cachedTile.etag }),
    ...(cachedTile?.lastModified && { 'If-Modified-Since': cachedTile.lastModified }),
  };
}

/** Returns null for a body that is no raster image, such as an HTML error page. */
export function getImageMimeType(headers: ResponseHeaders): string | null {
  return (
    /^image\/(png|jpeg|webp)/.exec(headers.get('content-type')?.toLowerCase() ?? '')?.[0] ?? null
  );
}

export function isCacheable(headers: ResponseHeaders): boolean {
  return !/no-store|no-cache/i.test(headers.get('cache-control') ?? '');
}

/** Milliseconds since the epoch. */
export function getExpiryTime(headers: ResponseHeaders): number {
  const maxAgeSeconds = Number(/max-age=(\d+)/i.exec(headers.get('cache-control') ?? '')?.[1] ?? 0);
  return Date.now() + Math.max(maxAgeSeconds * 1000, MIN_LIFETIME_MS);
}

/** `Retry-After` holds seconds or an HTTP date. Returns 0 when it is absent or malformed. */
export function getRetryDelayMs(headers: ResponseHeaders): number {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? 0 : delayMs;
}
