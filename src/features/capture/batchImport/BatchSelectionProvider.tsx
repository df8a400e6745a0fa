import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';

interface BatchSelection {
  selection: ValidatedSelection | null;
  setSelection: (selection: ValidatedSelection | null) => void;
}

const BatchSelectionContext = createContext<BatchSelection | null>(null);

/** Passes the picker's result to /batch-import, because a route carries only ids and filters. */
export function BatchSelectionProvider({ children }: PropsWithChildren): ReactNode {
  const [selection, setSelection] = useState<ValidatedSelection | null>(null);
  return (
    <BatchSelectionContext value={{ selection, setSelection }}>{children}</BatchSelectionContext>
  );
}

export function useBatchSelection(): BatchSelection {
  return useRequiredContext(BatchSelectionContext, 'BatchSelectionProvider');
}
