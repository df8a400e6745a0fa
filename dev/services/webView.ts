export function createPreviewWebView(_options?: unknown): object {
  return {};
}
