@import 'leaflet/dist/leaflet.css';

/* The camel-case properties are the app's colour tokens, which main.ts sets. */
:root {
  --user-position: #1a66d2;
}

.light {
  --grid-background: #dcdcd6;
  --grid-line: #c4c4bd;
}

.dark {
  --grid-background: #33332f;
  --grid-line: #45453f;
}

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background-color: var(--grid-background);
  background-image:
    linear-gradient(var(--grid-line) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid-line) 1px, transparent 1px);
  background-position: center;
  background-size: 32px 32px;
  font-family: -apple-system, Roboto, Arial, sans-serif;
  user-select: none;
  -webkit-touch-callout: none;
}

/* Leaflet's additive blending would turn the overlap between tiles white. */
#map .leaflet-tile {
  mix-blend-mode: normal;
}

.marker,
.accuracy-circle {
  --color: var(--mapMarker);
}

.user {
  --color: var(--user-position);
}

#map .marker {
  display: grid;
  place-items: center;
  border-radius: 50%;
}

.marker-dot {
  display: grid;
  place-content: center;
  box-sizing: border-box;
  width: var(--diameter);
  height: var(--diameter);
  border: 2px solid var(--onMapMarker);
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 0 0 1px rgb(0 0 0 / 20%);
  color: var(--onMapMarker);
  font-size: 12px;
  font-weight: 600;
}

/* The touch targets of adjacent pins overlap, so pinLayer.ts resolves a tap outside the dots. */
#map .pin {
  pointer-events: none;
}

.pin .marker-dot {
  pointer-events: auto;
}

.marker:active .marker-dot {
  transform: scale(1.15);
}

.selection .marker-dot {
  border: 3px solid var(--color);
  background: rgb(255 255 255 / 60%);
  box-shadow: none;
}

.marker-label {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.accuracy-circle {
  fill: var(--color);
  fill-opacity: 0.14;
  stroke: var(--color);
  stroke-opacity: 0.6;
  stroke-width: 1;
}

#map .leaflet-control-scale {
  margin: 0 0 4px 16px;
}

#map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--onSurface);
  background: var(--surface);
  color: var(--onSurface);
  font-size: 11px;
  opacity: 0.9;
  text-shadow: none;
}

.static .leaflet-control-scale {
  display: none;
}
