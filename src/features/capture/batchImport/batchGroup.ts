import { createId } from '@/core/createId';
import { isFutureTime } from '@/core/datetime/sightingTime';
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
import type { SightingTime } from '@/types/sighting';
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
  /** The user's choice, which applies only while `hasValidPhotoTime` is false. */
  assignedTime: SightingTime | null;
}

export function createGroup(items: StoredItem[]): BatchGroup {
  return { id: createId(), items, taxon: null, assignedPosition: null, assignedTime: null };
}

function getPhotoSighting({ items }: BatchGroup): SightingFormValue {
  return createPhotoSightingForm(getSelectionMetadata(items.map(({ source }) => source)), null);
}

export function hasValidPhotoTime(group: BatchGroup): boolean {
  const sighting = getPhotoSighting(group);
  return !sighting.isPhotoDateMissing && !isFutureTime(sighting);
}

export function getGroupSighting(group: BatchGroup): SightingFormValue {
  const sighting = getPhotoSighting(group);
  const usesAssignedTime = group.assignedTime !== null && !hasValidPhotoTime(group);
  return {
    ...sighting,
    ...(usesAssignedTime && { ...group.assignedTime, isPhotoDateMissing: false }),
    position: sighting.position ?? group.assignedPosition,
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
