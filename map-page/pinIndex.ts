import Supercluster from 'supercluster';

import type { Pin } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';

import { type Bounds, containsBounds, containsPosition, padBounds } from './geometry';

/**
 * Up to this zoom, all pins are clustered in advance. Few pins merge at higher zooms, which would
 * take three quarters of the time, so there only the pins near the view are clustered, on demand.
 */
const OVERVIEW_MAX_ZOOM = 14;

/** One pin, or several that would overlap. */
export interface Cluster extends Position {
  pinCount: number;
  getPins: () => Pin[];
}

export interface PinIndex {
  /** `zoom` is an integer. */
  getClusters: (bounds: Bounds, zoom: number) => Cluster[];
}

function clusterPins(
  pins: readonly Pin[],
  options: { radius: number; minZoom: number; maxZoom: number },
): PinIndex {
  const index = new Supercluster<Pin>({ ...options, extent: 256 }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );

  return {
    getClusters: ({ west, south, east, north }, zoom) =>
      index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        if (!('cluster' in properties))
          return { lat, lon, pinCount: 1, getPins: () => [properties] };
        return {
          lat,
          lon,
          pinCount: properties.point_count,
          getPins: () =>
            index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
        };
      }),
  };
}

/** Pins that are nearer to each other than `radius` pixels form a cluster. */
export function createPinIndex(pins: readonly Pin[], radius: number): PinIndex {
  const overviewIndex = clusterPins(pins, { radius, minZoom: 0, maxZoom: OVERVIEW_MAX_ZOOM });
  let region: { bounds: Bounds; zoom: number; index: PinIndex } | null = null;

  return {
    getClusters: (viewBounds, zoom) => {
      if (zoom <= OVERVIEW_MAX_ZOOM) return overviewIndex.getClusters(viewBounds, zoom);
      if (region?.zoom !== zoom || !containsBounds(region.bounds, viewBounds)) {
        const bounds = padBounds(viewBounds, 1);
        const nearbyPins = pins.filter((pin) => containsPosition(bounds, pin));
        region = {
          bounds,
          zoom,
          index: clusterPins(nearbyPins, { radius, minZoom: zoom, maxZoom: zoom }),
        };
      }
      return region.index.getClusters(viewBounds, zoom);
    },
  };
}
