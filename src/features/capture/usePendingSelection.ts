import { useEffect, useEffectEvent } from 'react';

import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import { getMediaCount } from '@/features/observation/draft/draftSession';
import { useImportFeedback } from '@/features/observation/media/useImportFeedback';
import {
  PICKER_DRAFT_ID_KEY,
  useLibraryPicker,
} from '@/features/observation/media/useLibraryPicker';
import { useServices } from '@/services/useServices';

import { MAX_SELECTION_COUNT, useLibraryImport } from './useLibraryImport';

/** Resumes an import after Android has destroyed the app's activity behind the open picker. */
export function usePendingSelection(): void {
  const { keyValueStorage, mediaPicker } = useServices();
  const registry = useDraftRegistry();
  const { acceptSelection } = useLibraryPicker();
  const { showPickerError } = useImportFeedback();
  const startImport = useLibraryImport();

  async function resumeImport(): Promise<void> {
    const pendingSelection = await mediaPicker.getPendingSelection();
    if (!pendingSelection) return;
    const draftId = await keyValueStorage.getItem(PICKER_DRAFT_ID_KEY);
    const session = draftId ? await registry.openSession(draftId) : null;
    const maxCount = session
      ? MAX_MEDIA_COUNT - getMediaCount(session.store.getState())
      : MAX_SELECTION_COUNT;
    const selection = acceptSelection(pendingSelection, maxCount);
    if (selection) startImport(selection, session);
  }

  const handleMount = useEffectEvent(() => void resumeImport().catch(showPickerError));
  useEffect(() => handleMount(), []);
}
