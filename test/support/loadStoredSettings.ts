import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createSettingsStore } from '@/stores/settingsStore';

/** The settings that the next launch would have. */
export async function loadStoredSettings(storage: KeyValueStorage) {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState().settings;
}
