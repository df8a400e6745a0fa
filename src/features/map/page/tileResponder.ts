import type { MapCommand, MapEvent } from './protocol';
import type { TileCache } from '../tiles/tileCache';

export interface TileResponder {
  /** Ignores events that do not concern tile requests. */
  handleEvent: (event: MapEvent) => Promise<void>;
  cancelRequests: () => void;
}

/** Answers the tile requests of one load of the map page. */
export function createTileResponder(
  tileCache: TileCache,
  sendCommand: (command: MapCommand) => void,
): TileResponder {
  const pendingRequestIds = new Set<number>();

  return {
    cancelRequests: () => pendingRequestIds.clear(),
    handleEvent: async (event) => {
      if (event.type === 'tileCancelled') pendingRequestIds.delete(event.requestId);
      if (event.type !== 'tileRequested') return;
      const { requestId, address } = event;
      pendingRequestIds.add(requestId);
      const result = await tileCache.getTile(address, () => !pendingRequestIds.has(requestId));
      const isPending = pendingRequestIds.delete(requestId);
      if (isPending) sendCommand({ type: 'resolveTile', requestId, result });
    },
  };
}
