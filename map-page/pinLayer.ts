import * as L from 'leaflet';

import { formatCompactCount } from '@/features/map/formatCompactCount';
import type { MapConfig, Pins } from '@/features/map/page/protocol';

import { postEvent } from './bridge';
import type { Camera } from './camera';
import { type Bounds, getEnclosingBounds, unwrapLongitude } from './geometry';
import { createMarkerIcon, getMarkerDiameter, TOUCH_TARGET_SIZE } from './markerIcon';
import { type Cluster, createPinIndex, type PinIndex } from './pinIndex';

/** The margin around the view in which markers exist, as a fraction of the view's size. */
const OVERSCAN_RATIO = 0.25;

interface PinLayer {
  /** The pins appear after the next move of the map or call of `renderMarkers`. */
  setPins: (pins: Pins) => void;
  renderMarkers: () => void;
  /** Returns false when no marker's touch target contains `tapPoint`. */
  activateNearestMarker: (tapPoint: L.Point) => boolean;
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
export function createPinLayer(map: L.Map, camera: Camera, getConfig: () => MapConfig): PinLayer {
  let index: PinIndex | null = null;
  let clusterRadius = 0;
  let markers = new Map<string, L.Marker>();

  function canSplitByZooming({ south, west, north, east }: Bounds): boolean {
    const maxZoom = map.getMaxZoom();
    const diagonal = map
      .project([south, west], maxZoom)
      .distanceTo(map.project([north, east], maxZoom));
    return map.getZoom() < maxZoom && diagonal > clusterRadius;
  }

  function activateCluster(cluster: Cluster, latLng: L.LatLng): void {
    const pins = cluster.getPins();
    const bounds = getEnclosingBounds(pins);
    if (bounds && canSplitByZooming(bounds)) {
      camera.zoomIntoBounds(bounds);
    } else {
      camera.panAboveCard(latLng);
      postEvent({ type: 'pinsSelected', pinIds: pins.ids });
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
    if (!index) return;
    const numberFormat = new Intl.NumberFormat(getConfig().locale);
    const centerLon = map.getCenter().lng;
    const staleMarkers = markers;
    markers = new Map();
    for (const cluster of index.getClusters(getRenderBounds(map), map.getZoom())) {
      const latLng = L.latLng(cluster.lat, unwrapLongitude(cluster.lon, centerLon));
      const key = `${latLng.lat},${latLng.lng},${cluster.pinCount}`;
      markers.set(key, staleMarkers.get(key) ?? addMarker(cluster, latLng, numberFormat));
      staleMarkers.delete(key);
    }
    staleMarkers.forEach((marker) => marker.remove());
  }

  function activateNearestMarker(tapPoint: L.Point): boolean {
    const [nearest] = [...markers.values()]
      .map((marker) => ({
        marker,
        distance: map.latLngToContainerPoint(marker.getLatLng()).distanceTo(tapPoint),
      }))
      .filter(({ distance }) => distance <= TOUCH_TARGET_SIZE / 2)
      .sort((first, second) => first.distance - second.distance);
    nearest?.marker.fire('click');
    return nearest !== undefined;
  }

  map.on('moveend', renderMarkers);

  return {
    renderMarkers,
    activateNearestMarker,
    setPins: (pins) => {
      // The largest possible marker decides at which distance two markers can overlap.
      clusterRadius = getMarkerDiameter(pins.ids.length);
      index = createPinIndex(pins, clusterRadius);
      // A retained marker would report the ids of the previous pins.
      markers.forEach((marker) => marker.remove());
      markers.clear();
    },
  };
}
