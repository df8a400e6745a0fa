import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { sightings } from '@/db/schema';
import { selectOption } from '@test/components/form/selectOption';
import { renderApp } from '@test/support/renderApp';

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

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  async function importOneSighting() {
    await pressButton('Import 1 sighting');
    await screen.findByText('1 sighting imported');
    return app.database.select().from(sightings);
  }

  await pressButton('Choose a file');
  return { ...app, pressButton, importOneSighting };
}

it('previews a recognized file without writing', async () => {
  const { database } = await openFile(EBIRD_TEXT);
  expect(await screen.findByText('2 new sightings')).toBeOnTheScreen();
  expect(await database.select().from(sightings)).toEqual([]);
});

it('lists a skipped row with its line and reason', async () => {
  await openFile(EBIRD_TEXT);
  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('No position')).toBeOnTheScreen();
});

it('shows the imported observation in the gallery', async () => {
  const { pressButton } = await openFile(EBIRD_TEXT);
  await pressButton('Import 2 sightings');
  await pressButton('Show gallery');
  expect(await screen.findByText('Garden tit')).toBeOnTheScreen();
});

it('names the required columns that are not mapped', async () => {
  const { pressButton } = await openFile('Taxon,When,Lat,Lon\nParus major,2024-05-01,46.9,7.4');
  await pressButton('Show preview');
  expect(await screen.findByText('Choose a column for: Date')).toBeOnTheScreen();
});

it('imports a sheet with the columns that the user maps', async () => {
  const { pressButton, importOneSighting } = await openFile(
    'Taxon,When,Lat,Lon\nParus major,2024-05-01,46.9,7.4',
  );
  await screen.findByText('Match the columns');
  await selectOption('Date', 'When');
  await pressButton('Show preview');
  expect(await importOneSighting()).toMatchObject([{ observedAt: '2024-05-01', lat: 46.9 }]);
});

it('asks for the order of an ambiguous date', async () => {
  const { pressButton, importOneSighting } = await openFile(
    'Taxon,Date,Lat,Lon\nParus major,03/04/2024,46.9,7.4',
  );
  await pressButton('Show preview');
  await pressButton(/Month, then day/);
  expect(await importOneSighting()).toMatchObject([{ observedAt: '2024-03-04' }]);
});

it('asks whether the letter O means east or west', async () => {
  const { pressButton, importOneSighting } = await openFile(
    'Taxon;Date;Latitude;Longitude\nParus major;2024-05-01;48,4° N;4,5° O',
  );
  await pressButton('Show preview');
  await pressButton(/^West/);
  expect(await importOneSighting()).toMatchObject([{ lon: -4.5 }]);
});

it('warns about obscured positions before importing', async () => {
  await openFile(
    'observed_on,scientific_name,latitude,longitude,coordinates_obscured\n2024-05-01,Bubo bubo,46.9,7.4,true',
  );
  expect(await screen.findByText(/iNaturalist has obscured 1 position/)).toBeOnTheScreen();
});

it('goes back from the preview to the mapping', async () => {
  const { pressButton } = await openFile('Taxon,Date,Lat,Lon\nParus major,2024-05-01,46.9,7.4');
  await pressButton('Show preview');
  await screen.findByText('1 new sighting');
  await pressButton('Back');
  expect(await screen.findByText('Match the columns')).toBeOnTheScreen();
});

it('says how to save a file that is not UTF-8', async () => {
  await openFile(Buffer.from('Art;Länge', 'latin1'));
  expect(await screen.findByText(/choose Save As and then “CSV UTF-8”/)).toBeOnTheScreen();
});

it('keeps the preview after a failed write', async () => {
  const { database, pressButton } = await openFile(EBIRD_TEXT);
  await database.execute('PRAGMA query_only = ON');
  await pressButton('Import 2 sightings');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 2 sightings' })).toBeOnTheScreen();
});
