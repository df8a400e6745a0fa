import type { Sighting } from '@/types/sighting';

/** A sheet, dialog or picker of the detail view, which shows one at a time. */
export type DetailOverlay =
  | { kind: 'observationMenu' | 'addSighting' | 'deleteObservation' | 'merge' }
  | {
      kind: 'sightingMenu' | 'openIn' | 'editSighting' | 'moveSighting' | 'deleteSighting';
      sighting: Sighting;
    };
