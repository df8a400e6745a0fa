import { router } from 'expo-router';

import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { createDraft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { useLibraryPicker } from '@/features/observation/media/useLibraryPicker';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';

export const MAX_SELECTION_COUNT = MAX_MEDIA_COUNT;

/** Without `existingSession`, the selection starts a new draft. */
type StartImport = (selection: ValidatedSelection, existingSession?: DraftSession | null) => void;

/** The editor opens at once, and shows each item as soon as it is stored. */
export function useLibraryImport(): StartImport {
  const registry = useDraftRegistry();
  const { addToDraft } = useLibraryPicker();

  return (selection, existingSession) => {
    const session = existingSession ?? registry.startSession(createDraft());
    void addToDraft(session, selection);
    router.push({ pathname: '/editor', params: { draftId: session.id } });
  };
}
