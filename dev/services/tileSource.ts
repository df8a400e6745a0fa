export function createPreviewTileSource(_options?: unknown): object {
  return {};
}
