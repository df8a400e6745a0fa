import { deleteDraftRow } from '@/db/drafts/draftRows';

import type { Draft } from './draft';
import { createDraftSession, type DraftSession, type DraftSessionOptions } from './draftSession';
import { type DraftStorage, loadDraft, UnreadableDraftError } from './draftStorage';

/** Holds one session per open draft, which the camera and the editor share. */
export interface DraftRegistry {
  startSession: (draft: Draft, options?: Pick<DraftSessionOptions, 'isStored'>) => DraftSession;
  findSession: (id: string) => DraftSession | null;
  /** `id` identifies a draft, or an observation to edit. Returns null when neither exists. */
  openSession: (id: string) => Promise<DraftSession | null>;
  /** Also accepts an unreadable draft, whose files are then left to `cleanUpMediaFiles`. */
  discardDraft: (id: string) => Promise<void>;
  flushDrafts: () => void;
}

export function createDraftRegistry(storage: DraftStorage, onAutosave?: () => void): DraftRegistry {
  const sessions = new Map<string, DraftSession>();

  const registry: DraftRegistry = {
    startSession: (draft, options) => {
      const session = createDraftSession(storage, draft, { ...options, onAutosave });
      sessions.set(draft.id, session);
      const unsubscribe = session.store.subscribe(({ isClosed }) => {
        if (!isClosed) return;
        sessions.delete(draft.id);
        unsubscribe();
      });
      return session;
    },
    findSession: (id) => sessions.get(id) ?? null,
    openSession: async (id) => {
      const loaded = await loadDraft(storage.database, id);
      return (
        sessions.get(id) ??
        (loaded && registry.startSession(loaded.draft, { isStored: loaded.isStored }))
      );
    },
    discardDraft: async (id) => {
      try {
        await (await registry.openSession(id))?.discardDraft();
      } catch (error) {
        if (!(error instanceof UnreadableDraftError)) throw error;
        await deleteDraftRow(storage.database, id);
      }
    },
    flushDrafts: () => sessions.forEach((session) => void session.flushDraft()),
  };
  return registry;
}
