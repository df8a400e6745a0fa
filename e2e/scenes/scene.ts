import type { Page } from '@playwright/test';

import type { Translator } from '@/core/i18n/createTranslator';
import type { MessageKey } from '@/core/i18n/messages';

/** A message key matches the start of a text, and its placeholders match any value. */
export type Label = MessageKey | RegExp | ((translator: Translator) => string);

export type Step = (page: Page, translator: Translator) => Promise<unknown>;

/** One state of one screen. */
export interface Scene {
  name: string;
  /** The route, with the options of dev/previewOptions.ts. Defaults to the gallery. */
  url?: string;
  steps?: Step[];
  /** Visible once `steps` have reached the state. */
  expectedText: Label;
  /** The steps store a record, a draft or a setting, so the next scene needs new storage. */
  writesData?: boolean;
}
