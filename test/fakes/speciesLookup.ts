import type { LookupRequest, LookupResponse } from '@/services/speciesLookup';

import { getCannedResponseBody } from './speciesLookupResponses';

interface Behavior {
  isOffline?: boolean;
  delayMs?: number;
  /** Replaces the canned response. */
  response?: LookupResponse;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      // The same error as when offline, as on Android.
      reject(new Error('Network Error'));
    });
  });
}

export function createFakeSpeciesLookup(initialBehavior: Behavior = {}) {
  const requests: LookupRequest[] = [];
  let behavior = initialBehavior;

  return {
    requests,
    setBehavior: (nextBehavior: Behavior) => {
      behavior = nextBehavior;
    },
    matchName: async (request: LookupRequest, signal: AbortSignal): Promise<LookupResponse> => {
      requests.push(request);
      if (behavior.isOffline) throw new Error('Network Error');
      if (behavior.delayMs) await waitUnlessAborted(behavior.delayMs, signal);
      return behavior.response ?? { status: 200, body: getCannedResponseBody(request) };
    },
  };
}
