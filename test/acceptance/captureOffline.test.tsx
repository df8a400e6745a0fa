import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { openEditorWithPhotos, saveObservation } from '@test/support/captureSteps';
import { readObservations } from '@test/support/notebookReads';
import { renderApp } from '@test/support/renderApp';
import { chooseTaxon } from '@test/support/taxonSteps';

test('a camera photo in airplane mode becomes an observation with one GPS sighting', async () => {
  const services = createFakeServices();
  services.speciesLookup.setBehavior({ isOffline: true });
  services.tileSource.fetchTile.mockRejectedValue(new Error('Network Error'));
  const { user, database } = await renderApp({ services });

  await openEditorWithPhotos(user);
  await chooseTaxon(user, 'Vulpes vulpes');
  await saveObservation(user);

  expect(await screen.findByRole('button', { name: /^Red fox/ })).toBeOnTheScreen();
  expect(await readObservations(database)).toMatchObject([
    {
      taxon: { name: 'Vulpes vulpes' },
      media: [{ kind: 'photo' }],
      sightings: [{ source: 'gps', lat: 46.948, lon: 7.4474 }],
    },
  ]);
});
