import * as L from 'leaflet';

import { formatCompactCount } from '@/features/map/formatCompactCount';
import type { MapConfig, Pin } from '@/features/map/page/protocol';

import { postEvent } from './bridge';
import { type Bounds, unwrapLongitude } from './geometry';
import { createMarkerIcon, getMarkerDiameter } from './markerIcon';
import { type Cluster, createPinIndex, type PinIndex } from './pinIndex';

/** The margin around the view in which markers exist, as a fraction of the view's size. */
const OVERSCAN_RATIO = 0.25;

interface PinLayer {
  setPins: (pins: readonly Pin[]) => void;
}

function getRenderBounds(map: L.Map): Bounds {
  const bounds = map.getBounds().pad(OVERSCAN_RATIO);
  return {
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
  };
}

/** Only clusters near the view have a DOM element, so their number is bounded by the screen. */
export function createPinLayer(map: L.Map, getConfig: () => MapConfig): PinLayer {
  let index: PinIndex | null = null;
  let markers = new Map<string, L.Marker>();

  function activateCluster(cluster: Cluster, latLng: L.LatLng): void {
    const expansionZoom = cluster.getExpansionZoom();
    if (expansionZoom === null) {
      // The app's card covers the lower part of the map.
      map.panInside(latLng, {
        paddingTopLeft: [32, 84],
        paddingBottomRight: [32, map.getSize().y * 0.6],
      });
      postEvent({ type: 'pinsSelected', pinIds: cluster.getPinIds() });
    } else {
      // At the expansion zoom itself, the parts still touch.
      map.setView(latLng, expansionZoom + 1);
    }
  }

  function addMarker(
    cluster: Cluster,
    latLng: L.LatLng,
    numberFormat: Intl.NumberFormat,
  ): L.Marker {
    const { pinCount } = cluster;
    const icon = createMarkerIcon({
      className: 'pin',
      label: `${getConfig().pinLabel} ${pinCount}`,
      diameter: getMarkerDiameter(pinCount),
      text: pinCount > 1 ? formatCompactCount(pinCount, numberFormat.format) : '',
    });
    return L.marker(latLng, { icon, autoPanOnFocus: false })
      .on('click', () => activateCluster(cluster, latLng))
      .on('keypress', ({ originalEvent }) => {
        if (originalEvent.key === 'Enter') activateCluster(cluster, latLng);
      })
      .addTo(map);
  }

  function renderMarkers(): void {
    const numberFormat = new Intl.NumberFormat(getConfig().locale);
    const centerLon = map.getCenter().lng;
    const staleMarkers = markers;
    markers = new Map();
    for (const cluster of index?.getClusters(getRenderBounds(map), map.getZoom()) ?? []) {
      const latLng = L.latLng(cluster.lat, unwrapLongitude(cluster.lon, centerLon));
      const key = `${cluster.key}@${latLng.lng}`;
      markers.set(key, staleMarkers.get(key) ?? addMarker(cluster, latLng, numberFormat));
      staleMarkers.delete(key);
    }
    staleMarkers.forEach((marker) => marker.remove());
  }

  map.on('moveend', renderMarkers);

  return {
    setPins: (pins) => {
      // The largest possible marker decides at which distance two markers can overlap.
      index = createPinIndex(pins, getMarkerDiameter(pins.length));
      // Cluster keys are valid only within one index.
      markers.forEach((marker) => marker.remove());
      markers.clear();
      renderMarkers();
    },
  };
}
