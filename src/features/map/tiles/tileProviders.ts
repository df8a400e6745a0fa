import type { BaseMap } from '@/types/settings';

/** A tile of the Web Mercator XYZ grid. */
export interface TileAddress {
  baseMap: BaseMap;
  z: number;
  x: number;
  y: number;
}

interface TileProvider {
  baseUrl: string;
  extension: string;
  maxNativeZoom: number;
  attribution: string;
  attributionUrl: string;
}

export const TILE_PROVIDERS: Record<BaseMap, TileProvider> = {
  swiss: {
    baseUrl: 'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.pixelkarte-farbe/default/current/3857',
    extension: 'jpeg',
    maxNativeZoom: 18,
    attribution: '© swisstopo',
    attributionUrl: 'https://www.swisstopo.admin.ch/',
  },
  osm: {
    baseUrl: 'https://tile.openstreetmap.org',
    extension: 'png',
    maxNativeZoom: 19,
    attribution: '© OpenStreetMap contributors',
    attributionUrl: 'https://www.openstreetmap.org/copyright',
  },
};

export function getTileUrl({ baseMap, z, x, y }: TileAddress): string {
  const { baseUrl, extension } = TILE_PROVIDERS[baseMap];
  return `${baseUrl}/${z}/${x}/${y}.${extension}`;
}

/** Also the name of the tile's cache file. */
export function getTileKey({ baseMap, z, x, y }: TileAddress): string {
  return `${baseMap}-${z}-${x}-${y}`;
}
