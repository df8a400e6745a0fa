export function createFakeTileSource(_fileSystem?: unknown): object {
  return {};
}
