import { waitUntilIdle } from '../../support/waitUntilIdle';
import { GOOD_ACCURACY, OPEN_CAPTURE, WAIT_FOR_FIX } from '../commonSteps';
import type { Scene } from '../scene';
import { pressButton } from '../steps';

const OPEN_CAMERA = [OPEN_CAPTURE, pressButton('capture.photo')];
const OPEN_VIDEO_CAMERA = [OPEN_CAPTURE, pressButton('capture.video')];
export const TAKE_PHOTO = [
  ...OPEN_CAMERA,
  WAIT_FOR_FIX,
  waitUntilIdle,
  pressButton('capture.camera.shutter.photo'),
];

export const CAPTURE_SCENES: Scene[] = [
  { name: 'capture', steps: [OPEN_CAPTURE], expectedText: GOOD_ACCURACY },
  {
    name: 'capture-first',
    url: '/?notebook=empty',
    steps: [pressButton('gallery.empty.capture')],
    expectedText: 'capture.positionOnly',
  },
  {
    name: 'capture-denied',
    url: '/?deny=camera,library,location',
    steps: [OPEN_CAPTURE],
    expectedText: 'capture.denied.both',
  },
  { name: 'camera', steps: [...OPEN_CAMERA, WAIT_FOR_FIX], expectedText: 'capture.camera.next' },
  {
    name: 'camera-shot',
    steps: TAKE_PHOTO,
    expectedText: 'capture.camera.identifyLater',
    writesData: true,
  },
  {
    name: 'camera-saved',
    steps: [...TAKE_PHOTO, pressButton('capture.camera.identifyLater')],
    expectedText: 'capture.camera.savedUnidentified',
    writesData: true,
  },
  {
    name: 'camera-recording',
    steps: [...OPEN_VIDEO_CAMERA, pressButton('capture.camera.shutter.video')],
    expectedText: /0:0[1-9]/,
    writesData: true,
  },
  {
    name: 'camera-no-microphone',
    url: '/?deny=microphone',
    steps: OPEN_VIDEO_CAMERA,
    expectedText: 'capture.denied.microphone',
  },
  { name: 'camera-denied', url: '/camera?deny=camera', expectedText: 'capture.camera.deniedTitle' },
];
