import type { User } from './renderApp';

/** Returns the number of times that `user` presses something during `performSteps`. */
export async function countTaps(user: User, performSteps: () => Promise<unknown>) {
  const press = jest.spyOn(user, 'press');
  try {
    await performSteps();
    return press.mock.calls.length;
  } finally {
    press.mockRestore();
  }
}
