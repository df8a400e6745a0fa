import { screen } from '@testing-library/react-native';

import { ResetTreeRow } from '@/features/settings/sections/ResetTreeRow';
import { pressButton } from '@test/support/commonSteps';
import { disableWrites } from '@test/support/databaseFailures';
import { insertObservation } from '@test/support/factories';
import { renderInApp } from '@test/support/renderApp';
import { createTreeDatabase, listPaths } from '@test/support/taxonTree';

async function openResetDialog({ hasObservation = false } = {}) {
  const { database } = await createTreeDatabase(['My garden']);
  if (hasObservation) await insertObservation(database, { taxonName: 'My garden' });
  const app = await renderInApp(<ResetTreeRow />, { database });
  await app.user.press(screen.getByRole('button', { name: 'Reset starter tree' }));
  return app;
}

test('a confirmed reset replaces the tree with the starter tree', async () => {
  const { user, database } = await openResetDialog();

  await pressButton(user, 'Reset tree');

  await screen.findByText('Starter tree reset');
  const paths = await listPaths(database);
  expect(paths).toContain('Animalia/Chordata/Aves');
  expect(paths).not.toContain('My garden');
});

test('a cancelled reset keeps the tree', async () => {
  const { user, database } = await openResetDialog();

  await pressButton(user, 'Cancel');

  expect(await listPaths(database)).toEqual(['My garden']);
});

test('a tree that holds an observation cannot be reset', async () => {
  await openResetDialog({ hasObservation: true });

  expect(await screen.findByText('Your tree holds observations')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reset tree' })).toBeNull();
});

test('a failed reset is reported', async () => {
  const { user, database } = await openResetDialog();
  await disableWrites(database);

  await pressButton(user, 'Reset tree');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});
