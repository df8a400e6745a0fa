import { parseArgs } from 'node:util';

import type { ColorScheme } from '@/core/theme/colors';

import type { Scene } from '../../e2e/scenes/scene';
import { SCENE_GROUPS } from '../../e2e/scenes/sceneGroups';
import { DEVICES, LOCALES, type Variant } from '../../e2e/scenes/scenePlayer';

const THEMES: ColorScheme[] = ['light', 'dark'];
const DEVICE_NAMES = Object.keys(DEVICES) as Variant['device'][];
const LANGUAGES = Object.keys(LOCALES) as Variant['language'][];
const DEFAULT_VARIANTS = ['small-de', 'phone-en', 'tablet-de'];

export interface Selection {
  scenes: Scene[];
  variants: Variant[];
  themes: ColorScheme[];
}

function parseChoice<Choice extends string>(
  name: string,
  value: string | undefined,
  choices: Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`${name} "${value ?? ''}" is not one of: ${choices.join(', ')}.`);
  return choice;
}

function parseVariant(value: string): Variant {
  const [device, language] = value.split('-');
  return {
    device: parseChoice('--variant <device>-<language>: device', device, DEVICE_NAMES),
    language: parseChoice('--variant <device>-<language>: language', language, LANGUAGES),
  };
}

function findScenes(prefix: string): Scene[] {
  const scenes = Object.values(SCENE_GROUPS)
    .flat()
    .filter(({ name }) => name.startsWith(prefix));
  if (scenes.length === 0) throw new Error(`No scene name in e2e/scenes starts with "${prefix}".`);
  return scenes;
}

export function parseArguments(): Selection {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: DEFAULT_VARIANTS },
      theme: { type: 'string', multiple: true, default: THEMES },
    },
  });
  const prefixes = positionals.length > 0 ? positionals : [''];
  return {
    scenes: [...new Set(prefixes.flatMap(findScenes))],
    variants: values.variant.map(parseVariant),
    themes: values.theme.map((theme) => parseChoice('--theme', theme, THEMES)),
  };
}
