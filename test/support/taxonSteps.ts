import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';

import { startCapture } from './captureSteps';
import { pressButton } from './commonSteps';
import { createTestDatabase } from './createTestDatabase';
import { findTaxonId } from './factories';
import { advanceTime, renderApp, type User } from './renderApp';

export async function openTaxonPicker(user: User) {
  await pressButton(user, 'Species or group');
}

export async function searchTaxon(user: User, query: string) {
  await user.paste(await screen.findByLabelText('Search by name'), query);
}

/** Selects the first result that shows `name` in the open picker. */
export async function pickTaxon(user: User, name: string) {
  await searchTaxon(user, name);
  await advanceTime(0);
  const [firstResult] = await screen.findAllByRole('button', { name });
  if (firstResult) await user.press(firstResult);
}

export async function chooseTaxon(user: User, name: string) {
  await openTaxonPicker(user);
  await pickTaxon(user, name);
}

/** Starts a new observation from the gallery and opens its taxon picker. */
export async function openEditorTaxonPicker(user: User) {
  await startCapture(user, 'Position only');
  await openTaxonPicker(user);
}

export async function startManualAdd(user: User, name: string) {
  await searchTaxon(user, name);
  await pressButton(user, /^Add “.*” under…$/);
}

export async function lookUpOnline(user: User, name: string) {
  await searchTaxon(user, name);
  await pressButton(user, /^Look up online/);
}

/** Renders the route `urlPrefix` followed by the id of the taxon `taxonName`. */
export async function renderAtTaxon(urlPrefix: string, taxonName: string, database?: Database) {
  const notebook = database ?? (await createTestDatabase());
  return renderApp({
    database: notebook,
    url: urlPrefix + (await findTaxonId(notebook, taxonName)),
  });
}

export async function startTreeEdit(
  taxonName: string,
  action: string | RegExp,
  database?: Database,
) {
  const app = await renderAtTaxon('/tree?taxonId=', taxonName, database);
  await pressButton(app.user, `Actions for ${taxonName}`);
  await pressButton(app.user, action);
  return app;
}
