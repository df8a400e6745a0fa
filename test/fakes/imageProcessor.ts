export function createFakeImageProcessor(_fileSystem?: unknown): object {
  return {};
}
