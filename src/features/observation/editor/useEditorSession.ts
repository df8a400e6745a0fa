import { useEffect, useState } from 'react';

import { useDraftRegistry } from '../draft/DraftProvider';
import type { DraftSession } from '../draft/draftSession';

type SessionResult = { session: DraftSession | null } | { error: unknown };

interface EditorSession {
  /** Null while loading. */
  result: SessionResult | null;
  retryLoad: () => void;
}

/** Not a query: every write refetches all queries, which would reopen a saved edit. */
export function useEditorSession(id: string): EditorSession {
  const registry = useDraftRegistry();
  const [result, setResult] = useState<SessionResult | null>(() => {
    const session = registry.findSession(id);
    return session && { session };
  });

  useEffect(() => {
    if (result) return;
    registry.openSession(id).then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error }),
    );
  }, [id, registry, result]);

  return { result, retryLoad: () => setResult(null) };
}
