import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { getDistanceM } from '@/core/coordinates/distance';
import { createId } from '@/core/createId';
import { getEpochMs } from '@/core/datetime/sightingTime';
import type { Database } from '@/db/database';
import {
  addTaxonSighting,
  type SightingIds,
  undoTaxonSighting,
} from '@/db/observations/taxonSightings';
import { getSighting } from '@/db/sightings/sightingQueries';
import { updateSighting } from '@/db/sightings/sightingWrites';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

/** Beyond either limit, a repeated taxon is a new sighting, with its own time and position. */
const MAX_REPEAT_DISTANCE_M = 250;
const MAX_REPEAT_INTERVAL_MS = 60 * 60_000;

interface EntryContent {
  /** Unlike `sightingId`, it stays the same when Undo restores a removed entry. */
  id: string;
  taxon: TaxonSummary;
  sighting: SightingInput;
}

export interface QuickListEntry extends EntryContent, SightingIds {}

interface Change {
  kind: 'added' | 'counted' | 'removed';
  /** The entry as it was added, or as it was before it was counted or removed. */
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
            pushChange('counted', earlierEntry);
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
            pushChange('counted', entry);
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

function applyCount(entry: QuickListEntry, individualCount: number | null): QuickListEntry {
  return { ...entry, sighting: { ...entry.sighting, individualCount } };
}

function isRepeat(earlier: EntryContent, later: EntryContent): boolean {
  return (
    earlier.taxon.id === later.taxon.id &&
    getDistanceM(earlier.sighting, later.sighting) <= MAX_REPEAT_DISTANCE_M &&
    getEpochMs(later.sighting) - getEpochMs(earlier.sighting) <= MAX_REPEAT_INTERVAL_MS
  );
}
