import { suggestMapping } from '@/features/import/table/suggestMapping';

function suggestMappingForRow(row: Record<string, string>) {
  return suggestMapping(new Map(Object.entries(row).map(([name, value]) => [name, [value]])));
}

test.each([
  ['Scientific name', 'Date', 'Latitude (WGS84)', 'Lng', 'Count'],
  ['Wissenschaftlicher Name', 'Funddatum', 'Breite', 'Länge', 'Anzahl'],
  ['Nom latin', 'Date d’observation', 'Latitude', 'Longitude', 'Effectif'],
  ['Nome scientifico', 'Data', 'Latitudine', 'Longitudine', 'Quantità'],
])('recognizes %s, %s, %s, %s and %s', (...columnNames) => {
  const [scientificName, date, north, east, count] = columnNames;
  const mapping = suggestMapping(new Map(columnNames.map((name) => [name, []])));
  expect(mapping).toMatchObject({ scientificName, date, north, east, count });
});

test.each([
  ['Parus major', 'scientificName'],
  ['Great tit', 'commonName'],
])('maps a Species column that holds %s to %s', (value, field) => {
  expect(suggestMappingForRow({ Species: value })).toHaveProperty(field, 'Species');
});

test.each([
  [
    { X: '2600000', Y: '1200000' },
    { east: 'X', north: 'Y', coordinateFormat: 'lv95' },
  ],
  [
    { X: '200000', Y: '600000' },
    { east: 'Y', north: 'X', coordinateFormat: 'lv95' },
  ],
  [
    { X: '7.44', Y: '46.95' },
    { east: 'X', north: 'Y', coordinateFormat: 'wgs84' },
  ],
])('finds the axes and the coordinate system of %j', (row, expected) => {
  expect(suggestMappingForRow(row)).toMatchObject(expected);
});

test('does not map measurement columns to coordinates', () => {
  const row = { 'Länge (mm)': '24', 'Breite (mm)': '9', X: '2600000', Y: '1200000' };
  expect(suggestMappingForRow(row)).toMatchObject({ east: 'X', north: 'Y' });
});

test('distinguishes name columns by the language in brackets', () => {
  expect(
    suggestMappingForRow({ 'Art (deutsch)': 'Amsel', 'Art (lat.)': 'Turdus merula' }),
  ).toMatchObject({
    commonName: 'Art (deutsch)',
    scientificName: 'Art (lat.)',
  });
});
