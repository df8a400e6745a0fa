import { execSync } from 'node:child_process';

import { type Browser, chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../e2e/support/chromium';
import { startPreviewServer } from '../../e2e/support/previewServer';

/** Builds and serves the static preview, unless PREVIEW_URL names a running one. */
export async function runWithPreview(
  runTask: (browser: Browser, previewUrl: string) => Promise<unknown>,
): Promise<void> {
  const launchOptions = getChromiumLaunchOptions();
  if (!process.env.PREVIEW_URL) execSync('npm run build:preview', { stdio: 'inherit' });

  const server = await startPreviewServer();
  try {
    const browser = await chromium.launch(launchOptions);
    await runTask(browser, server.url).finally(() => browser.close());
  } finally {
    server.stopServer();
  }
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
