import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDatabaseBytes } from '@/db/databaseSize';
import { useDatabase } from '@/db/hooks/useDatabase';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import { useServices } from '@/services/useServices';

export interface StorageUsage {
  databaseBytes: number;
  mediaBytes: number;
  availableBytes: number;
}

/**
 * Measures once per mount. The directory walk is a synchronous native call over every media file,
 * so the query is static: the invalidation that follows each write does not repeat it.
 */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const database = useDatabase();
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      databaseBytes: await getDatabaseBytes(database),
      mediaBytes: await fileSystem.getDirectoryBytes(resolveMediaUri(fileSystem, MEDIA_DIRECTORY)),
      availableBytes: await fileSystem.getAvailableBytes(),
    }),
    staleTime: 'static',
    gcTime: 0,
  });
}
