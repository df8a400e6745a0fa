import { createContext } from 'react';
import * as v from 'valibot';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@/core/useRequiredContext';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { BASE_MAPS, COORDINATE_FORMATS, LANGUAGES, type Settings, THEMES } from '@/types/settings';

const STORAGE_KEY = 'settings';

const settingsSchema = v.object({
  coordFormat: v.fallback(v.picklist(COORDINATE_FORMATS), 'wgs84'),
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  baseMap: v.fallback(v.picklist(BASE_MAPS), 'swiss'),
  saveToLibrary: v.fallback(v.boolean(), false),
});

const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

const storedSettingsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), settingsSchema),
  DEFAULT_SETTINGS,
);

interface SettingsState {
  settings: Settings;
  /** Never rejects: an unreadable or invalid value falls back to its default. */
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once. Reverts them and rejects when they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    loadSettings: async () => {
      const storedText = await storage.getItem(STORAGE_KEY).catch(() => null);
      set({ settings: v.parse(storedSettingsSchema, storedText) });
    },
    updateSettings: async (changes) => {
      const previousSettings = get().settings;
      const settings = { ...previousSettings, ...changes };
      set({ settings });
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
      } catch (error) {
        set({ settings: previousSettings });
        throw error;
      }
    },
  }));
}

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

function useSettingsStore<Value>(selectValue: (state: SettingsState) => Value): Value {
  return useStore(useRequiredContext(SettingsStoreContext, 'SettingsStoreContext'), selectValue);
}

export function useSettings(): Settings {
  return useSettingsStore((state) => state.settings);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useSettingsStore((state) => state.updateSettings);
}
