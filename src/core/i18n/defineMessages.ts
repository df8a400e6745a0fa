import type { Language } from '@/types/settings';

export interface PluralMessage {
  one: string;
  other: string;
}

interface MessageTree {
  [key: string]: string | PluralMessage | MessageTree;
}

type Translations<Messages> = { en: Messages } & Record<Exclude<Language, 'en'>, NoInfer<Messages>>;

/** English defines the keys: a key that another language lacks or adds is a type error. */
export function defineMessages<Messages extends MessageTree>(
  translations: Translations<Messages>,
): Record<Language, Messages> {
  return translations;
}
