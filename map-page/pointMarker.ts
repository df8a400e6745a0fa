import * as L from 'leaflet';

import type { MapMarker, MarkerKind } from '@/features/map/page/protocol';

import { unwrapLongitude } from './geometry';
import { createMarkerIcon } from './markerIcon';

const STYLES: Record<MarkerKind, { diameter: number; zIndexOffset: number }> = {
  position: { diameter: 22, zIndexOffset: 2000 },
  user: { diameter: 18, zIndexOffset: 1000 },
  // A ring behind the selected pin.
  selection: { diameter: 46, zIndexOffset: -1000 },
};

interface PointMarkerOptions extends MapMarker {
  kind: MarkerKind;
  /** Makes the marker draggable. */
  onDragEnd: ((latLng: L.LatLng) => void) | null;
}

/** Adds a marker with its accuracy circle, and returns a function that removes both. */
export function addPointMarker(
  map: L.Map,
  { kind, lat, lon, accuracyM, label, onDragEnd }: PointMarkerOptions,
): () => void {
  const { diameter, zIndexOffset } = STYLES[kind];
  const marker = L.marker([lat, lon], {
    icon: createMarkerIcon({ className: kind, label, diameter }),
    draggable: onDragEnd !== null,
    interactive: onDragEnd !== null,
    keyboard: false,
    zIndexOffset,
  });
  const circle = accuracyM
    ? L.circle(marker.getLatLng(), {
        radius: accuracyM,
        className: `accuracy-circle ${kind}`,
        interactive: false,
      })
    : null;

  function moveToVisibleCopy(): void {
    const latLng = L.latLng(lat, unwrapLongitude(lon, map.getCenter().lng));
    marker.setLatLng(latLng);
    circle?.setLatLng(latLng);
  }

  moveToVisibleCopy();
  circle?.addTo(map);
  marker.addTo(map).on('dragend', () => onDragEnd?.(marker.getLatLng()));
  map.on('moveend', moveToVisibleCopy);

  return () => {
    map.off('moveend', moveToVisibleCopy);
    marker.remove();
    circle?.remove();
  };
}
