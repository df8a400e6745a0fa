import { createSettingsStore } from '@/stores/settingsStore';
import { createFakeKeyValueStorage } from '@test/fakes/keyValueStorage';
import { loadStoredSettings } from '@test/support/loadStoredSettings';

const DEFAULTS = {
  coordFormat: 'wgs84',
  language: 'system',
  theme: 'system',
  baseMap: 'swiss',
  saveToLibrary: false,
};

test('a fresh install has the default settings', async () => {
  expect(await loadStoredSettings(createFakeKeyValueStorage())).toEqual(DEFAULTS);
});

test('a change is loaded on the next start', async () => {
  const storage = createFakeKeyValueStorage();

  await createSettingsStore(storage).getState().updateSettings({ coordFormat: 'lv95' });

  expect((await loadStoredSettings(storage)).coordFormat).toBe('lv95');
});

test('an invalid value falls back to its default and leaves the others', async () => {
  const storage = createFakeKeyValueStorage({ settings: '{"theme":"sepia","language":"it"}' });

  expect(await loadStoredSettings(storage)).toEqual({ ...DEFAULTS, language: 'it' });
});

test('unparsable storage gives the default settings', async () => {
  expect(await loadStoredSettings(createFakeKeyValueStorage({ settings: '{"the' }))).toEqual(
    DEFAULTS,
  );
});

test('a change that cannot be stored is reverted', async () => {
  const store = createSettingsStore({
    ...createFakeKeyValueStorage(),
    setItem: () => Promise.reject(new Error('ENOSPC')),
  });

  await expect(store.getState().updateSettings({ theme: 'dark' })).rejects.toThrow('ENOSPC');

  expect(store.getState().settings.theme).toBe('system');
});
