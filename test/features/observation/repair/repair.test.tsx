import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { getObservation } from '@/db/observations/observationQueries';
import { writeDraft } from '@/features/observation/draft/draftStorage';
import { createEditDraft } from '@/features/observation/draft/editDraft';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import {
  chooseObservationAction,
  chooseSightingAction,
  renderDetail,
} from '@test/support/detailSteps';
import {
  buildMedia,
  buildMediaList,
  insertObservation,
  type ObservationOverrides,
} from '@test/support/factories';
import { advanceTime } from '@test/support/renderApp';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function insertNamedObservation(name: string, overrides: ObservationOverrides = {}) {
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

async function pressTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(500);
}

describe('the observation picker', () => {
  test('lists the same taxon before newer observations', async () => {
    await insertNamedObservation('Robin', {
      taxonName: 'Aves',
      sightings: [{ observedAt: '2026-06-01' }],
    });
    await insertNamedObservation('Vixen');

    await openMergePicker(await insertNamedObservation('Fox'));

    const rows = await screen.findAllByRole('button', { name: /1 sighting/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^Vixen/);
  });

  test('filters by the typed name', async () => {
    await insertNamedObservation('Cub');
    await insertNamedObservation('Vixen');
    const { user } = await openMergePicker(await insertNamedObservation('Fox'));

    await user.paste(await screen.findByPlaceholderText('Search your observations'), 'vix');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /1 sighting/ })).toHaveTextContent(/^Vixen/),
    );
  });

  test('reports when there is no other observation', async () => {
    await openMergePicker(await insertNamedObservation('Fox'));

    expect(await screen.findByText('No other observations')).toBeOnTheScreen();
  });
});

describe('merging', () => {
  test('shows the target with the sightings of both', async () => {
    const targetId = await insertNamedObservation('Vixen');
    const { user, view } = await openMergePicker(await insertNamedObservation('Fox'));

    await pressButton(user, /^Vixen/);
    await pressButton(user, 'Merge');

    expect(await screen.findByLabelText('Sightings: 2')).toBeOnTheScreen();
    expect(view.getPathname()).toBe(`/observation/${targetId}`);
  });

  test('reports success after a double tap', async () => {
    await insertNamedObservation('Vixen');
    const { user } = await openMergePicker(await insertNamedObservation('Fox'));
    await pressButton(user, /^Vixen/);

    await pressTwice('Merge');

    expect(screen.getByText('Observations merged')).toBeOnTheScreen();
  });

  test('first lists what is kept', async () => {
    await insertNamedObservation('Vixen', { media: [buildMedia()] });
    const { user } = await openMergePicker(
      await insertNamedObservation('Fox', { media: [buildMedia()], notesMd: 'Den.' }),
    );

    await pressButton(user, /^Vixen/);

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
    await insertNamedObservation('Robin', { taxonName: 'Aves' });
    const { user } = await openMergePicker(await insertNamedObservation('Fox'));

    await pressButton(user, /^Robin/);

    expect(
      await screen.findByText(/identified as “Birds”, no longer as “Red fox”/),
    ).toBeOnTheScreen();
  });

  test('is refused with the reason past 20 media', async () => {
    await insertNamedObservation('Vixen', { media: buildMediaList(20) });
    const { user } = await openMergePicker(
      await insertNamedObservation('Fox', { media: [buildMedia()] }),
    );

    await pressButton(user, /^Vixen/);

    expect(
      await screen.findByText(/Together they have 21.*20 at most\. Remove 1 first/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });

  test("offers to open the source's edit draft instead", async () => {
    await insertNamedObservation('Vixen');
    const sourceId = await insertNamedObservation('Fox');
    const draft = createEditDraft((await getObservation(database, sourceId))!);
    await writeDraft(database, { ...draft, notesMd: 'Unsaved' });
    const { user } = await openMergePicker(sourceId);

    await pressButton(user, /^Vixen/);
    await pressButton(user, 'Open draft');

    expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
  });
});

describe('moving a sighting', () => {
  const TWO_SIGHTINGS = { sightings: [{}, { observedAt: '2026-06-02', note: 'Another animal' }] };

  test('adds it to the chosen observation', async () => {
    const targetId = await insertNamedObservation('Vixen');
    const { user } = await openMovePicker(await insertNamedObservation('Fox', TWO_SIGHTINGS));

    await pressButton(user, /^Vixen/);

    expect(await screen.findByLabelText('Sightings: 1')).toBeOnTheScreen();
    expect(await getObservation(database, targetId)).toMatchObject({ sightingCount: 2 });
  });

  test('offers Undo after a double tap on the target', async () => {
    await insertNamedObservation('Vixen');
    await openMovePicker(await insertNamedObservation('Fox', TWO_SIGHTINGS));

    await pressTwice(/^Vixen/);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await insertNamedObservation('Vixen');
    const { user } = await openMovePicker(await insertNamedObservation('Fox', TWO_SIGHTINGS));
    await pressButton(user, /^Vixen/);
    await screen.findByLabelText('Sightings: 1');

    await pressButton(user, 'Undo');

    expect(await screen.findByLabelText('Sightings: 2')).toBeOnTheScreen();
  });

  test('can create an observation of the same taxon', async () => {
    const { user } = await openMovePicker(await insertNamedObservation('Fox', TWO_SIGHTINGS));

    await pressButton(user, /^New observation/);
    await pressButton(user, 'Open');

    expect(await screen.findByRole('header', { name: 'Red fox' })).toBeOnTheScreen();
    expect(await screen.findByText('Another animal')).toBeOnTheScreen();
  });

  test('offers the merge for an only sighting', async () => {
    await insertNamedObservation('Vixen');
    const { user } = await openMovePicker(await insertNamedObservation('Fox'));

    await screen.findByText(/^This is the only sighting/);
    await pressButton(user, /^Vixen/);

    expect(await screen.findByText('Merge “Fox” into “Vixen”?')).toBeOnTheScreen();
  });
});
