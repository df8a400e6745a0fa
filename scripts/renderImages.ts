/** Renders the app icons and the sample notebook's images from their SVG sources. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page, type ViewportSize } from '@playwright/test';

import { getChromiumLaunchOptions } from '../e2e/support/chromium';

const ICON_SOURCE_DIRECTORY = 'assets/source';
const ILLUSTRATION_DIRECTORY = 'dev/sample/illustrations';
const ICON_SIZE = { width: 1024, height: 1024 };
const PHOTO_SIZE = { width: 1200, height: 900 };
const THUMBNAIL_SIZE = { width: 400, height: 300 };
const JPEG_QUALITY = 78;

async function listSvgNames(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory);
  return fileNames
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => path.basename(fileName, '.svg'));
}

async function loadSvg(page: Page, sourcePath: string, size: ViewportSize): Promise<void> {
  const svg = await readFile(sourcePath, 'utf8');
  await page.setViewportSize(size);
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh }</style>${svg}`,
  );
}

async function renderIcons(page: Page): Promise<void> {
  for (const name of await listSvgNames(ICON_SOURCE_DIRECTORY)) {
    await loadSvg(page, `${ICON_SOURCE_DIRECTORY}/${name}.svg`, ICON_SIZE);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
}

async function renderIllustrations(
  page: Page,
  outputDirectory: string,
  size: ViewportSize,
): Promise<void> {
  for (const name of await listSvgNames(ILLUSTRATION_DIRECTORY)) {
    await loadSvg(page, `${ILLUSTRATION_DIRECTORY}/${name}.svg`, size);
    await page.screenshot({ path: `${outputDirectory}/${name}.jpg`, quality: JPEG_QUALITY });
  }
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await renderIcons(page);
    await renderIllustrations(page, 'dev/sample/photos', PHOTO_SIZE);
    await renderIllustrations(page, 'dev/sample/thumbnails', THUMBNAIL_SIZE);
  } finally {
    await browser.close();
  }
}

renderImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
