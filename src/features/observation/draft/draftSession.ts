import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { SightingFormValue } from '@/features/sighting/sightingForm';
import type { MediaInput } from '@/types/media';

import type { Draft } from './draft';
import { discardDraft, type DraftStorage, writeDraft } from './draftStorage';
import { addDraftToObservation, saveDraft } from './saveDraft';
import { assertMediaLimit } from '../media/mediaLimit';

export const AUTOSAVE_DELAY_MS = 500;

interface DraftSessionState {
  draft: Draft;
  /** The number of photos and videos that are still being stored. */
  pendingCount: number;
  /** False until the first photo or edit. Only a draft with changes is stored. */
  hasChanges: boolean;
  /** The error of the last write of the draft, or null. */
  autosaveError: unknown;
  isClosed: boolean;
}

/** An open draft. Its writes run one at a time, and none runs after it is closed. */
export interface DraftSession {
  id: string;
  store: StoreApi<DraftSessionState>;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Sets the sighting from the clock or a position fix, which does not count as an edit. */
  refineSighting: (sighting: SightingFormValue) => void;
  /** Runs `storeFiles`, then appends its result. Throws `MediaLimitError`. */
  addMedia: (storeFiles: () => Promise<MediaInput>) => Promise<void>;
  /** Waits for pending media and writes the draft. A failure only sets `autosaveError`. */
  flushDraft: () => Promise<void>;
  /** Closes the session. Returns the observation's id, or null when it was already closed. */
  saveDraft: (existingObservationId?: string) => Promise<string | null>;
  /** Closes the session and leaves the draft stored. */
  keepDraft: () => Promise<unknown>;
  /** Closes the session and deletes the draft. */
  discardDraft: () => Promise<unknown>;
}

export interface DraftSessionOptions {
  isStored?: boolean;
  onAutosave?: () => void;
}

export function getMediaCount({ draft, pendingCount }: DraftSessionState): number {
  return draft.media.length + pendingCount;
}

/** True for a new observation before its first photo or edit. */
export function isBlankDraft({ draft, hasChanges, pendingCount }: DraftSessionState): boolean {
  return draft.base === null && !hasChanges && pendingCount === 0;
}

export function createDraftSession(
  storage: DraftStorage,
  initialDraft: Draft,
  { isStored = false, onAutosave }: DraftSessionOptions = {},
): DraftSession {
  const store = createStore<DraftSessionState>(() => ({
    draft: initialDraft,
    pendingCount: 0,
    hasChanges: isStored,
    autosaveError: null,
    isClosed: false,
  }));
  const mutex = new Mutex();
  const pendingMedia = new Set<Promise<unknown>>();
  let isAutosaveScheduled = false;

  function runTaskIfOpen<Result>(task: (draft: Draft) => Promise<Result>): Promise<Result | null> {
    return mutex.runExclusive(async () => {
      const { draft, isClosed } = store.getState();
      return isClosed ? null : task(draft);
    });
  }

  /** The session stays open when `task` rejects. */
  function closeSessionAfter<Result>(
    task: (draft: Draft) => Promise<Result>,
  ): Promise<Result | null> {
    return runTaskIfOpen(async (draft) => {
      const result = await task(draft);
      store.setState({ isClosed: true });
      return result;
    });
  }

  async function autosaveDraft(): Promise<void> {
    const { draft, hasChanges } = store.getState();
    if (!hasChanges) return;
    try {
      await writeDraft(storage.database, draft);
      store.setState({ autosaveError: null });
      onAutosave?.();
    } catch (autosaveError) {
      store.setState({ autosaveError });
    }
  }

  function applyChanges(changes: Partial<Draft>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
    if (isAutosaveScheduled) return;
    isAutosaveScheduled = true;
    setTimeout(() => {
      isAutosaveScheduled = false;
      void runTaskIfOpen(autosaveDraft);
    }, AUTOSAVE_DELAY_MS);
  }

  async function appendMedia(storeFiles: () => Promise<MediaInput>): Promise<void> {
    const addedMedia: MediaInput[] = [];
    try {
      addedMedia.push(await storeFiles());
    } finally {
      store.setState(({ draft, pendingCount }) => ({
        draft: { ...draft, media: [...draft.media, ...addedMedia] },
        pendingCount: pendingCount - 1,
      }));
    }
    store.setState({ hasChanges: true });
    await autosaveDraft();
  }

  return {
    id: initialDraft.id,
    store,
    updateDraft: (changes) => {
      store.setState({ hasChanges: true });
      applyChanges(changes);
    },
    refineSighting: (sighting) => applyChanges({ sighting }),
    addMedia: async (storeFiles) => {
      assertMediaLimit(getMediaCount(store.getState()) + 1);
      store.setState(({ pendingCount }) => ({ pendingCount: pendingCount + 1 }));
      const task = runTaskIfOpen(() => appendMedia(storeFiles));
      pendingMedia.add(task);
      await task.finally(() => pendingMedia.delete(task));
    },
    flushDraft: async () => {
      await runTaskIfOpen(autosaveDraft);
    },
    saveDraft: async (existingObservationId) => {
      // Rejects when a pending photo fails, so that the observation is not saved without it.
      await Promise.all([...pendingMedia]);
      return closeSessionAfter((draft) =>
        existingObservationId === undefined
          ? saveDraft(storage, draft)
          : addDraftToObservation(storage, draft, existingObservationId),
      );
    },
    keepDraft: () =>
      closeSessionAfter(async (draft) => {
        if (store.getState().hasChanges) await writeDraft(storage.database, draft);
      }),
    discardDraft: () => closeSessionAfter((draft) => discardDraft(storage, draft)),
  };
}
