import * as L from 'leaflet';

import { TILE_PROVIDERS } from '@/features/map/tiles/tileProviders';
import type { BaseMap } from '@/types/settings';

import { postEvent } from './bridge';
import { isInSwissCoverage, SWISS_TILE_GRID } from './swissCoverage';
import type { TileRequests } from './tileRequests';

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
    this.on('tileloadstart', ({ tile }) => {
      // An overlap of one pixel hides the seams that appear at fractional zooms.
      tile.style.width = tile.style.height = `${this.getTileSize().x + 1}px`;
    });
    this.on('tileunload', ({ tile }) => tileRequests.cancelTile(tile));
  }

  protected override createTile({ z, x, y }: L.Coords, onSettled: L.DoneCallback): HTMLElement {
    return this.tileRequests.requestTile({ baseMap: this.baseMap, z, x, y }, onSettled);
  }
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
