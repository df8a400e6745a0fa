export function createFakePhotoLibrary(_fileSystem?: unknown): object {
  return {};
}
