import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/createFakeServices';
import { createNotebook } from '@test/support/factories';
import { readText } from '@test/support/readText';
import { renderApp } from '@test/support/renderApp';

async function openExport(url = '/export') {
  const database = await createNotebook([
    { taxonName: 'Vulpes vulpes', sightings: [{}, {}] },
    { taxonName: 'Aves' },
  ]);
  const app = await renderApp({ url, database });
  await screen.findByRole('button', { name: 'Share file' });
  return app;
}

async function openExactExport(url?: string) {
  const app = await openExport(url);
  await app.user.press(screen.getByRole('radio', { name: /Exact/ }));
  return app;
}

async function readSharedText({ sharing, fileSystem }: FakeServices) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return readText(fileSystem, sharing.shareFile.mock.calls[0]![0]);
}

test('shares the sightings that the route parameters select', async () => {
  const { user, services } = await openExactExport('/export?text=vulpes');
  await user.press(screen.getByRole('button', { name: 'Share file' }));
  expect((await readSharedText(services)).match(/HumanObservation,[^,]+/g)).toEqual([
    'HumanObservation,Vulpes vulpes',
    'HumanObservation,Vulpes vulpes',
  ]);
});

test('exports nothing until the precision is chosen', async () => {
  const { user, services } = await openExport();
  await user.press(screen.getByRole('button', { name: 'Share file' }));
  expect(await screen.findByText('First choose exact or rounded positions.')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('rounds the positions when the grid is chosen', async () => {
  const { user, services } = await openExport();
  await user.press(screen.getByRole('radio', { name: /Rounded to a 5 km grid/ }));
  await user.press(screen.getByRole('button', { name: 'Share file' }));
  const text = await readSharedText(services);
  expect(text).toMatch(/,46\.\d+,7\.\d+,/);
  expect(text).not.toContain('46.951,7.439');
});

test('names the file that it saved to a directory', async () => {
  const { user } = await openExactExport();
  await user.press(screen.getByRole('radio', { name: /GPX waypoints/ }));
  await user.press(screen.getByRole('button', { name: 'Save to a folder' }));
  expect(await screen.findByText(/^Saved as dryas-2026-06-14-\d{6}\.gpx$/)).toBeOnTheScreen();
});

test('explains a full disk', async () => {
  const { user, services } = await openExactExport();
  services.fileSystem.availableBytes = 0;
  await user.press(screen.getByRole('button', { name: 'Share file' }));
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('reports that an empty notebook has nothing to export', async () => {
  await renderApp({ url: '/export' });
  expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
});

test('preselects semicolons for German Excel', async () => {
  const database = await createNotebook([{ taxonName: 'Aves' }]);
  await renderApp({ url: '/export', database, settings: { language: 'de' } });
  expect(await screen.findByRole('radio', { name: /Semikolons/ })).toBeChecked();
});
