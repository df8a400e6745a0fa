import * as L from 'leaflet';

import { TILE_PROVIDERS } from '@/features/map/tiles/tileProviders';
import type { BaseMap } from '@/types/settings';

import { postEvent } from './bridge';
import type { TileRequests } from './tileRequests';

/** The bounding box of Switzerland. */
export const SWISS_COVERAGE = L.latLngBounds([45.8, 5.93], [47.83, 10.52]);

/** swisstopo answers 400 for a tile outside this grid. */
const SWISS_TILE_GRID = L.latLngBounds([44.312, 3.894], [48.704, 13.651]);

/** Below this zoom, the Swiss tile grid fills only part of a phone's screen. */
const SWISS_MIN_ZOOM = 6.5;

/** A tile layer whose images come from the app. */
class MessageTileLayer extends L.GridLayer {
  constructor(
    readonly baseMap: BaseMap,
    private readonly tileRequests: TileRequests,
  ) {
    super({
      maxNativeZoom: TILE_PROVIDERS[baseMap].maxNativeZoom,
      updateWhenIdle: false,
      // The zoom levels that a pinch only passes through are not requested.
      updateWhenZooming: false,
      ...(baseMap === 'swiss' && { bounds: SWISS_TILE_GRID }),
    });
    this.on('tileunload', ({ tile }) => tileRequests.cancelTile(tile));
  }

  protected override createTile({ z, x, y }: L.Coords, onSettled: L.DoneCallback): HTMLElement {
    return this.tileRequests.requestTile({ baseMap: this.baseMap, z, x, y }, onSettled);
  }
}

function isInSwissCoverage(map: L.Map): boolean {
  return map.getZoom() >= SWISS_MIN_ZOOM && SWISS_COVERAGE.contains(map.getCenter());
}

interface BaseLayer {
  setBaseMap: (baseMap: BaseMap) => void;
}

/** Shows the preferred base map, or OpenStreetMap where the Swiss map has no coverage. */
export function createBaseLayer(map: L.Map, tileRequests: TileRequests): BaseLayer {
  let preferredBaseMap: BaseMap | null = null;
  let layer: MessageTileLayer | null = null;
  let hasSwissCoverage = true;

  function updateLayer(): void {
    if (!preferredBaseMap) return;
    if (hasSwissCoverage !== isInSwissCoverage(map)) {
      hasSwissCoverage = !hasSwissCoverage;
      postEvent({ type: 'coverageChanged', hasSwissCoverage });
    }
    const baseMap = hasSwissCoverage ? preferredBaseMap : 'osm';
    if (layer?.baseMap !== baseMap) {
      layer?.remove();
      layer = new MessageTileLayer(baseMap, tileRequests).addTo(map);
    }
    tileRequests.reportFailure();
  }

  map.on('moveend', updateLayer);

  return {
    setBaseMap: (baseMap) => {
      preferredBaseMap = baseMap;
      updateLayer();
    },
  };
}
