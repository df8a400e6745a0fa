import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { type MapCommand, type MapEvent, parseMapCommand } from '@/features/map/page/protocol';
import type { WebViewProps } from '@/services/webView';

interface FakeMapPage {
  /** Everything that the app has sent to this page. */
  commands: MapCommand[];
  postEvent: (event: MapEvent) => void;
  terminateProcess: () => void;
}

/** Records the commands to each map page. The real page is tested in e2e/mapPage.spec.ts. */
export function createFakeWebView() {
  /** The mounted pages, oldest first. */
  const pages: FakeMapPage[] = [];

  function FakeWebView({ ref, onMessage, onProcessTerminated }: WebViewProps) {
    const [commands] = useState<MapCommand[]>([]);
    const postEvent = useEffectEvent((event: MapEvent) => onMessage(JSON.stringify(event)));
    const terminateProcess = useEffectEvent(onProcessTerminated);

    useImperativeHandle(ref, () => ({
      postMessage: (data) => {
        const command = parseMapCommand(data);
        if (!command) throw new Error(`The map page would reject this message: ${data}`);
        commands.push(command);
      },
    }));

    useEffect(() => {
      const page: FakeMapPage = {
        commands,
        postEvent: (event) => postEvent(event),
        terminateProcess: () => terminateProcess(),
      };
      pages.push(page);
      page.postEvent({ type: 'ready' });
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [commands]);

    return null;
  }

  return { View: FakeWebView, pages };
}
