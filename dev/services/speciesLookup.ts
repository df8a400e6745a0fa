import type { SpeciesLookup } from '@/services/speciesLookup';
import { createFakeSpeciesLookup } from '@test/fakes/speciesLookup';

import type { PreviewOptions } from '../previewOptions';

const BEHAVIORS = {
  simulated: { delayMs: 600 },
  slow: { delayMs: 20_000 },
  offline: { isOffline: true },
};

/** Returns the tests' canned responses: Rosalia alpina, Alopex lagopus, Oenanthe and others. */
export function createPreviewSpeciesLookup({ network }: PreviewOptions): SpeciesLookup {
  return createFakeSpeciesLookup(BEHAVIORS[network]);
}
