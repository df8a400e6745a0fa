import type { Browser, BrowserContext, Page } from '@playwright/test';

import { createTranslator } from '@/core/i18n/createTranslator';
import type { AppLocale } from '@/core/i18n/resolveLocale';

import type { Scene } from './scene';
import { waitForText } from './steps';

/** The sample notebook's dates are relative to the clock, so a fixed start keeps them constant. */
const START_TIME = '2026-06-14T09:41:00+02:00';
const STEP_TIMEOUT_MS = 30_000;
/** A document of the preview's origin that does not start the app. */
const STATIC_FILE_PATH = '/fileServer.js';

/** Sizes and safe-area insets in dp. */
export const DEVICES = {
  small: { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } },
  phone: { viewport: { width: 393, height: 852 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20 } },
  portrait: { viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } },
};

export const LOCALES = { en: 'en-GB', de: 'de-CH', fr: 'fr-CH', it: 'it-CH' };

export interface Variant {
  device: keyof typeof DEVICES;
  language: AppLocale['language'];
}

interface PlayerOptions extends Variant {
  previewUrl: string;
  deviceScaleFactor?: number;
}

export interface ScenePlayer {
  context: BrowserContext;
  /** Restarts the app and runs the steps of `scene`. Returns the player's page. */
  playScene: (scene: Scene) => Promise<Page>;
}

/** Stops the app and clears the preview's options. `deletesData` also deletes its notebooks. */
async function resetPreview(page: Page, deletesData: boolean) {
  await page.goto(STATIC_FILE_PATH);
  await page.evaluate(() => sessionStorage.clear());
  if (!deletesData) return;
  await page.evaluate(async () => {
    localStorage.clear();
    await caches.delete('files');
  });
}

/** The scenes of one player share a page, and with it the compiled bundle and the notebook. */
export async function createScenePlayer(
  browser: Browser,
  { previewUrl, device, language, deviceScaleFactor = 1 }: PlayerOptions,
): Promise<ScenePlayer> {
  const { viewport, insets } = DEVICES[device];
  const locale = LOCALES[language];
  const translator = createTranslator({ language, locale });
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport,
    deviceScaleFactor,
    locale,
    timezoneId: 'Europe/Zurich',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  await context.clock.install({ time: START_TIME });
  // Without its sockets, a Metro server cannot reload the page when a source file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  let isDataChanged = false;

  async function playScene({ url = '/', steps = [], expectedText, writesData = false }: Scene) {
    await resetPreview(page, isDataChanged);
    isDataChanged = writesData;
    await context.clock.setSystemTime(START_TIME);

    await page.goto(url);
    for (const runStep of [...steps, waitForText(expectedText)]) await runStep(page, translator);
    return page;
  }

  return { context, playScene };
}
