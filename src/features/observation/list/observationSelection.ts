import { createContext, use } from 'react';

import { openObservation } from '../navigation';

interface ObservationSelection {
  selectedId: string | null;
  openObservation: (observationId: string) => void;
}

export const ROUTE_SELECTION: ObservationSelection = { selectedId: null, openObservation };

export const ObservationSelectionContext = createContext(ROUTE_SELECTION);

/** Opens an observation in the pane of a wide `ObservationSplitView`, or else as a route. */
export function useObservationSelection(): ObservationSelection {
  return use(ObservationSelectionContext);
}
