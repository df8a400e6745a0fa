export function createPreviewDateTimePicker(_options?: unknown): object {
  return {};
}
