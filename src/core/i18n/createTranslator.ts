import { I18n } from 'i18n-js';

import { type MessageKey, namespaces } from './messages';
import type { AppLocale } from './resolveLocale';

type MessageParams = Record<string, string | number>;

/** `params.count` selects the plural form. Numbers are formatted for the locale. */
export type Translate = (key: MessageKey, params?: MessageParams) => string;

export interface Translator extends AppLocale {
  t: Translate;
  formatNumber: (value: number) => string;
}

export function createTranslator({ language, locale }: AppLocale): Translator {
  const messages = Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
  const numberFormat = new Intl.NumberFormat(locale);
  const i18n = new I18n({ [language]: messages }, { locale: language });

  // In French, 0 is singular.
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

  // A single pass, so that a placeholder inside the user's own text stays text.
  i18n.interpolate = (_i18n, message, params: MessageParams) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value = params[name] ?? placeholder;
      return typeof value === 'number' ? numberFormat.format(value) : value;
    });

  return {
    language,
    locale,
    t: (key, params) => i18n.t(key, params),
    formatNumber: (value) => numberFormat.format(value),
  };
}
