export function createPreviewPhotoLibrary(_options?: unknown): object {
  return {};
}
