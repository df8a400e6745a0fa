import { screen } from '@testing-library/react-native';

import { pressButton } from './commonSteps';
import { createNotebook, type ObservationOverrides } from './factories';
import { pickDateTime } from './positionSteps';
import { advanceTime, renderApp, type User } from './renderApp';

export async function renderSearch(observations: ObservationOverrides[]) {
  const database = await createNotebook(observations);
  const app = await renderApp({ database, url: '/search' });
  await waitForResults();
  return app;
}

/** Each step commits one render: the debounced filter, its counts, its results. */
export async function waitForResults() {
  for (let step = 0; step < 3; step++) await advanceTime(200);
}

export function getSearchField() {
  return screen.getByLabelText('Common or scientific name');
}

export async function searchText(user: User, text: string) {
  await user.paste(getSearchField(), text);
  await waitForResults();
}

export async function pressSearchButton(user: User, name: string | RegExp) {
  await pressButton(user, name);
  await waitForResults();
}

export async function selectResultView(user: User, name: 'Gallery' | 'Species' | 'Map') {
  await user.press(screen.getByRole('radio', { name }));
  await waitForResults();
}

export async function setDateRange(user: User, fromDate: string, toDate: string) {
  await pressSearchButton(user, 'From');
  await pressSearchButton(user, /^First day/);
  await pickDateTime(user, fromDate);
  await pressSearchButton(user, 'To');
  await pressSearchButton(user, /^Last day/);
  await pickDateTime(user, toDate);
  await waitForResults();
}

/** The labels of the gallery tiles or of the species rows. */
export function getResultLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, \d+ sightings?/ })
    .map((result) => result.props.accessibilityLabel.replace(/\s/g, ' '));
}

export function getResultNames() {
  return getResultLabels().map((label) => label.split(', ')[0]);
}
