import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import type { MediaInput } from '@/types/media';

import { type DraftSession, getMediaCount } from './draftSession';

export function moveMedia(session: DraftSession, item: MediaInput, index: number): void {
  const { media } = session.store.getState().draft;
  session.updateDraft({ media: insertItem(media, item, index) });
}

export function removeMedia(session: DraftSession, item: MediaInput): void {
  const { media, removedMedia } = session.store.getState().draft;
  session.updateDraft({ media: omitItem(media, item), removedMedia: [...removedMedia, item] });
}

/** Reverts `removeMedia`. Returns false when the draft has reached its media limit meanwhile. */
export function restoreMedia(session: DraftSession, item: MediaInput, index: number): boolean {
  const state = session.store.getState();
  if (getMediaCount(state) >= MAX_MEDIA_COUNT) return false;
  session.updateDraft({
    media: insertItem(state.draft.media, item, index),
    removedMedia: omitItem(state.draft.removedMedia, item),
  });
  return true;
}

function omitItem(media: MediaInput[], item: MediaInput): MediaInput[] {
  return media.filter(({ id }) => id !== item.id);
}

function insertItem(media: MediaInput[], item: MediaInput, index: number): MediaInput[] {
  const otherMedia = omitItem(media, item);
  return [...otherMedia.slice(0, index), item, ...otherMedia.slice(index)];
}
