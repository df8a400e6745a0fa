export function createPreviewSpeciesLookup(_options?: unknown): object {
  return {};
}
