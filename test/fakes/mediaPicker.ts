export function createFakeMediaPicker(_fileSystem?: unknown): object {
  return {};
}
