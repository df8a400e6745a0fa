import { getTaxonLabel, pressButton, waitForText } from './steps';

/** The final accuracy of the preview's good fix. */
export const GOOD_ACCURACY = /±\s?6\sm/;

export const OPEN_CAPTURE = pressButton('gallery.newObservation');
export const OPEN_BLANK_EDITOR = [OPEN_CAPTURE, pressButton('capture.positionOnly')];
export const OPEN_FOX = pressButton(getTaxonLabel('Vulpes vulpes'));
export const WAIT_FOR_FIX = waitForText(GOOD_ACCURACY);
