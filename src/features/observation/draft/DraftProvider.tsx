import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { createDraftRegistry, type DraftRegistry } from './draftRegistry';
import { useMediaCleanUp } from '../media/useMediaCleanUp';

/** An autosave refreshes only the queries whose key starts with this. */
export const DRAFTS_QUERY_KEY = 'drafts';

const DraftRegistryContext = createContext<DraftRegistry | null>(null);

export function DraftProvider({ children }: PropsWithChildren): ReactNode {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { appState, fileSystem } = useServices();
  const [registry] = useState(() =>
    createDraftRegistry(
      { database, fileSystem },
      () => void queryClient.invalidateQueries({ queryKey: [DRAFTS_QUERY_KEY] }),
    ),
  );

  // The system may end a background process before the autosave timer fires.
  useEffect(() => appState.subscribe(registry.flushDrafts), [appState, registry]);
  useMediaCleanUp();

  return <DraftRegistryContext value={registry}>{children}</DraftRegistryContext>;
}

export function useDraftRegistry(): DraftRegistry {
  return useRequiredContext(DraftRegistryContext, 'DraftProvider');
}
