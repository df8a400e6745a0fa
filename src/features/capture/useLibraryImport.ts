import { router } from 'expo-router';

import { createDraft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { useLibraryPicker } from '@/features/observation/media/useLibraryPicker';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';

import { useBatchSelection } from './batchImport/BatchSelectionProvider';
import { groupPhotos } from './batchImport/groupPhotos';

export const MAX_SELECTION_COUNT = 200;

/** Without `existingSession`, the selection starts one draft per group. */
type StartImport = (selection: ValidatedSelection, existingSession?: DraftSession | null) => void;

/** Several groups open the batch import. One opens the editor, which shows each item once stored. */
export function useLibraryImport(): StartImport {
  const registry = useDraftRegistry();
  const { addSelectionToDraft } = useLibraryPicker();
  const { setSelection } = useBatchSelection();

  return (selection, existingSession) => {
    if (!existingSession && groupPhotos(selection.items).length > 1) {
      setSelection(selection);
      router.push('/batch-import');
      return;
    }
    const session = existingSession ?? registry.startSession(createDraft());
    void addSelectionToDraft(session, selection);
    router.push({ pathname: '/editor', params: { draftId: session.id } });
  };
}
