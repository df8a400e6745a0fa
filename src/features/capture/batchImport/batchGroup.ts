import { createId } from '@/core/createId';
import { createDraft, type Draft } from '@/features/observation/draft/draft';
import { getSelectionMetadata } from '@/features/observation/media/validateSelection';
import {
  createPhotoSightingForm,
  getSightingError,
  type SightingFormValue,
} from '@/features/sighting/sightingForm';
import type { PickedMedia } from '@/services/mediaPicker';
import type { MediaInput } from '@/types/media';
import type { SightingPosition } from '@/types/position';
import type { TaxonSummary } from '@/types/taxon';

export interface StoredItem {
  source: PickedMedia;
  media: MediaInput;
}

/** The photos and videos of one future observation. */
export interface BatchGroup {
  /** Also the id of the draft that persists the group. */
  id: string;
  items: StoredItem[];
  taxon: TaxonSummary | null;
  /** The user's choice, which applies only while no item has a position of its own. */
  assignedPosition: SightingPosition | null;
}

export function createGroup(items: StoredItem[]): BatchGroup {
  return { id: createId(), items, taxon: null, assignedPosition: null };
}

export function getGroupSighting({ items, assignedPosition }: BatchGroup): SightingFormValue {
  const metadata = getSelectionMetadata(items.map(({ source }) => source));
  const sighting = createPhotoSightingForm(metadata, null);
  return {
    ...sighting,
    position: sighting.position ?? assignedPosition,
    // The editor would otherwise apply the device's fix when it opens the draft.
    searchStartedAt: null,
  };
}

/** False for a group that has no position, or a time in the future. */
export function isGroupComplete(group: BatchGroup): boolean {
  return getSightingError(getGroupSighting(group)) === null;
}

export function convertToDraft(group: BatchGroup): Draft {
  return createDraft({
    id: group.id,
    taxonId: group.taxon?.id ?? null,
    sighting: getGroupSighting(group),
    media: group.items.map(({ media }) => media),
  });
}
