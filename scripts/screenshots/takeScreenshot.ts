import type { Page } from '@playwright/test';

import type { ColorScheme } from '@/core/theme/colors';

import { waitUntilIdle } from '../../e2e/support/waitUntilIdle';

/** The app follows the system's theme, so one page load serves both. Returns a PNG. */
export async function takeScreenshot(page: Page, colorScheme: ColorScheme): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  // A phone draws no focus ring.
  return page.screenshot({ style: '* { outline: none !important }' });
}
