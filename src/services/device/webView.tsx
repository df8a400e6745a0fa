import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebView, WebViewProps } from '../webView';

/** The library opens a URL outside this list in the browser, without asking the handler below. */
const ORIGIN_WHITELIST = ['*'];

/** iOS loads inline HTML under this URL and asks the handler first. Android does not ask. */
const INLINE_HTML_URL = 'about:blank';

function DeviceWebView({ ref, html, onMessage, onProcessTerminated }: WebViewProps): ReactNode {
  const nativeRef = useRef<NativeWebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => nativeRef.current?.postMessage(data) }));

  return (
    <NativeWebView
      ref={nativeRef}
      source={{ html }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={() => onProcessTerminated()}
      onRenderProcessGone={() => onProcessTerminated()}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // On Android, an enclosing ScrollView would otherwise take over every vertical drag.
      nestedScrollEnabled
      // Android applies the system font scale to the page's text, but not to the boxes around it.
      textZoom={100}
      style={styles.webView}
    />
  );
}

export function createDeviceWebView(): WebView {
  return { View: DeviceWebView };
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
