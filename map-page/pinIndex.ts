import Supercluster from 'supercluster';

import type { Pins } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';

import { type Bounds, containsBounds, containsPosition, padBounds } from './geometry';

const TILE_SIZE = 256;
/** In pixels. Far below the cluster radius, so the pins of a cell would form a cluster anyway. */
const CELL_SIZE = 4;

/** The pins in one cell of a grid, at the position of the first of them. */
interface Cell extends Position {
  pinIndexes: number[];
}

/** One pin, or several that would overlap. */
export interface Cluster extends Position {
  pinCount: number;
  getPins: () => Pins;
}

export interface PinIndex {
  getClusters: (bounds: Bounds, zoom: number) => Cluster[];
}

/** Supercluster's time depends on its point count, which the grid limits by the region's area. */
function groupIntoCells({ lats, lons }: Pins, bounds: Bounds, zoom: number): Cell[] {
  const columnCount = Math.round((TILE_SIZE * 2 ** zoom) / CELL_SIZE);
  const cellDegrees = 360 / columnCount;
  const cells = new Map<number, Cell>();
  lats.forEach((lat, pinIndex) => {
    const lon = lons[pinIndex] ?? 0;
    if (!containsPosition(bounds, { lat, lon })) return;
    const key = Math.floor(lat / cellDegrees) * columnCount + Math.floor(lon / cellDegrees);
    const cell = cells.get(key);
    if (cell) cell.pinIndexes.push(pinIndex);
    else cells.set(key, { lat, lon, pinIndexes: [pinIndex] });
  });
  return [...cells.values()];
}

function selectPins({ ids, lats, lons }: Pins, cells: readonly Cell[]): Pins {
  const pinIndexes = cells.flatMap((cell) => cell.pinIndexes);
  const selectValues = (values: number[]): number[] =>
    pinIndexes.map((pinIndex) => values[pinIndex] ?? 0);
  return { ids: selectValues(ids), lats: selectValues(lats), lons: selectValues(lons) };
}

function clusterCells(pins: Pins, cells: readonly Cell[], radius: number, zoom: number): Cluster[] {
  // Supercluster supports only integer zooms, so the fraction scales its tile size instead.
  const level = Math.floor(zoom);
  const extent = TILE_SIZE * 2 ** (zoom - level);
  const index = new Supercluster<Cell>({ radius, extent, minZoom: level, maxZoom: level }).load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const leafCells =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const pinCount = leafCells.reduce((sum, { pinIndexes }) => sum + pinIndexes.length, 0);
    return { lat, lon, pinCount, getPins: () => selectPins(pins, leafCells) };
  });
}

/**
 * Pins that are nearer to each other than `radius` pixels form a cluster. Only the requested zoom
 * and the region around the requested bounds are clustered, and kept until either changes.
 */
export function createPinIndex(pins: Pins, radius: number): PinIndex {
  let region: { bounds: Bounds; zoom: number; clusters: Cluster[] } | null = null;

  return {
    getClusters: (viewBounds, zoom) => {
      if (region?.zoom !== zoom || !containsBounds(region.bounds, viewBounds)) {
        const bounds = padBounds(viewBounds, 1);
        const cells = groupIntoCells(pins, bounds, zoom);
        region = { bounds, zoom, clusters: clusterCells(pins, cells, radius, zoom) };
      }
      return region.clusters.filter((cluster) => containsPosition(viewBounds, cluster));
    },
  };
}
