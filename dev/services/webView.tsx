import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { WebView, WebViewProps } from '@/services/webView';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

function PreviewWebView({ ref, html, onMessage }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    // A sandboxed frame has an opaque origin, which only '*' addresses.
    postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Map"
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}

export function createPreviewWebView(): WebView {
  return { View: PreviewWebView };
}
