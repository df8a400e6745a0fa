import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/commonSteps';
import { createNotebook } from '@test/support/factories';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { setWindowSize } from '@test/support/setWindowSize';

async function renderWideApp(url: string) {
  setWindowSize(1194, 834);
  const database = await createNotebook([{}]);
  return renderApp({ database, url });
}

async function rotateToPortrait() {
  act(() => setWindowSize(834, 1194));
  await advanceTime(1000);
}

test('a narrow window hides the pane', async () => {
  await renderWideApp('/');
  await screen.findByRole('button', { name: 'Add sighting' });

  await rotateToPortrait();

  expect(screen.queryByRole('button', { name: 'Add sighting' })).not.toBeOnTheScreen();
});

test('rotating to a narrow window keeps a note that is being typed', async () => {
  const { user } = await renderWideApp('/');
  await pressButton(user, 'Add sighting');
  await user.paste(await screen.findByLabelText('Note (optional)'), 'Two cubs');

  await rotateToPortrait();

  expect(screen.getByDisplayValue('Two cubs')).toBeOnTheScreen();
});

test('a pane that a selection has opened can be closed', async () => {
  const { user } = await renderWideApp('/album/unidentified');
  await pressButton(user, /^Unidentified/);
  await screen.findByRole('button', { name: 'Add sighting' });

  await pressButton(user, 'Close');

  expect(screen.queryByRole('button', { name: 'Add sighting' })).not.toBeOnTheScreen();
});
