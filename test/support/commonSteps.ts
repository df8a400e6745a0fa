import { screen } from '@testing-library/react-native';

import { advanceTime, type User } from './renderApp';

/** Waits for an enabled button, presses it, and lets the writes that it starts finish. */
export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
  await advanceTime(0);
}
