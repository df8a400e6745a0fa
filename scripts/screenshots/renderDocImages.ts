/** Renders the images of the README and the user guide. Arguments select images by name. */
import type { Browser } from '@playwright/test';

import { type ColorScheme, palettes } from '@/core/theme/colors';

import { reportFailure, runWithPreview } from './runWithPreview';
import { takeScreenshot } from './takeScreenshot';
import type { Scene } from '../../e2e/scenes/scene';
import { SCENE_GROUPS } from '../../e2e/scenes/sceneGroups';
import { createScenePlayer, DEVICES, type Variant } from '../../e2e/scenes/scenePlayer';

const OUTPUT_DIRECTORY = 'docs/images';
const DEVICE_SCALE_FACTOR = 2;
const JPEG_QUALITY = 80;
/** Four phones then fill the width of a README. */
const SCREEN_SCALE = 0.6;

interface DocImage extends Variant {
  theme: ColorScheme;
  sceneNames: string[];
}

const PHONE = { device: 'phone', language: 'en', theme: 'light' } as const;

const DOC_IMAGES: Record<string, DocImage> = {
  record: { ...PHONE, sceneNames: ['gallery', 'capture', 'camera-shot', 'editor'] },
  review: { ...PHONE, sceneNames: ['detail', 'album-group', 'distribution', 'search-species'] },
  field: { ...PHONE, sceneNames: ['seen-again', 'quick-list', 'batch-import'] },
  tree: { ...PHONE, sceneNames: ['picker-search', 'lookup', 'tree'] },
  data: { ...PHONE, sceneNames: ['settings', 'backup', 'import'] },
  tablet: { device: 'tablet', language: 'de', theme: 'dark', sceneNames: ['detail'] },
};

function getScene(name: string): Scene {
  const scene = Object.values(SCENE_GROUPS)
    .flat()
    .find((candidate) => candidate.name === name);
  if (!scene) throw new Error(`No scene in e2e/scenes has the name "${name}".`);
  return scene;
}

function createCompositeHtml(screenshots: Buffer[], screenWidth: number): string {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  return `<style>
    main { display: inline-flex; gap: 20px; padding: 28px; background: ${palettes.light.background}; }
    img {
      width: ${Math.round(screenWidth * SCREEN_SCALE)}px;
      border: 5px solid ${palettes.light.onSurface};
      border-radius: 30px;
      box-shadow: 0 6px 16px rgb(0 0 0 / 18%);
    }
  </style>
  <main>${images.join('')}</main>`;
}

async function renderDocImage(browser: Browser, previewUrl: string, name: string): Promise<void> {
  const image = DOC_IMAGES[name];
  if (!image)
    throw new Error(`name "${name}" is not one of: ${Object.keys(DOC_IMAGES).join(', ')}.`);
  const { device, language, theme, sceneNames } = image;
  const { context, playScene } = await createScenePlayer(browser, {
    previewUrl,
    device,
    language,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });

  const screenshots: Buffer[] = [];
  for (const scene of sceneNames.map(getScene)) {
    screenshots.push(await takeScreenshot(await playScene(scene), theme));
  }

  const outputPath = `${OUTPUT_DIRECTORY}/${name}.jpg`;
  const page = await context.newPage();
  await page.setContent(createCompositeHtml(screenshots, DEVICES[device].viewport.width));
  await page.getByRole('main').screenshot({ path: outputPath, quality: JPEG_QUALITY });
  await context.close();
  console.log(outputPath);
}

runWithPreview(async (browser, previewUrl) => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(DOC_IMAGES);
  for (const name of names) await renderDocImage(browser, previewUrl, name);
}).catch(reportFailure);
