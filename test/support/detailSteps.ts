import { screen } from '@testing-library/react-native';

import { pressButton } from './commonSteps';
import { renderApp, type RenderOptions, type User } from './renderApp';

export async function renderDetail(observationId: string, options: RenderOptions) {
  const app = await renderApp({ ...options, url: `/observation/${observationId}` });
  await findSightingRows();
  return app;
}

export function findSightingRows() {
  return screen.findAllByHintText('Shows the actions for this sighting');
}

export async function chooseObservationAction(user: User, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name: 'More actions' }));
  await pressButton(user, name);
}

/** Chooses from the menu of the newest sighting. */
export async function chooseSightingAction(user: User, name: string) {
  await user.press((await findSightingRows())[0]!);
  await pressButton(user, name);
}
