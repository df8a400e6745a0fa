import type { Scene } from '../scene';
import { pressButton, scrollToButton, toggleSwitch } from '../steps';

const PRESS_RESET = pressButton('settings.resetTree.label');

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', url: '/settings', expectedText: 'settings.sections.display' },
  {
    name: 'settings-end',
    url: '/settings',
    steps: [scrollToButton('about.title')],
    expectedText: 'settings.sections.app',
  },
  {
    name: 'settings-library-denied',
    url: '/settings?deny=library',
    steps: [toggleSwitch('settings.saveToLibrary.label')],
    expectedText: 'settings.saveToLibrary.deniedTitle',
  },
  {
    name: 'settings-reset',
    url: '/settings?notebook=empty',
    steps: [PRESS_RESET],
    expectedText: 'settings.resetTree.confirmTitle',
  },
  {
    name: 'settings-reset-blocked',
    url: '/settings',
    steps: [PRESS_RESET],
    expectedText: 'settings.resetTree.blockedTitle',
  },
  { name: 'storage', url: '/storage', expectedText: 'storage.records' },
  { name: 'privacy', url: '/privacy', expectedText: 'privacy.headline' },
  { name: 'about', url: '/about', expectedText: 'about.tagline' },
];
