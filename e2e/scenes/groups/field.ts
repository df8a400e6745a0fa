import { createExifPhoto } from '../../support/exifPhoto';
import { OPEN_CAPTURE, WAIT_FOR_FIX } from '../commonSteps';
import type { Scene, Step } from '../scene';
import {
  advanceClock,
  chooseFiles,
  fillSearchField,
  getTaxonLabel,
  pressButton,
  scrollToButton,
  waitForText,
} from '../steps';

const MEADOW = { lat: 46.6551, lon: 7.9082 };
const RIDGE = { lat: 46.6612, lon: 7.9143 };
const EXCURSION_PHOTOS = [
  createExifPhoto('gentiana-verna', '2026:06:13 09:12:00', MEADOW),
  createExifPhoto('dryas-octopetala', '2026:06:13 09:12:20', MEADOW),
  createExifPhoto('leontopodium-nivale', '2026:06:13 09:12:40', MEADOW),
  createExifPhoto('parnassius-apollo', '2026:06:13 11:30:00', RIDGE),
  createExifPhoto('cypripedium-calceolus', '2026:06:13 14:05:00', null),
];

/** Seen again and the quick list ignore presses just after they appear. */
const SKIP_PRESS_GUARD = advanceClock(1);
const OPEN_QUICK_LIST = [
  OPEN_CAPTURE,
  WAIT_FOR_FIX,
  pressButton('quickRecord.seenAgain.findAnother'),
  waitForText('quickRecord.list.emptyTitle'),
  SKIP_PRESS_GUARD,
];
const OPEN_BATCH_IMPORT = [OPEN_CAPTURE, chooseFiles('capture.library', EXCURSION_PHOTOS)];

function recordSpecies(name: string): Step[] {
  return [
    fillSearchField('taxonomy.picker.search', name),
    pressButton(getTaxonLabel(name)),
    scrollToButton('quickRecord.list.remove'),
  ];
}

export const FIELD_SCENES: Scene[] = [
  {
    name: 'seen-again',
    steps: [OPEN_CAPTURE, WAIT_FOR_FIX, scrollToButton('quickRecord.seenAgain.findAnother')],
    expectedText: 'quickRecord.seenAgain.distanceAndDate',
  },
  {
    name: 'seen-again-saved',
    steps: [
      OPEN_CAPTURE,
      WAIT_FOR_FIX,
      waitForText('quickRecord.seenAgain.distanceAndDate'),
      SKIP_PRESS_GUARD,
      pressButton('quickRecord.seenAgain.record'),
    ],
    expectedText: 'common.undo',
    writesData: true,
  },
  { name: 'quick-list-empty', steps: OPEN_QUICK_LIST, expectedText: 'quickRecord.list.emptyTitle' },
  {
    name: 'quick-list-no-fix',
    url: '/quick-list?fix=off',
    expectedText: 'quickRecord.position.set',
  },
  {
    name: 'quick-list-search',
    steps: [...OPEN_QUICK_LIST, fillSearchField('taxonomy.picker.search', 'Turdus')],
    expectedText: getTaxonLabel('Turdus merula'),
  },
  {
    name: 'quick-list',
    steps: [
      ...OPEN_QUICK_LIST,
      ...['Hirundo rustica', 'Turdus merula', 'Cyanistes caeruleus', 'Erithacus rubecula'].flatMap(
        recordSpecies,
      ),
    ],
    expectedText: ({ t }) => t('quickRecord.list.savedCount', { count: 4 }),
    writesData: true,
  },
  {
    name: 'batch-import',
    steps: OPEN_BATCH_IMPORT,
    expectedText: 'batchImport.split.action',
    writesData: true,
  },
  {
    name: 'batch-import-menu',
    steps: [...OPEN_BATCH_IMPORT, pressButton('batchImport.group.menu')],
    expectedText: 'batchImport.group.remove',
    writesData: true,
  },
  {
    name: 'batch-import-split',
    steps: [...OPEN_BATCH_IMPORT, pressButton('batchImport.split.label')],
    expectedText: 'batchImport.split.all',
    writesData: true,
  },
  {
    name: 'batch-import-position',
    steps: [...OPEN_BATCH_IMPORT, pressButton('batchImport.position.label')],
    expectedText: 'batchImport.position.title',
    writesData: true,
  },
  { name: 'batch-import-empty', url: '/batch-import', expectedText: 'batchImport.empty.title' },
];
