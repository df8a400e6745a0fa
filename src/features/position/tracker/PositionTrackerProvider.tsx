import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';
import { useServices } from '@/services/useServices';

import { createPositionTracker, type PositionTracker } from './createPositionTracker';

const PositionTrackerContext = createContext<PositionTracker | null>(null);

export function PositionTrackerProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [tracker] = useState(() => createPositionTracker(services));
  return <PositionTrackerContext value={tracker}>{children}</PositionTrackerContext>;
}

export function usePositionTracker(): PositionTracker {
  return useRequiredContext(PositionTrackerContext, 'PositionTrackerProvider');
}
