import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

type User = Awaited<ReturnType<typeof renderApp>>['user'];

export async function renderDetail(
  observationId: string,
  options: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp({ ...options, url: `/observation/${observationId}` });
  await findSightingRows();
  return app;
}

export function findSightingRows() {
  return screen.findAllByHintText('Shows the actions for this sighting');
}

export async function chooseObservationAction(user: User, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name }));
}

/** Chooses from the menu of the newest sighting. */
export async function chooseSightingAction(user: User, name: string) {
  await user.press((await findSightingRows())[0]!);
  await user.press(await screen.findByRole('button', { name }));
}
