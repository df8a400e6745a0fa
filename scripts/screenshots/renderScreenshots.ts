/**
 * Renders the scenes of e2e/scenes into screenshots/<device>-<language>-<theme>/<scene>.png.
 * Scene name prefixes and the repeatable options narrow the selection:
 *
 *   npm run screenshots -- editor camera --variant small-fr --theme dark
 */
import { mkdir, writeFile } from 'node:fs/promises';

import type { Browser } from '@playwright/test';

import { parseArguments, type Selection } from './parseArguments';
import { reportFailure, runWithPreview } from './runWithPreview';
import { takeScreenshot } from './takeScreenshot';
import { createScenePlayer, type Variant } from '../../e2e/scenes/scenePlayer';

/** A scene that fails is reported, and does not stop the others. */
async function renderVariant(
  browser: Browser,
  previewUrl: string,
  variant: Variant,
  { scenes, themes }: Selection,
): Promise<void> {
  const { playScene } = await createScenePlayer(browser, { ...variant, previewUrl });
  const variantName = `${variant.device}-${variant.language}`;
  for (const scene of scenes) {
    try {
      const page = await playScene(scene);
      for (const theme of themes) {
        const outputDirectory = `screenshots/${variantName}-${theme}`;
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(`${outputDirectory}/${scene.name}.png`, await takeScreenshot(page, theme));
      }
      console.log(`${variantName} ${scene.name}`);
    } catch (error) {
      reportFailure(`${variantName} ${scene.name} failed: ${String(error)}`);
    }
  }
}

async function renderScreenshots(): Promise<void> {
  const selection = parseArguments();
  await runWithPreview((browser, previewUrl) =>
    Promise.all(
      selection.variants.map((variant) => renderVariant(browser, previewUrl, variant, selection)),
    ),
  );
}

renderScreenshots().catch(reportFailure);
