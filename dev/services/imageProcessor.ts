export function createPreviewImageProcessor(_options?: unknown): object {
  return {};
}
