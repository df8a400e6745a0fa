import * as L from 'leaflet';

import type { MapPoint, Viewport } from '@/features/map/page/protocol';

import type { Bounds } from './geometry';
import { isInSwissCoverage, panOntoSwissTiles, SWITZERLAND_BOUNDS } from './swissCoverage';

/** Shows paths and buildings, with about 600 m across a phone. */
const DETAIL_ZOOM = 16;

const STATIC_PADDING: L.FitBoundsOptions = { padding: [28, 28] };

/** Keeps pins clear of the controls that the app draws over the map. */
const CONTROL_PADDING: L.FitBoundsOptions = {
  paddingTopLeft: [28, 84],
  paddingBottomRight: [68, 72],
};

export interface Camera {
  hasUserMoved: () => boolean;
  fitBounds: (bounds: Bounds) => void;
  centerOn: (point: MapPoint) => void;
  setViewport: (viewport: Viewport) => void;
  zoomBy: (delta: number) => void;
  /** Zooms in by at least one level. */
  zoomIntoBounds: (bounds: Bounds) => void;
  /** The app's pin card covers up to the lower half of the map. */
  panAboveCard: (latLng: L.LatLng) => void;
}

function convertToLatLngBounds({ south, west, north, east }: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function createCamera(map: L.Map, isStatic: () => boolean): Camera {
  let hasUserMoved = false;
  // Repeated after a resize, because a WebView can load before it has its final size.
  let repeatFit: (() => void) | null = null;

  function applyFit(fitView: () => void): void {
    repeatFit = fitView;
    fitView();
  }

  function recordUserMove(): void {
    hasUserMoved = true;
    repeatFit = null;
  }

  function fitLatLngBounds(bounds: L.LatLngBounds, options: L.FitBoundsOptions): void {
    if (map.getSize().x === 0 || map.getSize().y === 0) return;
    map.fitBounds(bounds, { maxZoom: DETAIL_ZOOM, animate: false, ...options });
  }

  /** Leaflet computes no valid zoom when the padding exceeds the map. */
  function getPadding(): L.FitBoundsOptions {
    const { x: width, y: height } = map.getSize();
    const shortSide = Math.min(width, height);
    if (shortSide < 80) return {};
    return isStatic() || shortSide < 240 ? STATIC_PADDING : CONTROL_PADDING;
  }

  map.on('moveend', () => {
    // The Swiss tile grid exists only on the primary copy of the repeating map.
    const center = map.getCenter();
    if (Math.abs(center.lng) > 270) map.setView(center.wrap(), map.getZoom(), { animate: false });
  });
  // The window's resize event, which Leaflet relies on, does not fire for the first layout.
  new ResizeObserver(() => map.invalidateSize()).observe(map.getContainer());
  map.on('resize', () => repeatFit?.());
  for (const eventType of ['pointerdown', 'wheel', 'keydown']) {
    map.getContainer().addEventListener(eventType, recordUserMove, { capture: true });
  }

  return {
    hasUserMoved: () => hasUserMoved,
    fitBounds: (bounds) =>
      applyFit(() => {
        const latLngBounds = convertToLatLngBounds(bounds);
        fitLatLngBounds(latLngBounds, getPadding());
        // On a small map, the padding alone can push Swiss pins below the Swiss map's lowest zoom.
        if (SWITZERLAND_BOUNDS.contains(latLngBounds) && !isInSwissCoverage(map)) {
          fitLatLngBounds(latLngBounds, { padding: map.getSize().multiplyBy(0.08) });
        }
        panOntoSwissTiles(map);
      }),
    centerOn: ({ lat, lon, accuracyM }) => {
      const center = L.latLng(lat, lon);
      const maxZoom = Math.max(map.getZoom(), DETAIL_ZOOM);
      applyFit(() => fitLatLngBounds(center.toBounds(2.4 * (accuracyM ?? 1)), { maxZoom }));
    },
    setViewport: ({ center, zoom }) => {
      recordUserMove();
      map.setView([center.lat, center.lon], zoom, { animate: false });
    },
    zoomIntoBounds: (bounds) => {
      recordUserMove();
      const latLngBounds = convertToLatLngBounds(bounds);
      const fittedZoom = map.getBoundsZoom(latLngBounds, false, map.getSize().multiplyBy(0.35));
      map.setView(latLngBounds.getCenter(), Math.max(fittedZoom, map.getZoom() + 1));
    },
    panAboveCard: (latLng) => {
      recordUserMove();
      map.panInside(latLng, {
        paddingTopLeft: [32, 32],
        paddingBottomRight: [32, map.getSize().y / 2 + 60],
      });
    },
    zoomBy: (delta) => {
      recordUserMove();
      map.setZoom(map.getZoom() + delta);
    },
  };
}
