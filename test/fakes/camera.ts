export function createFakeCamera(_fileSystem?: unknown): object {
  return {};
}
