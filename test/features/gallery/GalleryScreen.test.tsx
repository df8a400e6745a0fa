import { screen } from '@testing-library/react-native';

import { writeDraft } from '@/features/observation/draft/draftStorage';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { buildDraft } from '@test/support/draftFixture';
import { createNotebook, type ObservationOverrides } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';

async function renderGallery(observations: ObservationOverrides[]) {
  const database = await createNotebook(observations);
  return renderApp({ database });
}

async function findTileLabels() {
  const tiles = await screen.findAllByRole('button', { name: /\d sightings?$/ });
  return tiles.map((tile) => tile.props.accessibilityLabel);
}

const FOX = {
  taxonName: 'Vulpes vulpes',
  sightings: [{ observedAt: '2026-06-14T06:30:00' }, { observedAt: '2026-01-02' }],
};
const OWL = { taxonName: 'Strix aluco', sightings: [{ observedAt: '2026-05-09T22:00:00' }] };

test('tiles show name and last sighting date, newest first', async () => {
  await renderGallery([OWL, FOX]);

  expect(await findTileLabels()).toEqual([
    'Red fox, Today, 06:30, 2 sightings',
    'Tawny owl, 9 May, 1 sighting',
  ]);
});

test('each month of last sightings has a heading', async () => {
  await renderGallery([OWL, FOX]);

  const headings = await screen.findAllByRole('header', { name: /2026/ });

  expect(headings.map((heading) => heading.children.join(''))).toEqual(['June 2026', 'May 2026']);
});

test('the header counts observations and species', async () => {
  await renderGallery([OWL, FOX, FOX]);

  expect(await screen.findByText('3 observations · 2 species')).toBeOnTheScreen();
});

test('an observation without a name is labelled Unidentified', async () => {
  await renderGallery([{}]);

  expect(await screen.findByText('Unidentified')).toBeOnTheScreen();
});

test('a long gallery mounts a bounded number of tiles', async () => {
  await renderGallery(Array(300).fill({}));

  expect((await findTileLabels()).length).toBeLessThan(100);
});

test('a gallery with only drafts has the + button', async () => {
  const database = await createTestDatabase();
  await writeDraft(database, buildDraft());

  await renderApp({ database });
  await screen.findByText('No observations yet');

  expect(await screen.findByRole('button', { name: 'New observation' })).toBeOnTheScreen();
});
