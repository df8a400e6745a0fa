export function createFakeDateTimePicker(_fileSystem?: unknown): object {
  return {};
}
