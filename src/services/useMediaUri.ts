import { resolveMediaUri } from './mediaFiles';
import { useServices } from './useServices';

export function useMediaUri(relativeUri: string | null): string | null {
  const { fileSystem } = useServices();
  return relativeUri === null ? null : resolveMediaUri(fileSystem, relativeUri);
}
