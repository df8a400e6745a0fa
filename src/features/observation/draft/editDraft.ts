import { appendNotes } from '@/core/observation/appendContent';
import { createSightingForm } from '@/features/sighting/sightingForm';
import type { ObservationDetail } from '@/types/observation';

import { createDraft, type Draft, type DraftContent } from './draft';

export function createEditDraft(observation: ObservationDetail): Draft {
  const base = getContent(observation);
  return createDraft({ ...base, id: observation.id, base });
}

/**
 * Merges into an edit whatever changed in `observation` since the edit began, so that saving the
 * edit reverts none of it. The edit of a deleted observation becomes the draft of a new one.
 */
export function rebaseDraft(draft: Draft, observation: ObservationDetail | null): Draft {
  const { base } = draft;
  if (!base) return draft;

  const media = mergeLists(base.media, draft.media, observation?.media ?? [], (item) => item.id);
  if (!observation) return { ...draft, media, base: null, sighting: createSightingForm(null) };

  return {
    ...draft,
    media,
    base: getContent(observation),
    taxonId: draft.taxonId === base.taxonId ? observation.taxonId : draft.taxonId,
    commonNames: mergeLists(base.commonNames, draft.commonNames, observation.commonNames, String),
    notesMd: mergeNotes(base.notesMd, draft.notesMd, observation.notesMd),
  };
}

function getContent({ taxonId, commonNames, notesMd, media }: ObservationDetail): DraftContent {
  return { taxonId, commonNames, notesMd, media };
}

/** Applies to `edited` the additions and removals that turned `base` into `saved`. */
function mergeLists<Item>(
  base: Item[],
  edited: Item[],
  saved: Item[],
  getKey: (item: Item) => string,
): Item[] {
  function hasItem(list: Item[], item: Item): boolean {
    return list.some((other) => getKey(other) === getKey(item));
  }

  return [
    ...edited.filter((item) => hasItem(saved, item) || !hasItem(base, item)),
    ...saved.filter((item) => !hasItem(base, item) && !hasItem(edited, item)),
  ];
}

/** Keeps both texts when both have changed. */
function mergeNotes(base: string, edited: string, saved: string): string {
  if (edited === base) return saved;
  const baseText = base.trimEnd();
  const addedText = saved.startsWith(baseText) ? saved.slice(baseText.length).trim() : saved;
  return appendNotes(edited, addedText);
}
