import type { MessageKey } from '@/core/i18n/messages';
import { TILE_PROVIDERS } from '@/features/map/tiles/tileProviders';

export interface Credit {
  name: string;
  usageKey: MessageKey;
  license?: string;
  url: string;
}

const FONT_LICENSE = 'SIL OFL 1.1';
const { swiss, osm } = TILE_PROVIDERS;

export const DATA_CREDITS: Credit[] = [
  { name: swiss.attribution, usageKey: 'about.usage.swissMap', url: swiss.attributionUrl },
  {
    name: osm.attribution,
    usageKey: 'about.usage.worldMap',
    license: 'ODbL',
    url: osm.attributionUrl,
  },
  {
    name: 'GBIF Backbone Taxonomy',
    usageKey: 'about.usage.lookup',
    license: 'CC BY 4.0',
    url: 'https://doi.org/10.15468/39omei',
  },
];

export const SOFTWARE_CREDITS: Credit[] = [
  {
    name: 'Source Serif 4',
    usageKey: 'about.usage.font',
    license: FONT_LICENSE,
    url: 'https://github.com/adobe-fonts/source-serif',
  },
  {
    name: 'Inter',
    usageKey: 'about.usage.font',
    license: FONT_LICENSE,
    url: 'https://github.com/rsms/inter',
  },
  {
    name: 'IBM Plex Mono',
    usageKey: 'about.usage.font',
    license: FONT_LICENSE,
    url: 'https://github.com/IBM/plex',
  },
  {
    name: 'Lucide',
    usageKey: 'about.usage.icons',
    license: 'ISC',
    url: 'https://lucide.dev/license',
  },
  {
    name: 'Leaflet',
    usageKey: 'about.usage.mapDisplay',
    license: 'BSD 2-Clause',
    url: 'https://leafletjs.com/',
  },
  {
    name: 'Supercluster',
    usageKey: 'about.usage.mapDisplay',
    license: 'ISC',
    url: 'https://github.com/mapbox/supercluster',
  },
];
