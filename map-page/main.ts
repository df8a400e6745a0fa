import * as L from 'leaflet';

import { palettes } from '@/core/theme/colors';
import {
  type MapCommand,
  type MapConfig,
  type MapMarker,
  type MarkerKind,
  parsePins,
} from '@/features/map/page/protocol';

import { createBaseLayer } from './baseLayer';
import { postEvent, subscribeToCommands } from './bridge';
import { createCamera } from './camera';
import { convertToPosition, getEnclosingBounds } from './geometry';
import { createPinLayer } from './pinLayer';
import { addPointMarker } from './pointMarker';
import { SWITZERLAND_BOUNDS } from './swissCoverage';
import { createTileRequests } from './tileRequests';

/** The app may round a picked position, for example to whole LV95 metres, before it returns it. */
const PICK_TOLERANCE_M = 2;

let config: MapConfig = { mode: 'static', colorScheme: 'light', locale: 'en', pinLabel: '' };
let lastFitKey: string | null = null;
let lastPickedLatLng: L.LatLng | null = null;
const markerRemovers = new Map<MarkerKind, () => void>();

const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = L.map('map', {
  center: SWITZERLAND_BOUNDS.getCenter(),
  zoom: 7,
  minZoom: 0,
  maxZoom: 19,
  zoomSnap: 0.5,
  // The app draws both, so the page has no link that could replace it.
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: isAnimated,
  zoomAnimation: isAnimated,
  inertia: isAnimated,
});
const camera = createCamera(map, () => config.mode === 'static');
const tileRequests = createTileRequests();
const baseLayer = createBaseLayer(map, tileRequests);
const pinLayer = createPinLayer(map, camera, () => config);

function applyConfig(nextConfig: MapConfig): void {
  config = nextConfig;
  const root = document.documentElement;
  root.lang = config.locale;
  root.className = `${config.mode} ${config.colorScheme}`;
  for (const [token, color] of Object.entries(palettes[config.colorScheme])) {
    root.style.setProperty(`--${token}`, color);
  }
}

function setPins(pinsJson: string, fitKey: string): void {
  const pins = parsePins(pinsJson);
  pinLayer.setPins(pins);
  // The user cannot pan a static map to a pin that was added outside the view.
  const shouldFit = config.mode === 'static' || fitKey !== lastFitKey;
  const bounds = shouldFit ? getEnclosingBounds(pins) : null;
  if (bounds) {
    lastFitKey = fitKey;
    camera.fitBounds(bounds);
  }
  pinLayer.renderMarkers();
}

function pickPosition(latLng: L.LatLng): void {
  lastPickedLatLng = latLng;
  postEvent({ type: 'positionPicked', position: convertToPosition(latLng) });
}

function setMarker(kind: MarkerKind, marker: MapMarker | null): void {
  markerRemovers.get(kind)?.();
  markerRemovers.delete(kind);
  if (!marker) return;
  const onDragEnd = kind === 'position' && config.mode === 'pick' ? pickPosition : null;
  markerRemovers.set(kind, addPointMarker(map, { ...marker, kind, onDragEnd }));

  const distanceFromPickM = lastPickedLatLng?.distanceTo([marker.lat, marker.lon]) ?? Infinity;
  if (kind === 'position' && distanceFromPickM > PICK_TOLERANCE_M) {
    lastPickedLatLng = null;
    camera.centerOn(marker);
  }
}

function handleCommand(command: MapCommand): void {
  switch (command.type) {
    case 'configure':
      return applyConfig(command.config);
    case 'setBaseMap':
      return baseLayer.setBaseMap(command.baseMap);
    case 'setPins':
      return setPins(command.pinsJson, command.fitKey);
    case 'setMarker':
      return setMarker(command.kind, command.marker);
    case 'setInitialCenter':
      if (!camera.hasUserMoved()) camera.centerOn({ ...command.position, accuracyM: null });
      return;
    case 'centerOn':
      return camera.centerOn(command.point);
    case 'setViewport':
      return camera.setViewport(command.viewport);
    case 'zoomBy':
      return camera.zoomBy(command.delta);
    case 'resolveTile':
      return tileRequests.resolveTile(command.requestId, command.result);
    case 'retryTiles':
      return tileRequests.retryTiles();
  }
}

L.control.scale({ imperial: false }).addTo(map);
map.on('click', ({ containerPoint, latlng }) => {
  const isMarkerTap = pinLayer.activateNearestMarker(containerPoint);
  if (!isMarkerTap) pickPosition(latlng);
});
map.on('moveend', () => {
  const viewport = { center: convertToPosition(map.getCenter()), zoom: map.getZoom() };
  postEvent({ type: 'viewportChanged', viewport });
});
subscribeToCommands(handleCommand);
postEvent({ type: 'ready' });
