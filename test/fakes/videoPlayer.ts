export function createFakeVideoPlayer(_fileSystem?: unknown): object {
  return {};
}
