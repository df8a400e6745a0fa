export function createFakeSpeciesLookup(_fileSystem?: unknown): object {
  return {};
}
