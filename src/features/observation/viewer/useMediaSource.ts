import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { resolveMediaUri } from '@/services/mediaFiles';
import { useServices } from '@/services/useServices';
import type { MediaFiles } from '@/types/media';

interface MediaSource {
  /** The absolute URI of the original; null when the file is missing or `onError` was called. */
  uri: string | null;
  onError: () => void;
}

export function useMediaSource({ fileUri }: MediaFiles): MediaSource {
  const { fileSystem } = useServices();
  const uri = resolveMediaUri(fileSystem, fileUri);
  const [hasFailed, setHasFailed] = useState(false);
  const { data: fileInfo } = useQuery({
    queryKey: ['fileInfo', uri],
    queryFn: () => fileSystem.getFileInfo(uri),
  });

  return { uri: hasFailed || fileInfo === null ? null : uri, onError: () => setHasFailed(true) };
}
