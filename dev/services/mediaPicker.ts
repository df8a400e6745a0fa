export function createPreviewMediaPicker(_options?: unknown): object {
  return {};
}
