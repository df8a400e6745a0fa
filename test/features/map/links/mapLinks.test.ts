import { listMapLinks, type MapLink } from '@/features/map/links/mapLinks';

function getUrl(app: MapLink['app'], overrides: Partial<Parameters<typeof listMapLinks>[0]> = {}) {
  const position = { lat: 46.951083, lon: 7.438632 };
  const links = listMapLinks({
    position,
    label: 'Red fox',
    language: 'de',
    isAndroid: false,
    ...overrides,
  });
  return links.find((link) => link.app === app)?.url;
}

test.each([
  ['appleMaps', 'maps://?ll=46.951083,7.438632&q=Red%20fox'],
  ['googleMaps', 'https://www.google.com/maps/search/?api=1&query=46.951083,7.438632'],
  [
    'openStreetMap',
    'https://www.openstreetmap.org/?mlat=46.951083&mlon=7.438632#map=16/46.951083/7.438632',
  ],
  [
    'geoportal',
    'https://map.geo.admin.ch/#/map?lang=de&center=2600000,1200000&z=10&crosshair=marker,2600000,1200000&bgLayer=ch.swisstopo.pixelkarte-farbe',
  ],
] as const)('links to %s', (app, expectedUrl) => {
  expect(getUrl(app)).toBe(expectedUrl);
});

test('omits Apple Maps on Android', () => {
  expect(getUrl('appleMaps', { isAndroid: true })).toBeUndefined();
});

test('escapes the delimiters of a geo URI in the label', () => {
  expect(getUrl('mapChooser', { isAndroid: true, label: 'Fox (den) & #2' })).toBe(
    'geo:0,0?q=46.951083,7.438632(Fox%20%28den%29%20%26%20%232)',
  );
});

test('omits the geoportal outside its range', () => {
  expect(getUrl('geoportal', { position: { lat: 48.776, lon: 9.183 } })).toBeUndefined();
});

test('writes a coordinate near zero without an exponent', () => {
  expect(getUrl('googleMaps', { position: { lat: -33.5, lon: 1e-7 } })).toContain(
    'query=-33.500000,0.000000',
  );
});
