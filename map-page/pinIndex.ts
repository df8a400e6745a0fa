import Supercluster from 'supercluster';

import type { Pin } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';

import { type Bounds, containsBounds, containsPosition, padBounds } from './geometry';

/** One pin, or several that would overlap. */
export interface Cluster extends Position {
  pinCount: number;
  getPins: () => Pin[];
}

export interface PinIndex {
  getClusters: (bounds: Bounds, zoom: number) => Cluster[];
}

function clusterPins(pins: readonly Pin[], radius: number, zoom: number): Cluster[] {
  // Supercluster supports only integer zooms, so the fraction scales its tile size instead.
  const level = Math.floor(zoom);
  const extent = 256 * 2 ** (zoom - level);
  const index = new Supercluster<Pin>({ radius, extent, minZoom: level, maxZoom: level }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    if (!('cluster' in properties)) return { lat, lon, pinCount: 1, getPins: () => [properties] };
    return {
      lat,
      lon,
      pinCount: properties.point_count,
      getPins: () =>
        index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
    };
  });
}

/**
 * Pins that are nearer to each other than `radius` pixels form a cluster. Only the requested zoom
 * and the region around the requested bounds are clustered, and kept until either changes.
 */
export function createPinIndex(pins: readonly Pin[], radius: number): PinIndex {
  let region: { bounds: Bounds; zoom: number; clusters: Cluster[] } | null = null;

  return {
    getClusters: (viewBounds, zoom) => {
      if (region?.zoom !== zoom || !containsBounds(region.bounds, viewBounds)) {
        const bounds = padBounds(viewBounds, 1);
        const regionPins = pins.filter((pin) => containsPosition(bounds, pin));
        region = { bounds, zoom, clusters: clusterPins(regionPins, radius, zoom) };
      }
      return region.clusters.filter((cluster) => containsPosition(viewBounds, cluster));
    },
  };
}
