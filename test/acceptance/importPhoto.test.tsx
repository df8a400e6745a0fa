import { saveObservation, startCapture } from '@test/support/captureSteps';
import { readObservations } from '@test/support/notebookReads';
import { renderApp } from '@test/support/renderApp';

test('an imported photo gives the sighting its stored position and time', async () => {
  const { user, services, database } = await renderApp();
  services.mediaPicker.setNextSelection([
    {
      exif: {
        GPSLatitude: 33.8557,
        GPSLatitudeRef: 'S',
        GPSLongitude: 151.2104,
        GPSLongitudeRef: 'E',
        DateTimeOriginal: '2020:09:19 20:55:57',
      },
    },
  ]);

  await startCapture(user, 'Import from library');
  await saveObservation(user);

  expect(await readObservations(database)).toMatchObject([
    {
      sightings: [
        { lat: -33.8557, lon: 151.2104, source: 'exif', observedAt: '2020-09-19T20:55:57' },
      ],
    },
  ]);
});
