import type { Locator, Page } from '@playwright/test';

import type { Translator } from '@/core/i18n/createTranslator';
import { createStarterTaxa } from '@/db/starter/createStarterTaxa';

import type { Label, Step } from './scene';
import type { InputFile } from '../support/exifPhoto';

type Role = Parameters<Page['getByRole']>[0];

const STARTER_TAXA = createStarterTaxa();

function createPattern(label: Label, translator: Translator): RegExp {
  if (label instanceof RegExp) return label;
  const text = typeof label === 'string' ? translator.t(label) : label(translator);
  const literals = text.split(/%\{\w+\}/).map((part) => part.replace(/[$(-+.?[-^{-}]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+').replace(/\s/g, '\\s')}`);
}

/** The display name of a taxon of the starter tree. */
export function getTaxonLabel(name: string): Label {
  const taxon = STARTER_TAXA.find((candidate) => candidate.name === name);
  if (!taxon) throw new Error(`name "${name}" is not in the starter tree.`);
  return ({ language }) => taxon.commonNames[language] ?? name;
}

function createRoleStep(
  role: Role,
  label: Label,
  runAction: (element: Locator) => Promise<unknown>,
): Step {
  return (page, translator) =>
    runAction(page.getByRole(role, { name: createPattern(label, translator) }).first());
}

export function pressButton(label: Label): Step {
  return createRoleStep('button', label, (element) => element.click());
}

export function selectRadio(label: Label): Step {
  return createRoleStep('radio', label, (element) => element.click());
}

export function toggleSwitch(label: Label): Step {
  return createRoleStep('switch', label, (element) => element.click());
}

export function fillField(label: Label, text: string): Step {
  return createRoleStep('textbox', label, (element) => element.fill(text));
}

export function fillSearchField(label: Label, text: string): Step {
  return createRoleStep('searchbox', label, (element) => element.fill(text));
}

export function scrollToButton(label: Label): Step {
  return createRoleStep('button', label, (element) =>
    element.evaluate((node) => node.scrollIntoView({ block: 'center' })),
  );
}

export function waitForText(label: Label): Step {
  return (page, translator) =>
    page.getByText(createPattern(label, translator)).filter({ visible: true }).first().waitFor();
}

export function pressMapPin(): Step {
  return (page, translator) =>
    page
      .locator('iframe:visible')
      .contentFrame()
      .getByRole('button', { name: createPattern('map.pinLabel', translator) })
      .first()
      .click();
}

/** Presses a button that opens a file dialog, and chooses `files` or the file at that path. */
export function chooseFiles(label: Label, files: InputFile[] | string): Step {
  return async (page, translator) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(label)(page, translator),
    ]);
    await fileChooser.setFiles(files);
  };
}

export function advanceClock(seconds: number): Step {
  return (page) => page.clock.fastForward(seconds * 1000);
}

/** Deletes every photo from the preview's file system, then restarts the app. */
export function deleteMediaFiles(): Step {
  return async (page) => {
    await page.evaluate(async () => {
      const cache = await caches.open('files');
      for (const request of await cache.keys()) {
        if (request.url.includes('/media/')) await cache.delete(request);
      }
    });
    await page.reload();
  };
}
