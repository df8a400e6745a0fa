import * as L from 'leaflet';

export const TOUCH_TARGET_SIZE = 48;

interface MarkerIconOptions {
  className: string;
  /** For screen readers. */
  label: string;
  diameter: number;
  text?: string;
}

/** Grows with the number of digits of `pinCount`. */
export function getMarkerDiameter(pinCount: number): number {
  return pinCount <= 1 ? 20 : 22 + 4 * Math.min(String(pinCount).length, 4);
}

function createSpan(className: string, text: string): HTMLElement {
  const span = L.DomUtil.create('span', className);
  span.textContent = text;
  return span;
}

export function createMarkerIcon({
  className,
  label,
  diameter,
  text = '',
}: MarkerIconOptions): L.DivIcon {
  const dot = createSpan('marker-dot', text);
  dot.style.setProperty('--diameter', `${diameter}px`);
  dot.setAttribute('aria-hidden', 'true');
  // Leaflet would parse a string as HTML, so the content is passed as an element.
  const content = L.DomUtil.create('div');
  content.append(dot, createSpan('marker-label', label));
  return L.divIcon({
    html: content,
    className: `marker ${className}`,
    iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
  });
}
