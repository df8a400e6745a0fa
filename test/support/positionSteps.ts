import { screen } from '@testing-library/react-native';

import { PICKER_INPUT_LABEL } from '@test/fakes/dateTimePicker';

import { pressButton } from './commonSteps';
import type { User } from './renderApp';

export async function openManualEntry(user: User) {
  await pressButton(user, 'Enter manually');
}

/** Manual entry must be open. */
export async function enterPosition(
  user: User,
  coordinates: { lat: string; lon: string } | { easting: string; northing: string },
) {
  if ('lat' in coordinates) {
    await user.press(await screen.findByRole('radio', { name: 'WGS84' }));
    await user.paste(screen.getByLabelText('Latitude'), coordinates.lat);
    await user.paste(screen.getByLabelText('Longitude'), coordinates.lon);
  } else {
    await user.press(await screen.findByRole('radio', { name: 'Swiss LV95' }));
    await user.paste(screen.getByLabelText('East (E)'), coordinates.easting);
    await user.paste(screen.getByLabelText('North (N)'), coordinates.northing);
  }
  await user.press(screen.getByRole('button', { name: 'Use this position' }));
}

/** The picker must be open. */
export async function pickDateTime(user: User, observedAt: string) {
  await user.paste(await screen.findByLabelText(PICKER_INPUT_LABEL), observedAt);
  await user.press(screen.getByRole('button', { name: 'Done' }));
}

export async function changeDateTime(user: User, observedAt: string) {
  await pressButton(user, /^Date and time/);
  await pickDateTime(user, observedAt);
}
