import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event in the page. Nothing is queued for a page that is loading. */
  postMessage: (data: string) => void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  /** The page's process has ended. The view stays blank until it is remounted. */
  onProcessTerminated: () => void;
}

export interface WebView {
  /** Fills its parent, and never navigates away from `html`. */
  View: ComponentType<WebViewProps>;
}
