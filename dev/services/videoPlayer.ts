export function createPreviewVideoPlayer(_options?: unknown): object {
  return {};
}
