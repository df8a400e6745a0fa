export type WebView = object;
