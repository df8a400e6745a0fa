import { parseMapCommand, parseMapEvent, parsePins } from '@/features/map/page/protocol';

test('accepts a valid event', () => {
  const event = { type: 'positionPicked', position: { lat: 46.9, lon: 7.4 } };
  expect(parseMapEvent(JSON.stringify(event))).toEqual(event);
});

test('rejects an event that is not JSON', () => {
  expect(parseMapEvent('ready')).toBeNull();
});

test.each([
  ['an unknown type', { type: 'navigate' }],
  ['a position out of range', { type: 'positionPicked', position: { lat: 46.9, lon: 187 } }],
  [
    'a tile index that is text',
    { type: 'tileRequested', requestId: 1, address: { baseMap: 'osm', z: 1, x: '../a', y: 1 } },
  ],
])('rejects an event with %s', (_description, event) => {
  expect(parseMapEvent(JSON.stringify(event))).toBeNull();
});

test('rejects a tile that is not an image data URI', () => {
  const command = { type: 'resolveTile', requestId: 1, result: { ok: true, dataUri: '/tile.png' } };
  expect(parseMapCommand(JSON.stringify(command))).toBeNull();
});

test('rejects pin arrays of unequal length', () => {
  expect(() => parsePins('{"ids":[1],"latsE6":[],"lonsE6":[1]}')).toThrow('equal length');
});
