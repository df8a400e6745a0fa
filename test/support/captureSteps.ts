import { screen } from '@testing-library/react-native';

import { pressButton } from './commonSteps';
import type { User } from './renderApp';

/** Opens the Capture sheet from the gallery, empty or not, and makes `choice`. */
export async function startCapture(
  user: User,
  choice: 'Camera photo' | 'Camera video' | 'Import from library' | 'Position only',
) {
  await openCaptureSheet(user);
  await pressButton(user, choice);
}

export async function openCaptureSheet(user: User) {
  await screen.findByText(/^(No observations yet|\d+ observations? · .*)$/);
  await pressButton(
    user,
    screen.queryByText('No observations yet') ? 'Capture' : 'New observation',
  );
}

export function takePhoto(user: User) {
  return pressButton(user, 'Take photo');
}

/** Opens the editor with `photoCount` new photos. */
export async function openEditorWithPhotos(user: User, photoCount = 1) {
  await startCapture(user, 'Camera photo');
  for (let index = 0; index < photoCount; index++) await takePhoto(user);
  await pressButton(user, 'Next');
  await screen.findByRole('button', { name: 'Save observation' });
}

export async function saveObservation(user: User) {
  await pressButton(user, /^Save (observation|changes)$/);
  await screen.findByText('Observation saved');
}
