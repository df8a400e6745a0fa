import { waitUntilIdle } from '../../support/waitUntilIdle';
import { OPEN_BLANK_EDITOR } from '../commonSteps';
import type { Scene } from '../scene';
import { advanceClock, fillField, pressButton, selectRadio, waitForText } from '../steps';

const FIX_TIMEOUT_SECONDS = 16;
const OPEN_MANUAL_ENTRY = [
  ...OPEN_BLANK_EDITOR,
  waitForText('position.source.gps'),
  pressButton('position.enterManually'),
];

export const POSITION_SCENES: Scene[] = [
  {
    name: 'position-searching',
    url: '/?fix=none',
    steps: OPEN_BLANK_EDITOR,
    expectedText: 'position.searching',
  },
  {
    name: 'position-no-fix',
    url: '/?fix=none',
    steps: [
      ...OPEN_BLANK_EDITOR,
      waitForText('position.searching'),
      advanceClock(FIX_TIMEOUT_SECONDS),
    ],
    expectedText: 'position.notices.noFix.title',
  },
  {
    name: 'position-poor-fix',
    url: '/?fix=poor',
    steps: [
      ...OPEN_BLANK_EDITOR,
      waitForText('position.enterManually'),
      waitForText(/180\sm/),
      // Advancing the clock would time out the map's pending tiles.
      waitUntilIdle,
      advanceClock(FIX_TIMEOUT_SECONDS),
    ],
    expectedText: 'position.notices.poorFix.title',
  },
  {
    name: 'position-approximate',
    url: '/?fix=approximate',
    steps: OPEN_BLANK_EDITOR,
    expectedText: 'position.notices.approximate.title',
  },
  {
    name: 'position-services-off',
    url: '/?fix=off',
    steps: OPEN_BLANK_EDITOR,
    expectedText: 'position.notices.servicesOff.title',
  },
  {
    name: 'position-denied',
    url: '/?deny=location',
    steps: OPEN_BLANK_EDITOR,
    expectedText: 'position.notices.denied.title',
  },
  { name: 'position-manual', steps: OPEN_MANUAL_ENTRY, expectedText: 'position.manual.latitude' },
  {
    name: 'position-manual-lv95',
    steps: [...OPEN_MANUAL_ENTRY, selectRadio('position.manual.lv95')],
    expectedText: 'position.manual.easting',
  },
  {
    name: 'position-manual-invalid',
    steps: [...OPEN_MANUAL_ENTRY, fillField('position.manual.latitude', '123')],
    expectedText: 'position.errors.latitudeRange',
  },
];
