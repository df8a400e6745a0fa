export const LANGUAGES = ['en', 'de', 'fr', 'it'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const COORDINATE_FORMATS = ['wgs84', 'lv95'] as const;
export const BASE_MAPS = ['swiss', 'osm'] as const;

export type Language = (typeof LANGUAGES)[number];
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];
export type BaseMap = (typeof BASE_MAPS)[number];

export interface Settings {
  coordFormat: CoordinateFormat;
  language: Language | 'system';
  theme: (typeof THEMES)[number];
  baseMap: BaseMap;
  saveToLibrary: boolean;
}
