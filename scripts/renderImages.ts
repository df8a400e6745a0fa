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
const PHOTO_QUALITY = 77;
const THUMBNAIL_QUALITY = 88;

async function listSvgNames(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory);
  return fileNames
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => path.basename(fileName, '.svg'));
}

async function showImage(
  page: Page,
  image: Buffer,
  mimeType: string,
  size: ViewportSize,
): Promise<void> {
  const dataUri = `data:${mimeType};base64,${image.toString('base64')}`;
  await page.setViewportSize(size);
  await page.setContent(`<img src="${dataUri}" style="position: fixed; inset: 0; width: 100%">`);
}

async function renderIcon(page: Page, name: string): Promise<void> {
  const svg = await readFile(`${ICON_SOURCE_DIRECTORY}/${name}.svg`);
  await showImage(page, svg, 'image/svg+xml', ICON_SIZE);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}

async function renderIllustration(page: Page, name: string): Promise<void> {
  const svg = await readFile(`${ILLUSTRATION_DIRECTORY}/${name}.svg`);
  await showImage(page, svg, 'image/svg+xml', PHOTO_SIZE);
  const photo = await page.screenshot({
    path: `dev/sample/photos/${name}.jpg`,
    quality: PHOTO_QUALITY,
  });

  // SVG filters lose detail at THUMBNAIL_SIZE, so the thumbnail is downscaled from the photo.
  await showImage(page, photo, 'image/jpeg', THUMBNAIL_SIZE);
  await page.screenshot({ path: `dev/sample/thumbnails/${name}.jpg`, quality: THUMBNAIL_QUALITY });
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const name of await listSvgNames(ICON_SOURCE_DIRECTORY)) {
      await renderIcon(page, name);
    }
    for (const name of await listSvgNames(ILLUSTRATION_DIRECTORY)) {
      await renderIllustration(page, name);
    }
  } finally {
    await browser.close();
  }
}

renderImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
