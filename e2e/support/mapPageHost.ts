import type { Page } from '@playwright/test';

import { openDatabase } from '@/db/openDatabase';
import mapPage from '@/features/map/mapPage.generated.json';
import { listStateCommands, type MapPins, type MapState } from '@/features/map/page/mapState';
import { type MapCommand, type MapEvent, parseMapEvent } from '@/features/map/page/protocol';
import { createTileResponder } from '@/features/map/page/tileResponder';
import { createTileCache, type TileCache } from '@/features/map/tiles/tileCache';
import { createTileStore } from '@/features/map/tiles/tileStore';
import type { TileSource } from '@/services/tileSource';
import type { Position } from '@/types/position';
import { createFakeFileSystem } from '@test/fakes/fileSystem';
import { createNodeSqlDriver } from '@test/fakes/sqlDriver';

export const DEFAULT_STATE: MapState = {
  config: { mode: 'browse', colorScheme: 'light', locale: 'en-GB', pinLabel: 'Sightings:' },
  baseMap: 'swiss',
  initialCenter: null,
  pins: null,
  position: null,
  selection: null,
  user: null,
};

/** A pin's id is its index in `positions`. */
export function createPins(positions: readonly Position[], fitKey = 'default'): MapPins {
  const pinsJson = JSON.stringify({
    ids: positions.map((_, index) => index),
    latsE6: positions.map(({ lat }) => Math.round(lat * 1e6)),
    lonsE6: positions.map(({ lon }) => Math.round(lon * 1e6)),
  });
  return { pinsJson, fitKey };
}

export async function openTileCache(tileSource: TileSource) {
  const store = createTileStore(await openDatabase(createNodeSqlDriver()), createFakeFileSystem());
  return { ...createTileCache(tileSource, store), flushChanges: store.flushChanges };
}

/** Loads the real page, and connects it to `tileCache` as react-native-webview does on Android. */
export async function openMapPage(
  page: Page,
  tileCache: TileCache,
  initialState: Partial<MapState>,
) {
  const events: MapEvent[] = [];
  let sentState: MapState | null = null;

  async function sendCommand(command: MapCommand) {
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  }

  async function updateState(changes: Partial<MapState>) {
    const state = { ...(sentState ?? DEFAULT_STATE), ...changes };
    for (const command of listStateCommands(state, sentState)) await sendCommand(command);
    sentState = state;
  }

  function getLastEvent<Type extends MapEvent['type']>(type: Type) {
    return events.findLast(
      (event): event is Extract<MapEvent, { type: Type }> => event.type === type,
    );
  }

  // A tile can arrive after the test has closed the page.
  const responder = createTileResponder(tileCache, (command) =>
    sendCommand(command).catch(() => undefined),
  );
  await page.exposeFunction('postToApp', (data: string) => {
    const event = parseMapEvent(data);
    if (!event) throw new Error(`The app would reject this message: ${data}`);
    events.push(event);
    void responder.handleEvent(event);
  });
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.postToApp }');
  await page.setContent(mapPage.html);
  await updateState(initialState);

  return { sendCommand, updateState, getLastEvent };
}
