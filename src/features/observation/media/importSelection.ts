import { isStorageFullError } from '@/core/isStorageFullError';
import { createPhotoSightingForm, isPhotoSighting } from '@/features/sighting/sightingForm';

import { type MediaServices, storePickedMedia } from './storeMedia';
import {
  getSelectionMetadata,
  type ImportProblems,
  type ValidatedSelection,
} from './validateSelection';
import { type DraftSession, getMediaCount, isBlankDraft } from '../draft/draftSession';

/**
 * Adds every item that can be stored to the draft; one failure does not stop the others. A draft
 * without a time and position of its own takes them from the selection.
 */
export async function importSelection(
  services: MediaServices,
  session: DraftSession,
  { items, problems }: ValidatedSelection,
): Promise<ImportProblems> {
  const state = session.store.getState();
  const { sighting } = state.draft;
  const isFromRemovedPhoto = getMediaCount(state) === 0 && sighting && isPhotoSighting(sighting);
  if (isBlankDraft(state) || isFromRemovedPhoto) {
    session.refineSighting({
      ...createPhotoSightingForm(getSelectionMetadata(items), null),
      individualCount: sighting?.individualCount ?? null,
    });
  }

  const unreadableFileNames = [...problems.unreadableFileNames];
  let isStorageFull = false;
  await Promise.all(
    items.map(async (item) => {
      try {
        await session.addMedia(() => storePickedMedia(services, item));
      } catch (error) {
        if (isStorageFullError(error)) isStorageFull = true;
        else unreadableFileNames.push(item.fileName);
      }
    }),
  );
  return { ...problems, unreadableFileNames, isStorageFull };
}
