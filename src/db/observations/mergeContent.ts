import { appendNames, appendNotes } from '@/core/observation/appendContent';

import type { ObservationContent } from './observationWrites';

/** Appends `source` to `target`. The taxon of `source` is used only when `target` has none. */
export function mergeContent(
  target: ObservationContent,
  source: ObservationContent,
): ObservationContent {
  return {
    taxonId: target.taxonId ?? source.taxonId,
    commonNames: appendNames(target.commonNames, source.commonNames),
    notesMd: appendNotes(target.notesMd, source.notesMd),
    media: [...target.media, ...source.media],
  };
}
