import { createTranslator } from '@/core/i18n/createTranslator';
import { namespaces } from '@/core/i18n/messages';
import { resolveLocale } from '@/core/i18n/resolveLocale';
import type { Language } from '@/types/settings';

function flattenMessages(tree: object, prefix: string): [key: string, message: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

function listMessages(language: Language) {
  return Object.entries(namespaces).flatMap(([name, translations]) =>
    flattenMessages(translations[language], name),
  );
}

function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listMessages(language).map(([key, message]) => {
      // A singular form may spell out its count.
      const text = key.endsWith('.one') ? message.replace('%{count}', '') : message;
      return [key, new Set(text.match(/%\{\w+\}/g))];
    }),
  );
}

describe('messages', () => {
  test.each(['de', 'fr', 'it'] as const)('%s has the same placeholders as English', (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('German uses Swiss spelling', () => {
    expect(listMessages('de').filter(([, message]) => message.includes('ß'))).toEqual([]);
  });
});

describe('createTranslator', () => {
  test.each([
    ['en', 0, '0 sightings'],
    ['en', 1, '1 sighting'],
    ['fr', 0, '0 relevé'],
    ['fr', 2, '2 relevés'],
    ['it', 0, '0 avvistamenti'],
  ] as const)('%s pluralizes %i as "%s"', (language, count, expected) => {
    const { t } = createTranslator({ language, locale: language });

    expect(t('common.sightingCount', { count })).toBe(expected);
  });

  test('numbers follow the locale', () => {
    const { t } = createTranslator({ language: 'de', locale: 'de-DE' });

    expect(t('common.sightingCount', { count: 12000 })).toBe('12.000 Sichtungen');
  });
});

describe('resolveLocale', () => {
  const romansh = { languageCode: 'rm', regionCode: 'CH' };
  const german = { languageCode: 'de', regionCode: 'CH' };

  test('the system setting takes the first supported device language', () => {
    expect(resolveLocale('system', [romansh, german]).language).toBe('de');
  });

  test('an unsupported device language falls back to English', () => {
    expect(resolveLocale('system', [romansh]).language).toBe('en');
  });

  test('a chosen language keeps the region of the device', () => {
    expect(resolveLocale('it', [german]).locale).toBe('it-CH');
  });

  test('a region code that is not a BCP 47 subtag is omitted from the locale', () => {
    expect(resolveLocale('system', [{ languageCode: 'de', regionCode: 'EEA' }]).locale).toBe('de');
  });
});
