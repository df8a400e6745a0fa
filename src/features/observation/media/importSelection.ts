import { isStorageFullError } from '@/core/isStorageFullError';
import { createPhotoSightingForm } from '@/features/sighting/sightingForm';

import { type MediaServices, storePickedMedia } from './storeMedia';
import {
  getSelectionMetadata,
  type ImportProblems,
  type ValidatedSelection,
} from './validateSelection';
import { type DraftSession, isBlankDraft } from '../draft/draftSession';

/**
 * Adds every item that can be stored to the draft; one failure does not stop the others. A draft
 * without any photo or edit also takes its time and position from the selection.
 */
export async function importSelection(
  services: MediaServices,
  session: DraftSession,
  { items, problems }: ValidatedSelection,
): Promise<ImportProblems> {
  if (isBlankDraft(session.store.getState())) {
    session.refineSighting(createPhotoSightingForm(getSelectionMetadata(items), null));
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
