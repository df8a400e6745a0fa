import { convertToLv95 } from '@/core/coordinates/lv95';
import type { Position } from '@/types/position';
import type { Language } from '@/types/settings';

export interface MapLink {
  app: 'appleMaps' | 'mapChooser' | 'googleMaps' | 'openStreetMap' | 'geoportal';
  url: string;
}

interface MapLinkOptions {
  position: Position;
  /** The name on the pin. Only links that open an app on the device contain it. */
  label: string;
  language: Language;
  isAndroid: boolean;
}

/** In a `geo:` URI, parentheses delimit the label, and `encodeURIComponent` leaves them as they are. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns null outside the area that map.geo.admin.ch displays. */
function createGeoportalUrl(position: Position, language: Language): string | null {
  const { easting, northing } = convertToLv95(position);
  const isInRange =
    easting >= 2_450_000 && easting <= 2_900_000 && northing >= 1_050_000 && northing <= 1_350_000;
  if (!isInRange) return null;
  const center = `${Math.round(easting)},${Math.round(northing)}`;
  // `z` is the geoportal's own scale, on which 10 is one metre per pixel.
  return `https://map.geo.admin.ch/#/map?lang=${language}&center=${center}&z=10&crosshair=marker,${center}&bgLayer=ch.swisstopo.pixelkarte-farbe`;
}

export function listMapLinks({ position, label, language, isAndroid }: MapLinkOptions): MapLink[] {
  // `toFixed` avoids the exponent notation of very small numbers.
  const lat = position.lat.toFixed(6);
  const lon = position.lon.toFixed(6);
  const links: MapLink[] = [
    isAndroid
      ? { app: 'mapChooser', url: `geo:0,0?q=${lat},${lon}(${encodeLabel(label)})` }
      : { app: 'appleMaps', url: `maps://?ll=${lat},${lon}&q=${encodeLabel(label)}` },
    { app: 'googleMaps', url: `https://www.google.com/maps/search/?api=1&query=${lat},${lon}` },
    {
      app: 'openStreetMap',
      url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`,
    },
  ];
  const geoportalUrl = createGeoportalUrl(position, language);
  if (geoportalUrl) links.push({ app: 'geoportal', url: geoportalUrl });
  return links;
}
