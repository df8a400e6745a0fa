import type { Scene } from '../scene';
import { deleteMediaFiles, getTaxonLabel, pressButton, waitForText } from '../steps';

const FOX = getTaxonLabel('Vulpes vulpes');

export const GALLERY_SCENES: Scene[] = [
  { name: 'gallery', expectedText: FOX },
  { name: 'gallery-empty', url: '/?notebook=empty', expectedText: 'gallery.empty.title' },
  {
    name: 'gallery-existing-records',
    url: '/?notebook=empty',
    steps: [pressButton('gallery.empty.bringRecords')],
    expectedText: 'gallery.existingRecords.restoreHint',
  },
  {
    name: 'gallery-missing-files',
    steps: [waitForText(FOX), deleteMediaFiles()],
    expectedText: FOX,
    writesData: true,
  },
  { name: 'startup-error', url: '/?notebook=corrupt', expectedText: 'shell.startup.title' },
  { name: 'not-found', url: '/unknown', expectedText: 'shell.notFound.title' },
];
