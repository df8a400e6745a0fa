import type { MediaSelection } from '@/services/mediaPicker';
import { useServices } from '@/services/useServices';

import { importSelection } from './importSelection';
import { useImportFeedback } from './useImportFeedback';
import { type ValidatedSelection, validateSelection } from './validateSelection';
import type { DraftSession } from '../draft/draftSession';

/** Holds the id of the draft for which the picker was last opened, or '' for a new observation. */
export const PICKER_DRAFT_ID_KEY = 'pickerDraftId';

/** Each method reports its own problems to the user and never rejects. */
interface LibraryPicker {
  /** Returns null when the user cancels or no item is acceptable. */
  pickMedia: (maxCount: number, draftId?: string) => Promise<ValidatedSelection | null>;
  /** Returns null when no item is acceptable. */
  acceptSelection: (selection: MediaSelection, maxCount: number) => ValidatedSelection | null;
  addSelectionToDraft: (session: DraftSession, selection: ValidatedSelection) => Promise<void>;
}

export function useLibraryPicker(): LibraryPicker {
  const services = useServices();
  const { showProblems, showPickerError } = useImportFeedback();

  function acceptSelection(selection: MediaSelection, maxCount: number): ValidatedSelection | null {
    const validatedSelection = validateSelection(selection, maxCount);
    if (validatedSelection.items.length > 0) return validatedSelection;
    showProblems(validatedSelection.problems);
    return null;
  }

  async function pickMedia(maxCount: number, draftId = ''): Promise<ValidatedSelection | null> {
    const selection = await services.keyValueStorage
      .setItem(PICKER_DRAFT_ID_KEY, draftId)
      .then(() => services.mediaPicker.pickMedia(maxCount))
      .catch(showPickerError);
    return selection ? acceptSelection(selection, maxCount) : null;
  }

  async function addSelectionToDraft(
    session: DraftSession,
    selection: ValidatedSelection,
  ): Promise<void> {
    showProblems(await importSelection(services, session, selection));
  }

  return { pickMedia, acceptSelection, addSelectionToDraft };
}
