import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createId } from '@/core/createId';
import type { Database } from '@/db/database';
import { addTaxonSighting, undoTaxonSighting } from '@/db/observations/taxonSightings';
import { getSighting } from '@/db/sightings/sightingQueries';
import { updateSighting } from '@/db/sightings/sightingWrites';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

import { applyCount, type EntryContent, isRepeat, type QuickListEntry } from './quickListEntry';

/** Edits of one count within this interval, such as the digits of `120`, are one Undo step. */
const EDIT_MERGE_INTERVAL_MS = 2000;

interface Change {
  kind: 'added' | 'repeated' | 'edited' | 'removed';
  /** The entry as it was added, or as it was before any other kind of change. */
  entry: EntryContent;
}

/** Each action writes at once. When it rejects, the list still matches the database. */
export interface QuickListState {
  /** Most recently recorded first. */
  entries: QuickListEntry[];
  undoStack: Change[];
  /** Adds an entry, or counts one more individual when the taxon was just recorded nearby. */
  recordTaxon: (taxon: TaxonSummary, sighting: SightingInput) => Promise<void>;
  changeCount: (entry: QuickListEntry, individualCount: number | null) => Promise<void>;
  removeEntry: (entryId: string) => Promise<void>;
  undoLastChange: () => Promise<void>;
}

export function createQuickListStore(database: Database): StoreApi<QuickListState> {
  const mutex = new Mutex();
  let lastEditTime = 0;

  return createStore<QuickListState>((set, get) => {
    function findEntry(entryId: string): QuickListEntry | undefined {
      return get().entries.find(({ id }) => id === entryId);
    }

    function listOtherEntries(entryId: string): QuickListEntry[] {
      return get().entries.filter(({ id }) => id !== entryId);
    }

    function replaceEntry(entry: QuickListEntry): void {
      set({ entries: get().entries.map((other) => (other.id === entry.id ? entry : other)) });
    }

    function pushChange(kind: Change['kind'], entry: EntryContent): void {
      set({ undoStack: [...get().undoStack, { kind, entry }] });
    }

    function pushEdit(entry: EntryContent): void {
      const lastChange = get().undoStack.at(-1);
      const continuesEdit =
        lastChange?.kind === 'edited' &&
        lastChange.entry.id === entry.id &&
        Date.now() - lastEditTime <= EDIT_MERGE_INTERVAL_MS;
      if (!continuesEdit) pushChange('edited', entry);
      lastEditTime = Date.now();
    }

    async function insertEntry(content: EntryContent): Promise<void> {
      const ids = await addTaxonSighting(database, content.taxon.id, content.sighting);
      set({ entries: [{ ...content, ...ids }, ...get().entries] });
    }

    async function deleteEntry(entry: QuickListEntry): Promise<void> {
      await undoTaxonSighting(database, entry);
      set({ entries: listOtherEntries(entry.id) });
    }

    async function incrementCount(entry: QuickListEntry): Promise<void> {
      // An entry without a count stands for at least one individual.
      const individualCount = (entry.sighting.individualCount ?? 1) + 1;
      await updateSighting(database, entry.sightingId, { individualCount });
      set({ entries: [applyCount(entry, individualCount), ...listOtherEntries(entry.id)] });
    }

    async function revertChange({ kind, entry }: Change): Promise<void> {
      const currentEntry = findEntry(entry.id);
      if (!currentEntry) return insertEntry(entry);
      if (kind === 'added') return deleteEntry(currentEntry);
      const { individualCount } = entry.sighting;
      await updateSighting(database, currentEntry.sightingId, { individualCount });
      replaceEntry(applyCount(currentEntry, individualCount));
    }

    return {
      entries: [],
      undoStack: [],
      recordTaxon: (taxon, sighting) =>
        mutex.runExclusive(async () => {
          const content = { id: createId(), taxon, sighting };
          const earlierEntry = get().entries.find((entry) => isRepeat(entry, content));
          if (earlierEntry) {
            await incrementCount(earlierEntry);
            pushChange('repeated', earlierEntry);
          } else {
            await insertEntry(content);
            pushChange('added', content);
          }
        }),
      changeCount: (entry, individualCount) => {
        // Before the write, because a controlled input loses keystrokes when its value lags.
        replaceEntry(applyCount(entry, individualCount));
        return mutex.runExclusive(async () => {
          try {
            await updateSighting(database, entry.sightingId, { individualCount });
            pushEdit(entry);
          } catch (error) {
            const storedSighting = await getSighting(database, entry.sightingId);
            replaceEntry(applyCount(entry, storedSighting?.individualCount ?? null));
            throw error;
          }
        });
      },
      removeEntry: (entryId) =>
        mutex.runExclusive(async () => {
          const entry = findEntry(entryId);
          if (!entry) return;
          await deleteEntry(entry);
          pushChange('removed', entry);
        }),
      undoLastChange: () =>
        mutex.runExclusive(async () => {
          const change = get().undoStack.at(-1);
          if (!change) return;
          await revertChange(change);
          set({ undoStack: get().undoStack.slice(0, -1) });
        }),
    };
  });
}
