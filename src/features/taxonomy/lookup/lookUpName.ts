import { createNameKey } from '@/core/text/nameKey';
import type { Database } from '@/db/database';
import { cacheResponse, getCachedResponse } from '@/db/lookupCache/lookupCache';
import type { LookupRequest, SpeciesLookup } from '@/services/speciesLookup';

import { type MatchResult, parseMatchResponse } from './parseMatchResponse';

const TIMEOUT_MS = 8_000;
const HTTP_OK = 200;

/** `unavailable` is a timeout, an HTTP error or an unreadable response. */
interface LookupFailure {
  kind: 'offline' | 'unavailable';
}

export type LookupOutcome = (MatchResult | LookupFailure) & { isCached: boolean };

/** Queries GBIF first, and uses the cached response only when the request fails. */
export async function lookUpName(
  database: Database,
  speciesLookup: SpeciesLookup,
  request: LookupRequest,
): Promise<LookupOutcome> {
  const cacheKey = createNameKey([request.name, request.kingdom].filter(Boolean).join('|'));
  const response = await fetchResponse(speciesLookup, request);

  if (response.kind === 'success') {
    const result = parseResult(response.body, request);
    if (result) {
      // The result is valid even when it cannot be cached.
      await cacheResponse(database, cacheKey, response.body).catch(() => undefined);
      return { ...result, isCached: false };
    }
  }

  const cachedBody = await getCachedResponse(database, cacheKey);
  const cachedResult = cachedBody === null ? null : parseResult(cachedBody, request);
  if (cachedResult) return { ...cachedResult, isCached: true };
  return { kind: response.kind === 'offline' ? 'offline' : 'unavailable', isCached: false };
}

async function fetchResponse(
  speciesLookup: SpeciesLookup,
  request: LookupRequest,
): Promise<{ kind: 'success'; body: string } | LookupFailure> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const { status, body } = await speciesLookup.matchName(request, controller.signal);
    return status === HTTP_OK ? { kind: 'success', body } : { kind: 'unavailable' };
  } catch {
    // Android reports a timeout as a network error, so only the signal distinguishes the two.
    return { kind: controller.signal.aborted ? 'unavailable' : 'offline' };
  } finally {
    clearTimeout(timeoutId);
  }
}

function parseResult(body: string, request: LookupRequest): MatchResult | null {
  const result = parseMatchResponse(body, request.name);
  // No further parameter can distinguish homonyms within one kingdom.
  return result?.kind === 'homonym' && request.kingdom ? { kind: 'noMatch' } : result;
}
