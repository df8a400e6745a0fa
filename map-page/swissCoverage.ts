import * as L from 'leaflet';

import { convertToPosition } from './geometry';
import { isNearSwitzerland } from './swissOutline';

export const SWITZERLAND_BOUNDS = L.latLngBounds([45.8, 5.93], [47.83, 10.52]);

/** swisstopo answers 400 for a tile outside this grid. */
export const SWISS_TILE_GRID = L.latLngBounds([44.312, 3.894], [48.704, 13.651]);

/** Where the grid's top row of tiles ends, at the zooms that show the whole country. */
const TOP_TILE_EDGE_LAT = 48.92;

/** Below this zoom, the grid fills only part of a phone's screen. */
const MIN_ZOOM = 6.5;

/** Above this zoom, the map's sheets end near the border, and the tiles beyond them are white. */
const MAX_ZOOM_ABROAD = 12;

export function isInSwissCoverage(map: L.Map): boolean {
  const center = map.getCenter();
  const zoom = map.getZoom();
  if (zoom < MIN_ZOOM || !SWITZERLAND_BOUNDS.contains(center)) return false;
  return zoom <= MAX_ZOOM_ABROAD || isNearSwitzerland(convertToPosition(center));
}

/** The grid ends nearer to the northern border, so a view centred on the country can overshoot it. */
export function panOntoSwissTiles(map: L.Map): void {
  const gapHeight = map.latLngToContainerPoint([TOP_TILE_EDGE_LAT, 0]).y;
  if (gapHeight > 0 && isInSwissCoverage(map)) {
    const maxOffset =
      map.latLngToContainerPoint(SWITZERLAND_BOUNDS.getSouthWest()).y - map.getSize().y / 2;
    // The centre must stay inside the coverage.
    map.panBy([0, Math.min(gapHeight, maxOffset - 2)], { animate: false });
  }
}
