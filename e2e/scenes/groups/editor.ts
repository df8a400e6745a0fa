import { TAKE_PHOTO } from './capture';
import { createExifPhoto } from '../../support/exifPhoto';
import { GOOD_ACCURACY, OPEN_BLANK_EDITOR, OPEN_CAPTURE, OPEN_FOX } from '../commonSteps';
import type { Scene } from '../scene';
import { chooseFiles, getTaxonLabel, pressButton, scrollToButton, waitForText } from '../steps';

const GURTEN = { lat: 46.9158, lon: 7.4472 };
const FOX_PHOTOS = ['vulpes-vulpes', 'vulpes-vulpes-tracks'].map((name) =>
  createExifPhoto(name, '2026:06:13 06:40:00', GURTEN),
);
const PHOTO_WITHOUT_POSITION = createExifPhoto('aglais-io', '2026:05:31 14:05:00', null);

const OPEN_EDITOR = [
  ...TAKE_PHOTO,
  pressButton('capture.camera.next'),
  waitForText('editor.saveObservation'),
];
const EDIT_FOX = [OPEN_FOX, pressButton('common.edit'), waitForText('editor.saveChanges')];
const IMPORT_WITHOUT_POSITION = [
  OPEN_CAPTURE,
  chooseFiles('capture.library', [PHOTO_WITHOUT_POSITION]),
  waitForText('editor.saveObservation'),
  waitForText(GOOD_ACCURACY),
];

export const EDITOR_SCENES: Scene[] = [
  {
    name: 'editor',
    steps: [
      OPEN_CAPTURE,
      chooseFiles('capture.library', FOX_PHOTOS),
      waitForText('editor.media.cover'),
      pressButton(getTaxonLabel('Vulpes vulpes')),
    ],
    expectedText: 'position.source.exif',
    writesData: true,
  },
  {
    name: 'editor-camera-photo',
    steps: OPEN_EDITOR,
    expectedText: GOOD_ACCURACY,
    writesData: true,
  },
  {
    name: 'editor-position-only',
    steps: [...OPEN_BLANK_EDITOR, waitForText('editor.saveObservation')],
    expectedText: GOOD_ACCURACY,
  },
  {
    name: 'editor-photo-without-position',
    steps: IMPORT_WITHOUT_POSITION,
    expectedText: 'position.noPhotoPosition',
    writesData: true,
  },
  {
    name: 'editor-were-you-here',
    steps: [...IMPORT_WITHOUT_POSITION, pressButton('editor.saveObservation')],
    expectedText: 'sighting.wereYouHere.title',
    writesData: true,
  },
  { name: 'editor-edit', steps: EDIT_FOX, expectedText: 'editor.editTitle' },
  {
    name: 'editor-media-item',
    steps: [...EDIT_FOX, pressButton(({ t }) => t('editor.media.photo', { number: 2 }))],
    expectedText: 'editor.media.makeCover',
  },
  {
    name: 'editor-notes',
    steps: [...EDIT_FOX, scrollToButton('editor.notes.preview')],
    expectedText: 'editor.notes.hint',
  },
  {
    name: 'editor-notes-preview',
    steps: [...EDIT_FOX, pressButton('editor.notes.preview'), scrollToButton('editor.notes.write')],
    expectedText: 'editor.notes.write',
  },
  {
    name: 'editor-add-to-existing',
    steps: [
      ...OPEN_EDITOR,
      pressButton(getTaxonLabel('Vulpes vulpes')),
      scrollToButton('editor.existing.action'),
    ],
    expectedText: 'editor.existing.action',
    writesData: true,
  },
  {
    name: 'editor-exit',
    steps: [...OPEN_EDITOR, pressButton('common.close')],
    expectedText: 'editor.exit.newTitle',
    writesData: true,
  },
  {
    name: 'editor-kept-draft',
    steps: [...OPEN_EDITOR, pressButton('common.close'), pressButton('editor.keepAsDraft')],
    expectedText: 'capture.drafts.title',
    writesData: true,
  },
  {
    name: 'editor-saved',
    steps: [...OPEN_EDITOR, pressButton('editor.saveObservation')],
    expectedText: 'editor.saved',
    writesData: true,
  },
  { name: 'editor-missing', url: '/editor?draftId=unknown', expectedText: 'editor.missing.title' },
];
