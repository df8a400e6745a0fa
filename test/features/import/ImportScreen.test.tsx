import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Database } from '@/db/database';
import { sightings } from '@/db/schema';
import { pressButton } from '@test/support/commonSteps';
import { disableWrites } from '@test/support/databaseFailures';
import { renderApp, type User } from '@test/support/renderApp';
import { selectOption } from '@test/support/selectOption';

const EBIRD_TEXT = [
  'Submission ID,Common Name,Scientific Name,Latitude,Longitude,Date',
  'S1,Garden tit,Parus major,46.9,7.4,2024-05-01',
  'S2,Garden tit,Parus major,46.9,7.4,2024-05-02',
  'S3,Garden tit,Parus major,,,2024-05-03',
].join('\n');

async function openFile(content: string | Uint8Array) {
  const app = await renderApp();
  act(() => router.push('/import'));
  app.services.documentPicker.setPickedFile('finds.csv', content);
  await pressButton(app.user, 'Choose a file');
  return app;
}

async function importOneSighting(user: User, database: Database) {
  await pressButton(user, 'Import 1 sighting');
  await screen.findByText('1 sighting imported');
  return database.select().from(sightings);
}

test('previews a recognized file without writing', async () => {
  const { database } = await openFile(EBIRD_TEXT);
  expect(await screen.findByText('2 new sightings')).toBeOnTheScreen();
  expect(await database.select().from(sightings)).toEqual([]);
});

test('lists a skipped row with its line and reason', async () => {
  await openFile(EBIRD_TEXT);
  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('No position')).toBeOnTheScreen();
});

test('shows the imported observation in the gallery', async () => {
  const { user } = await openFile(EBIRD_TEXT);
  await pressButton(user, 'Import 2 sightings');
  await pressButton(user, 'Open gallery');
  expect(await screen.findByText('Garden tit')).toBeOnTheScreen();
});

test('names the required columns that are not mapped', async () => {
  const { user } = await openFile('Taxon,When,Lat,Lon\nParus major,2024-05-01,46.9,7.4');
  await pressButton(user, 'Show preview');
  expect(await screen.findByText('Choose a column for: Date')).toBeOnTheScreen();
});

test('imports a sheet with the columns that the user maps', async () => {
  const { user, database } = await openFile('Taxon,When,Lat,Lon\nParus major,2024-05-01,46.9,7.4');
  await screen.findByText('Match the columns');
  await selectOption('Date', 'When');
  await pressButton(user, 'Show preview');
  expect(await importOneSighting(user, database)).toMatchObject([
    { observedAt: '2024-05-01', lat: 46.9 },
  ]);
});

test('prompts for the order of an ambiguous date', async () => {
  const { user, database } = await openFile('Taxon,Date,Lat,Lon\nParus major,03/04/2024,46.9,7.4');
  await pressButton(user, 'Show preview');
  await pressButton(user, /Month, then day/);
  expect(await importOneSighting(user, database)).toMatchObject([{ observedAt: '2024-03-04' }]);
});

test('prompts whether the letter O means east or west', async () => {
  const { user, database } = await openFile(
    'Taxon;Date;Latitude;Longitude\nParus major;2024-05-01;48,4° N;4,5° O',
  );
  await pressButton(user, 'Show preview');
  await pressButton(user, /^West/);
  expect(await importOneSighting(user, database)).toMatchObject([{ lon: -4.5 }]);
});

test('warns about obscured positions before importing', async () => {
  await openFile(
    'observed_on,scientific_name,latitude,longitude,coordinates_obscured\n2024-05-01,Bubo bubo,46.9,7.4,true',
  );
  expect(await screen.findByText(/iNaturalist has obscured 1 position/)).toBeOnTheScreen();
});

test('goes back from the preview to the mapping', async () => {
  const { user } = await openFile('Taxon,Date,Lat,Lon\nParus major,2024-05-01,46.9,7.4');
  await pressButton(user, 'Show preview');
  await screen.findByText('1 new sighting');
  await pressButton(user, 'Back');
  expect(await screen.findByText('Match the columns')).toBeOnTheScreen();
});

test('explains how to save a file that is not UTF-8', async () => {
  await openFile(Buffer.from('Art;Länge', 'latin1'));
  expect(await screen.findByText(/choose Save As and then “CSV UTF-8”/)).toBeOnTheScreen();
});

test('keeps the preview after a failed write', async () => {
  const { user, database } = await openFile(EBIRD_TEXT);
  await disableWrites(database);
  await pressButton(user, 'Import 2 sightings');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 2 sightings' })).toBeOnTheScreen();
});
