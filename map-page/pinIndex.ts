import Supercluster from 'supercluster';

import type { Pin } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';

import type { Bounds } from './geometry';

export const MAX_ZOOM = 19;

/** One pin, or several that would overlap. */
export interface Cluster extends Position {
  key: string;
  pinCount: number;
  /** The zoom at which the cluster splits; null when it never does. */
  getExpansionZoom: () => number | null;
  getPinIds: () => number[];
}

export interface PinIndex {
  getClusters: (bounds: Bounds, zoom: number) => Cluster[];
}

/** Pins that are nearer to each other than `radius` pixels form a cluster. */
export function createPinIndex(pins: readonly Pin[], radius: number): PinIndex {
  const index = new Supercluster<Pin>({ radius, extent: 256, maxZoom: MAX_ZOOM }).load(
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
        if (!('cluster' in properties)) {
          return {
            key: `pin-${properties.id}`,
            lat,
            lon,
            pinCount: 1,
            getExpansionZoom: () => null,
            getPinIds: () => [properties.id],
          };
        }
        const clusterId = properties.cluster_id;
        return {
          key: `cluster-${clusterId}`,
          lat,
          lon,
          pinCount: properties.point_count,
          getExpansionZoom: () => {
            const expansionZoom = index.getClusterExpansionZoom(clusterId);
            return expansionZoom > MAX_ZOOM ? null : expansionZoom;
          },
          getPinIds: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id),
        };
      }),
  };
}
