import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { useToast } from '@/stores/toastStore';

import { useTileCache } from './TileCacheProvider';

interface TileCacheUsage {
  /** Undefined until it has been read. */
  byteCount: number | undefined;
  clearCache: () => void;
  isClearing: boolean;
}

export function useTileCacheUsage(): TileCacheUsage {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const tileCache = useTileCache();
  const isFocused = useIsFocused();
  const sizeQuery = useQuery({
    queryKey: ['tileCacheSize'],
    queryFn: tileCache.getByteCount,
    enabled: isFocused,
    // Viewing a map grows the cache without a mutation that would invalidate this query.
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: tileCache.deleteAllTiles,
    onError: () => showToast({ message: t('map.clearCacheFailed'), tone: 'error' }),
  });
  return { byteCount: sizeQuery.data, clearCache: () => mutate(), isClearing: isPending };
}
