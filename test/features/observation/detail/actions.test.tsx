import { screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { getDraftRow } from '@/db/drafts/draftRows';
import { getObservation } from '@/db/observations/observationQueries';
import { writeDraft } from '@/features/observation/draft/draftStorage';
import { createEditDraft } from '@/features/observation/draft/editDraft';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { disableWrites } from '@test/support/databaseFailures';
import {
  chooseObservationAction,
  chooseSightingAction,
  findSightingRows,
  renderDetail,
} from '@test/support/detailSteps';
import { insertObservation, writeMedia } from '@test/support/factories';

let database: Database;
let services: FakeServices;
let observationId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createFakeServices();
  observationId = await insertObservation(database, {
    taxonName: 'Vulpes vulpes',
    media: [await writeMedia(services.fileSystem)],
    sightings: [
      { observedAt: '2026-05-01T09:00:00', lat: 46.1, lon: 7.1 },
      { observedAt: '2026-06-02T21:40:00', lat: 46.2, lon: 7.2 },
    ],
  });
});

function renderFoxDetail() {
  return renderDetail(observationId, { database, services });
}

function listMediaFiles() {
  return services.fileSystem.listFileNames(resolveMediaUri(services.fileSystem, MEDIA_DIRECTORY));
}

describe('Open in…', () => {
  test('uses the newest position above the map', async () => {
    const { user } = await renderFoxDetail();

    await user.press(screen.getByRole('button', { name: 'Open in…' }));
    await pressButton(user, /^Copy coordinates/);

    expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringMatching(/^46\.2.*7\.2/));
  });

  test("uses the row's position in a sighting's menu", async () => {
    const { user } = await renderFoxDetail();

    await user.press(screen.getByRole('button', { name: /^1 May 2026/ }));
    await pressButton(user, 'Open in…');
    await pressButton(user, /^Copy coordinates/);

    expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringMatching(/^46\.1.*7\.1/));
  });
});

describe('a sighting', () => {
  test('shows its edited count', async () => {
    const { user } = await renderFoxDetail();

    await chooseSightingAction(user, 'Edit sighting');
    await pressButton(user, 'Increase Count');
    await user.press(screen.getByRole('button', { name: /^Save/ }));

    expect(await screen.findByText('1 seen')).toBeOnTheScreen();
  });

  test('leaves the history after a confirmed deletion', async () => {
    const { user } = await renderFoxDetail();

    await chooseSightingAction(user, 'Delete sighting');
    await pressButton(user, 'Delete');

    expect(await screen.findByLabelText('Sightings: 1')).toBeOnTheScreen();
    expect((await findSightingRows())[0]).toHaveTextContent(/^1 May 2026/);
  });

  test('offers Delete observation when it is the only one', async () => {
    const { user } = await renderDetail(
      await insertObservation(database, { commonNames: ['Owl'] }),
      { database },
    );

    await chooseSightingAction(user, 'Delete sighting');
    await screen.findByText('This is the only sighting');
    await user.press(screen.getByRole('button', { name: 'Delete observation' }));

    expect(await screen.findByText('Delete “Owl”?')).toBeOnTheScreen();
  });
});

describe('deleting the observation', () => {
  async function confirmDeletion() {
    const app = await renderFoxDetail();
    await chooseObservationAction(app.user, 'Delete observation');
    await pressButton(app.user, 'Delete');
    return app;
  }

  async function writeEditDraft() {
    const draft = createEditDraft((await getObservation(database, observationId))!);
    await writeDraft(database, {
      ...draft,
      media: [...draft.media, await writeMedia(services.fileSystem)],
    });
  }

  test('first lists what will be deleted', async () => {
    await writeEditDraft();
    const { user } = await renderFoxDetail();

    await chooseObservationAction(user, 'Delete observation');

    for (const text of ['2 sightings', '1 photo', 'Your unsaved changes']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('does nothing on Cancel', async () => {
    const { user } = await renderFoxDetail();

    await chooseObservationAction(user, 'Delete observation');
    await pressButton(user, 'Cancel');

    expect(await getObservation(database, observationId)).not.toBeNull();
  });

  test('returns to the gallery, which no longer lists it', async () => {
    await confirmDeletion();

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });

  test('deletes its files', async () => {
    await confirmDeletion();

    await waitFor(async () => expect(await listMediaFiles()).toEqual([]));
  });

  test("deletes its edit draft with the draft's files", async () => {
    await writeEditDraft();

    await confirmDeletion();
    await screen.findByText('Observation deleted');

    expect(await getDraftRow(database, observationId)).toBeNull();
    expect(await listMediaFiles()).toEqual([]);
  });

  test('keeps the files when the rows cannot be deleted', async () => {
    await disableWrites(database);

    await confirmDeletion();

    expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(await listMediaFiles()).toHaveLength(2);
  });
});
