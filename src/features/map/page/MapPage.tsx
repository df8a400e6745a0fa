import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';

import { useServices } from '@/services/useServices';
import type { WebViewHandle } from '@/services/webView';

import { type MapState, listStateCommands } from './mapState';
import { type MapCommand, type MapEvent, parseMapEvent, type Viewport } from './protocol';
import { createTileResponder, type TileResponder } from './tileResponder';
import mapPage from '../mapPage.generated.json';
import { useTileCache } from '../tiles/TileCacheProvider';

export interface MapPageHandle {
  sendCommand: (command: MapCommand) => void;
}

interface MapPageProps {
  ref: Ref<MapPageHandle>;
  state: MapState;
  onEvent: (event: MapEvent) => void;
}

/** Exists from the page's `ready` event until its process ends. */
interface Connection {
  sentState: MapState;
  tileResponder: TileResponder;
}

function postCommand(webView: WebViewHandle | null, command: MapCommand): void {
  webView?.postMessage(JSON.stringify(command));
}

/** Synchronizes the Leaflet page with `state`, and restores it after its process has ended. */
export function MapPage({ ref, state, onEvent }: MapPageProps): ReactNode {
  const { webView } = useServices();
  const tileCache = useTileCache();
  const webViewRef = useRef<WebViewHandle>(null);
  const connectionRef = useRef<Connection | null>(null);
  const viewportRef = useRef<Viewport | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  function sendCommand(command: MapCommand): void {
    postCommand(webViewRef.current, command);
  }

  useImperativeHandle(ref, () => ({ sendCommand }));

  useEffect(() => {
    const connection = connectionRef.current;
    if (!connection) return;
    for (const command of listStateCommands(state, connection.sentState)) {
      postCommand(webViewRef.current, command);
    }
    connection.sentState = state;
  }, [state]);

  useEffect(() => () => connectionRef.current?.tileResponder.cancelRequests(), []);

  function closeConnection(): void {
    connectionRef.current?.tileResponder.cancelRequests();
    connectionRef.current = null;
  }

  function openConnection(): void {
    closeConnection();
    const tileResponder = createTileResponder(tileCache, sendCommand);
    connectionRef.current = { sentState: state, tileResponder };
    listStateCommands(state, null).forEach(sendCommand);
    // A static map derives its viewport from its content, which may have changed meanwhile.
    if (viewportRef.current && state.config.mode !== 'static') {
      sendCommand({ type: 'setViewport', viewport: viewportRef.current });
    }
  }

  function handleMessage(data: string): void {
    const event = parseMapEvent(data);
    if (!event) return;
    if (event.type === 'ready') openConnection();
    if (event.type === 'viewportChanged') viewportRef.current = event.viewport;
    void connectionRef.current?.tileResponder.handleEvent(event);
    onEvent(event);
  }

  function restartPage(): void {
    closeConnection();
    setRestartCount(restartCount + 1);
  }

  return (
    <webView.View
      key={restartCount}
      ref={webViewRef}
      html={mapPage.html}
      onMessage={handleMessage}
      onProcessTerminated={restartPage}
    />
  );
}
