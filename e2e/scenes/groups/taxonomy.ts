import { OPEN_BLANK_EDITOR } from '../commonSteps';
import type { Scene, Step } from '../scene';
import { advanceClock, fillSearchField, getTaxonLabel, pressButton, waitForText } from '../steps';

const LOOKUP_TIMEOUT_SECONDS = 8;
const OPEN_PICKER = [...OPEN_BLANK_EDITOR, pressButton('taxonomy.picker.title')];
const EXPAND_TREE = [pressButton(/^Animalia/), pressButton(/^Chordata/)];
const OPEN_NODE_MENU = [
  ...EXPAND_TREE,
  pressButton(({ t }) => t('taxonomy.tree.actions', { name: 'Aves' })),
];

function searchPicker(name: string): Step[] {
  return [...OPEN_PICKER, fillSearchField('taxonomy.picker.search', name)];
}

function lookUpName(name: string): Step[] {
  return [...searchPicker(name), pressButton('lookup.title')];
}

export const TAXONOMY_SCENES: Scene[] = [
  { name: 'picker', steps: OPEN_PICKER, expectedText: 'taxonomy.picker.browse' },
  {
    name: 'picker-search',
    steps: searchPicker('Gentian'),
    expectedText: getTaxonLabel('Gentiana verna'),
  },
  {
    name: 'picker-no-results',
    steps: searchPicker('Vulpes imaginaria'),
    expectedText: 'taxonomy.picker.noResults',
  },
  {
    name: 'picker-add',
    steps: [...searchPicker('Vulpes imaginaria'), pressButton('taxonomy.picker.addUnder')],
    expectedText: 'taxonomy.form.addAndUse',
  },
  { name: 'lookup', steps: lookUpName('Rosalia alpina'), expectedText: 'lookup.relation.exact' },
  {
    name: 'lookup-synonym',
    steps: lookUpName('Alopex lagopus'),
    expectedText: 'lookup.relation.synonym',
  },
  { name: 'lookup-homonym', steps: lookUpName('Oenanthe'), expectedText: 'lookup.homonym.title' },
  {
    name: 'lookup-no-match',
    steps: lookUpName('Vulpes imaginaria'),
    expectedText: 'lookup.noMatch.title',
  },
  // These names differ from those above, whose answers are in the look-up cache.
  {
    name: 'lookup-offline',
    url: '/?network=offline',
    steps: lookUpName('Vulpes zerda'),
    expectedText: 'lookup.offline.title',
  },
  {
    name: 'lookup-loading',
    url: '/?network=slow',
    steps: lookUpName('Vulpes zerda'),
    expectedText: 'lookup.loading',
  },
  {
    name: 'lookup-timeout',
    url: '/?network=slow',
    steps: [
      ...lookUpName('Vulpes zerda'),
      waitForText('lookup.loading'),
      advanceClock(LOOKUP_TIMEOUT_SECONDS),
    ],
    expectedText: 'lookup.unavailable.title',
  },
  { name: 'tree', url: '/tree', steps: EXPAND_TREE, expectedText: /^Aves/ },
  {
    name: 'tree-menu',
    url: '/tree',
    steps: OPEN_NODE_MENU,
    expectedText: 'taxonomy.tree.addChild',
  },
  {
    name: 'tree-add-invalid',
    url: '/tree',
    steps: [
      ...OPEN_NODE_MENU,
      pressButton('taxonomy.tree.addChild'),
      waitForText('taxonomy.form.addTitle'),
      pressButton('common.add'),
    ],
    expectedText: 'taxonomy.form.nameRequired',
  },
  {
    name: 'tree-rename',
    url: '/tree',
    steps: [...OPEN_NODE_MENU, pressButton('taxonomy.tree.rename')],
    expectedText: 'taxonomy.form.rank',
  },
  {
    name: 'tree-move',
    url: '/tree',
    steps: [...OPEN_NODE_MENU, pressButton('taxonomy.tree.move')],
    expectedText: 'taxonomy.tree.moveTitle',
  },
  {
    name: 'tree-delete',
    url: '/tree',
    steps: [...OPEN_NODE_MENU, pressButton('common.delete')],
    expectedText: 'taxonomy.tree.moveAndDelete',
  },
];
