export function createPreviewCamera(_options?: unknown): object {
  return {};
}
