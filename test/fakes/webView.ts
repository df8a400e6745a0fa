export function createFakeWebView(_fileSystem?: unknown): object {
  return {};
}
