import * as v from 'valibot';

import { createId } from '@/core/createId';
import { collectMediaUris } from '@/core/media/collectMediaUris';
import { sightingFormSchema } from '@/features/sighting/sightingForm';
import { MEDIA_KINDS } from '@/types/media';

const mediaListSchema = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(MEDIA_KINDS),
    fileUri: v.string(),
    thumbUri: v.string(),
    exifLat: v.nullable(v.number()),
    exifLon: v.nullable(v.number()),
    savedToLibrary: v.boolean(),
  }),
);

const contentSchema = v.object({
  taxonId: v.nullable(v.string()),
  commonNames: v.array(v.string()),
  notesMd: v.string(),
  media: mediaListSchema,
});

export const draftSchema = v.object({
  ...contentSchema.entries,
  /** An edit of a saved observation has that observation's id. */
  id: v.string(),
  /** The saved content on which an edit is based; null for a new observation. */
  base: v.nullable(contentSchema),
  /** The first sighting of a new observation; null for an edit and before the first shot. */
  sighting: v.nullable(sightingFormSchema),
  /** A common name that is typed but not yet confirmed. Save includes it. */
  pendingName: v.string(),
  /** Media that the user has removed. Its files remain until Save or Discard. */
  removedMedia: mediaListSchema,
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftContent = v.InferOutput<typeof contentSchema>;

export function createDraft(values: Partial<Draft> = {}): Draft {
  return {
    id: createId(),
    base: null,
    taxonId: null,
    commonNames: [],
    pendingName: '',
    notesMd: '',
    sighting: null,
    media: [],
    removedMedia: [],
    ...values,
  };
}

/** The relative URIs of all files that `draft` refers to. */
export function listDraftUris({ media, removedMedia }: Draft): string[] {
  return [...collectMediaUris([...media, ...removedMedia])];
}
