import { screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { getObservation } from '@/db/observations/observationQueries';
import { writeDraft } from '@/features/observation/draft/draftStorage';
import { createEditDraft } from '@/features/observation/draft/editDraft';
import { createTestDatabase } from '@test/support/createTestDatabase';
import {
  chooseObservationAction,
  chooseSightingAction,
  renderDetail,
} from '@test/support/detailSteps';
import { buildMedia, insertObservation } from '@test/support/factories';

type Overrides = Parameters<typeof insertObservation>[1];

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertNamed(name: string, overrides: Overrides = {}) {
  return insertObservation(database, {
    taxonName: 'Vulpes vulpes',
    commonNames: [name],
    ...overrides,
  });
}

async function openMergePicker(sourceId: string) {
  const app = await renderDetail(sourceId, { database });
  await chooseObservationAction(app.user, /^Merge into another observation/);
  return app;
}

async function openMovePicker(sourceId: string) {
  const app = await renderDetail(sourceId, { database });
  await chooseSightingAction(app.user, 'Move to another observation');
  return app;
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('the observation picker', () => {
  test('lists the same taxon before newer observations', async () => {
    await insertNamed('Robin', { taxonName: 'Aves', sightings: [{ observedAt: '2026-06-01' }] });
    await insertNamed('Vixen');

    await openMergePicker(await insertNamed('Fox'));

    const rows = await screen.findAllByRole('button', { name: /1 sighting/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^Vixen/);
  });

  test('filters by the typed name', async () => {
    await insertNamed('Cub');
    await insertNamed('Vixen');
    const { user } = await openMergePicker(await insertNamed('Fox'));

    await user.paste(await screen.findByPlaceholderText('Search your observations'), 'vix');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /1 sighting/ })).toHaveTextContent(/^Vixen/),
    );
  });

  test('says when there is no other observation', async () => {
    await openMergePicker(await insertNamed('Fox'));

    expect(await screen.findByText('No other observations')).toBeOnTheScreen();
  });
});

describe('merging', () => {
  test('shows the target with the sightings of both', async () => {
    const targetId = await insertNamed('Vixen');
    const { user, view } = await openMergePicker(await insertNamed('Fox'));

    await user.press(await findButton(/^Vixen/));
    await user.press(await findButton('Merge'));

    expect(await screen.findByLabelText('Sightings: 2')).toBeOnTheScreen();
    expect(view.getPathname()).toBe(`/observation/${targetId}`);
  });

  test('first lists what is kept', async () => {
    await insertNamed('Vixen', { media: [buildMedia()] });
    const { user } = await openMergePicker(
      await insertNamed('Fox', { media: [buildMedia()], notesMd: 'Den.' }),
    );

    await user.press(await findButton(/^Vixen/));

    for (const text of [
      'Merge “Fox” into “Vixen”?',
      '2 sightings',
      '2 photos',
      '2 common names',
      'Field notes',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('warns that the taxon changes', async () => {
    await insertNamed('Robin', { taxonName: 'Aves' });
    const { user } = await openMergePicker(await insertNamed('Fox'));

    await user.press(await findButton(/^Robin/));

    expect(
      await screen.findByText(/identified as “Birds”, no longer as “Red fox”/),
    ).toBeOnTheScreen();
  });

  test('is refused with the reason past 20 media', async () => {
    await insertNamed('Vixen', { media: Array.from({ length: 20 }, () => buildMedia()) });
    const { user } = await openMergePicker(await insertNamed('Fox', { media: [buildMedia()] }));

    await user.press(await findButton(/^Vixen/));

    expect(
      await screen.findByText(/Together they have 21.*20 at most\. Remove 1 first/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });

  test("offers to open the source's edit draft instead", async () => {
    await insertNamed('Vixen');
    const sourceId = await insertNamed('Fox');
    const draft = createEditDraft((await getObservation(database, sourceId))!);
    await writeDraft(database, { ...draft, notesMd: 'Unsaved' });
    const { user } = await openMergePicker(sourceId);

    await user.press(await findButton(/^Vixen/));
    await user.press(await findButton('Open draft'));

    expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
  });
});

describe('moving a sighting', () => {
  const TWO_SIGHTINGS = { sightings: [{}, { observedAt: '2026-06-02', note: 'Another animal' }] };

  test('adds it to the chosen observation', async () => {
    const targetId = await insertNamed('Vixen');
    const { user } = await openMovePicker(await insertNamed('Fox', TWO_SIGHTINGS));

    await user.press(await findButton(/^Vixen/));

    expect(await screen.findByLabelText('Sightings: 1')).toBeOnTheScreen();
    expect(await getObservation(database, targetId)).toMatchObject({ sightingCount: 2 });
  });

  test('can be undone', async () => {
    await insertNamed('Vixen');
    const { user } = await openMovePicker(await insertNamed('Fox', TWO_SIGHTINGS));
    await user.press(await findButton(/^Vixen/));
    await screen.findByLabelText('Sightings: 1');

    await user.press(await findButton('Undo'));

    expect(await screen.findByLabelText('Sightings: 2')).toBeOnTheScreen();
  });

  test('can create an observation of the same taxon', async () => {
    const { user } = await openMovePicker(await insertNamed('Fox', TWO_SIGHTINGS));

    await user.press(await findButton(/^New observation/));
    await user.press(await findButton('Open'));

    expect(await screen.findByRole('header', { name: 'Red fox' })).toBeOnTheScreen();
    expect(await screen.findByText('Another animal')).toBeOnTheScreen();
  });

  test('offers the merge for an only sighting', async () => {
    await insertNamed('Vixen');
    const { user } = await openMovePicker(await insertNamed('Fox'));

    await screen.findByText(/^This is the only sighting/);
    await user.press(await findButton(/^Vixen/));

    expect(await screen.findByText('Merge “Fox” into “Vixen”?')).toBeOnTheScreen();
  });
});
