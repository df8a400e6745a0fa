import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { createTileCache, type TileCache } from './tileCache';
import { createTileStore } from './tileStore';

const TileCacheContext = createContext<TileCache | null>(null);

export function TileCacheProvider({ children }: PropsWithChildren): ReactNode {
  const database = useDatabase();
  const { fileSystem, tileSource } = useServices();
  const [tileCache] = useState(() =>
    createTileCache(tileSource, createTileStore(database, fileSystem)),
  );
  return <TileCacheContext value={tileCache}>{children}</TileCacheContext>;
}

export function useTileCache(): TileCache {
  return useRequiredContext(TileCacheContext, 'TileCacheProvider');
}
