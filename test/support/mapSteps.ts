import { act, waitFor } from '@testing-library/react-native';

import { type MapCommand, type MapEvent, type MarkerKind } from '@/features/map/page/protocol';
import type { Position } from '@/types/position';
import type { FakeServices } from '@test/fakes/createFakeServices';

import { parsePinRows } from './parsePinRows';
import { advanceTime } from './renderApp';

/** The most recently mounted map. */
export function getMapPage(services: FakeServices) {
  const page = services.webView.pages.at(-1);
  if (!page) throw new Error('No map is mounted.');
  return page;
}

export function listMapCommands<Type extends MapCommand['type']>(
  services: FakeServices,
  type: Type,
) {
  return getMapPage(services).commands.filter(
    (command): command is Extract<MapCommand, { type: Type }> => command.type === type,
  );
}

export async function postMapEvent(services: FakeServices, event: MapEvent) {
  await act(async () => getMapPage(services).postEvent(event));
  await advanceTime(0);
}

export function tapMap(services: FakeServices, position: Position) {
  return postMapEvent(services, { type: 'positionPicked', position });
}

export function getMapMarker(services: FakeServices, kind: MarkerKind = 'position') {
  const commands = listMapCommands(services, 'setMarker');
  return commands.findLast((command) => command.kind === kind)?.marker ?? null;
}

export function getMapPins(services: FakeServices) {
  const command = listMapCommands(services, 'setPins').at(-1);
  return command ? parsePinRows(command.pinsJson) : [];
}

export function waitForMapPins(services: FakeServices, expectedCount: number) {
  return waitFor(() => expect(getMapPins(services)).toHaveLength(expectedCount));
}
