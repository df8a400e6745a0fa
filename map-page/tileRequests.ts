import type * as L from 'leaflet';

import type { TileFailure, TileResult } from '@/features/map/page/protocol';
import type { TileAddress } from '@/features/map/tiles/tileProviders';

import { postEvent } from './bridge';

interface TileRequest {
  address: TileAddress;
  image: HTMLImageElement;
  onSettled: L.DoneCallback;
  isPending: boolean;
  /** Kept during a retry, so that the app's notice does not flicker. */
  failure: TileFailure | null;
}

export interface TileRequests {
  /** Returns an image that is filled once the app has answered. */
  requestTile: (address: TileAddress, onSettled: L.DoneCallback) => HTMLImageElement;
  cancelTile: (image: HTMLElement) => void;
  resolveTile: (requestId: number, result: TileResult) => void;
  retryTiles: () => void;
  reportFailure: () => void;
}

function isInViewport(element: HTMLElement): boolean {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return right > 0 && bottom > 0 && left < window.innerWidth && top < window.innerHeight;
}

/** Tracks every tile of the map that has no image yet. */
export function createTileRequests(): TileRequests {
  const requests = new Map<number, TileRequest>();
  let nextRequestId = 0;
  let reportedFailure: TileFailure | null = null;

  function reportFailure(): void {
    const failure =
      [...requests.values()].find((request) => request.failure && isInViewport(request.image))
        ?.failure ?? null;
    if (failure === reportedFailure) return;
    reportedFailure = failure;
    postEvent({ type: 'tileFailureChanged', failure });
  }

  function settleRequest(requestId: number, failure: TileFailure | null): void {
    const request = requests.get(requestId);
    if (!request) return;
    request.isPending = false;
    request.failure = failure;
    if (!failure) requests.delete(requestId);
    // Leaflet keeps a failed tile hidden, so the grid behind it shows.
    request.onSettled(
      failure ? new Error(`Tile request failed: ${failure}.`) : undefined,
      request.image,
    );
    reportFailure();
  }

  return {
    reportFailure,
    requestTile: (address, onSettled) => {
      const requestId = nextRequestId++;
      const image = document.createElement('img');
      image.alt = '';
      image.dataset.requestId = String(requestId);
      image.onload = () => settleRequest(requestId, null);
      image.onerror = () => settleRequest(requestId, 'unavailable');
      requests.set(requestId, { address, image, onSettled, isPending: true, failure: null });
      postEvent({ type: 'tileRequested', requestId, address });
      return image;
    },
    cancelTile: (image) => {
      const requestId = Number(image.dataset.requestId);
      if (requests.get(requestId)?.isPending) postEvent({ type: 'tileCancelled', requestId });
      requests.delete(requestId);
    },
    resolveTile: (requestId, result) => {
      if (result.ok) requests.get(requestId)?.image.setAttribute('src', result.dataUri);
      else settleRequest(requestId, result.failure);
    },
    retryTiles: () => {
      for (const [requestId, request] of requests) {
        if (request.isPending || !isInViewport(request.image)) continue;
        request.isPending = true;
        postEvent({ type: 'tileRequested', requestId, address: request.address });
      }
    },
  };
}
