import { OPEN_FOX, WAIT_FOR_FIX } from '../commonSteps';
import type { Scene } from '../scene';
import {
  deleteMediaFiles,
  fillSearchField,
  getTaxonLabel,
  pressButton,
  scrollToButton,
  waitForText,
} from '../steps';

const SIGHTING_ROW = /46\.\d{4}/;
const OPEN_MENU = [OPEN_FOX, pressButton('detail.moreActions')];
const OPEN_SIGHTING_MENU = [OPEN_FOX, scrollToButton('map.open'), pressButton(SIGHTING_ROW)];
const OPEN_MERGE_PICKER = [...OPEN_MENU, pressButton('repair.merge.action')];

export const DETAIL_SCENES: Scene[] = [
  { name: 'detail', steps: [OPEN_FOX], expectedText: 'detail.addSighting' },
  {
    name: 'detail-sightings',
    steps: [OPEN_FOX, scrollToButton('map.open'), scrollToButton(SIGHTING_ROW)],
    expectedText: SIGHTING_ROW,
  },
  {
    name: 'detail-unidentified',
    url: '/album/unidentified',
    steps: [pressButton(/^Large green caterpillar/)],
    expectedText: 'detail.addPhotos',
  },
  {
    name: 'detail-missing-file',
    steps: [waitForText(getTaxonLabel('Vulpes vulpes')), deleteMediaFiles(), OPEN_FOX],
    expectedText: 'detail.media.photoUnavailable',
    writesData: true,
  },
  { name: 'detail-not-found', url: '/observation/unknown', expectedText: 'detail.notFound.title' },
  { name: 'detail-menu', steps: OPEN_MENU, expectedText: 'detail.showInAlbum' },
  {
    name: 'detail-delete',
    steps: [...OPEN_MENU, pressButton('detail.delete.action')],
    expectedText: 'detail.delete.message',
  },
  {
    name: 'viewer',
    steps: [OPEN_FOX, pressButton('detail.media.photo'), pressButton('detail.media.next')],
    expectedText: /^2\s*\/\s*3$/,
  },
  { name: 'merge-picker', steps: OPEN_MERGE_PICKER, expectedText: 'repair.merge.pickerTitle' },
  {
    name: 'merge-no-match',
    steps: [...OPEN_MERGE_PICKER, fillSearchField('repair.picker.search', 'Yeti')],
    expectedText: 'repair.picker.noMatchTitle',
  },
  {
    name: 'merge-confirm',
    steps: [
      ...OPEN_MERGE_PICKER,
      waitForText('repair.merge.pickerTitle'),
      pressButton(getTaxonLabel('Alcedo atthis')),
    ],
    expectedText: 'repair.merge.message',
  },
  {
    name: 'sighting-add',
    steps: [OPEN_FOX, pressButton('detail.addSighting'), WAIT_FOR_FIX],
    expectedText: 'sighting.save',
  },
  { name: 'sighting-menu', steps: OPEN_SIGHTING_MENU, expectedText: 'repair.move.action' },
  {
    name: 'sighting-edit',
    steps: [...OPEN_SIGHTING_MENU, pressButton('detail.sighting.edit')],
    expectedText: 'sighting.save',
  },
  {
    name: 'sighting-date',
    steps: [
      ...OPEN_SIGHTING_MENU,
      pressButton('detail.sighting.edit'),
      pressButton('sighting.dateTime'),
    ],
    expectedText: 'common.done',
  },
  {
    name: 'sighting-open-in',
    steps: [...OPEN_SIGHTING_MENU, pressButton('map.openIn.title')],
    expectedText: 'map.openIn.geoportal',
  },
  {
    name: 'sighting-move',
    steps: [...OPEN_SIGHTING_MENU, pressButton('repair.move.action')],
    expectedText: 'repair.move.newObservationHint',
  },
  {
    name: 'sighting-delete',
    steps: [...OPEN_SIGHTING_MENU, pressButton('detail.sighting.delete')],
    expectedText: 'detail.sighting.deleteTitle',
  },
];
