import type { Pins } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  /** Above 180 when the bounds cross the antimeridian. */
  east: number;
}

/** The narrowest bounds around `pins`, or null when there are none. */
export function getEnclosingBounds(pins: Pick<Pins, 'lats' | 'lons'>): Bounds | null {
  const lons = new Float64Array(pins.lons).sort();
  const minLon = lons[0];
  const maxLon = lons[lons.length - 1];
  if (minLon === undefined || maxLon === undefined) return null;

  // The bounds are the complement of the widest gap between neighbouring longitudes.
  let west = minLon;
  let east = maxLon;
  let previousLon = minLon;
  for (const lon of lons) {
    if (previousLon + 360 - lon < east - west) {
      west = lon;
      east = previousLon + 360;
    }
    previousLon = lon;
  }

  const south = pins.lats.reduce((minLat, lat) => Math.min(minLat, lat), 90);
  const north = pins.lats.reduce((maxLat, lat) => Math.max(maxLat, lat), -90);
  return { south, west, north, east };
}

/** Extends each side by `ratio` times the width or height. */
export function padBounds({ south, west, north, east }: Bounds, ratio: number): Bounds {
  const latMargin = (north - south) * ratio;
  const lonMargin = (east - west) * ratio;
  return {
    south: south - latMargin,
    west: west - lonMargin,
    north: north + latMargin,
    east: east + lonMargin,
  };
}

export function containsPosition(
  { south, west, north, east }: Bounds,
  position: Position,
): boolean {
  const lon = unwrapLongitude(position.lon, (west + east) / 2);
  return position.lat >= south && position.lat <= north && lon >= west && lon <= east;
}

/** Both bounds must be on the same copy of the repeating map. */
export function containsBounds(outer: Bounds, { south, west, north, east }: Bounds): boolean {
  return south >= outer.south && west >= outer.west && north <= outer.north && east <= outer.east;
}

/** Ray casting: a ray to the east of an interior position crosses an odd number of edges. */
export function isInPolygon({ lat, lon }: Position, vertices: readonly Position[]): boolean {
  const crossedEdges = vertices.filter((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const spansLat = lat >= Math.min(start.lat, end.lat) && lat < Math.max(start.lat, end.lat);
    const fraction = (lat - start.lat) / (end.lat - start.lat);
    return spansLat && lon < start.lon + fraction * (end.lon - start.lon);
  });
  return crossedEdges.length % 2 === 1;
}

/** The map repeats every 360°. Returns the copy of `lon` that is nearest to `centerLon`. */
export function unwrapLongitude(lon: number, centerLon: number): number {
  return lon + 360 * Math.round((centerLon - lon) / 360);
}

/** Converts a point on any copy of the map to WGS84 with six decimals (0.1 m). */
export function convertToPosition({ lat, lng }: { lat: number; lng: number }): Position {
  return { lat: Number(lat.toFixed(6)), lon: Number(unwrapLongitude(lng, 0).toFixed(6)) };
}
