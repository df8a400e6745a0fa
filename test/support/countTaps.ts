import type { userEvent } from '@testing-library/react-native';

/** Returns the number of times that `user` presses something during `performSteps`. */
export async function countTaps(
  user: ReturnType<typeof userEvent.setup>,
  performSteps: () => Promise<unknown>,
) {
  const press = jest.spyOn(user, 'press');
  try {
    await performSteps();
    return press.mock.calls.length;
  } finally {
    press.mockRestore();
  }
}
