export function createPreviewLocation(_options?: unknown): never {
  return {} as never;
}
