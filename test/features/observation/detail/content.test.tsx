import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { PAGE_SIZE } from '@/db/pagination';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { chooseObservationAction, findSightingRows, renderDetail } from '@test/support/detailSteps';
import {
  buildMedia,
  findTaxonId,
  insertObservation,
  type ObservationOverrides,
  writeMedia,
} from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { pickTaxon } from '@test/support/taxonSteps';

let database: Database;
let services: FakeServices;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createFakeServices();
});

async function renderFoxDetail(overrides: ObservationOverrides = {}, settings = {}) {
  const observationId = await insertObservation(database, {
    taxonName: 'Vulpes vulpes',
    ...overrides,
  });
  return {
    observationId,
    ...(await renderDetail(observationId, { database, services, settings })),
  };
}

async function writePhotoAndVideo() {
  return [
    await writeMedia(services.fileSystem),
    await writeMedia(services.fileSystem, { id: 'video', kind: 'video' }),
  ];
}

function scrollList(testId: string, { x = 0, y = 0 }) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x, y },
      contentSize: { width: 393 + x, height: 852 + y },
      layoutMeasurement: { width: 393, height: 852 },
    },
  });
}

describe('overview', () => {
  test('shows the common and the scientific name', async () => {
    await renderFoxDetail();

    expect(screen.getByRole('header', { name: 'Red fox' })).toBeOnTheScreen();
    expect(screen.getByText('Vulpes vulpes')).toBeOnTheScreen();
  });

  test('shows further common names', async () => {
    await renderFoxDetail({ commonNames: ['Red fox', 'Vixen by the barn'] });

    expect(screen.getByText('Vixen by the barn')).toBeOnTheScreen();
  });

  test('renders the notes as Markdown', async () => {
    await renderFoxDetail({ notesMd: 'Notch in the **left ear**.' });

    expect(screen.getByText('Notch in the left ear.')).toBeOnTheScreen();
  });

  test('summarizes the sightings', async () => {
    await renderFoxDetail({
      sightings: [{ observedAt: '2026-06-14T06:00:00' }, { observedAt: '2025-03-04' }],
    });

    expect(screen.getByLabelText('Sightings: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('First: 4 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last: Today')).toBeOnTheScreen();
  });

  test('the taxon path omits the phylum above a class', async () => {
    await renderFoxDetail();

    expect(screen.getByRole('link', { name: 'Animals' })).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'Chordates' })).toBeNull();
  });

  test('a group in the taxon path opens its Album node', async () => {
    const { user, view } = await renderFoxDetail();

    await user.press(screen.getByRole('link', { name: 'Mammals' }));

    expect(view.getPathname()).toBe(`/album/${await findTaxonId(database, 'Mammalia')}`);
  });

  test('opening an Album node reuses the tab navigator', async () => {
    const { user } = await renderFoxDetail();

    await user.press(screen.getByRole('link', { name: 'Mammals' }));

    expect(screen.getAllByRole('tab', { name: 'Album', includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  test("Show in album opens the node of the observation's taxon", async () => {
    const { user, view } = await renderFoxDetail();

    await chooseObservationAction(user, 'Show in album');

    expect(view.getPathname()).toBe(`/album/${await findTaxonId(database, 'Vulpes vulpes')}`);
  });

  test('Identify assigns a taxon to an unidentified observation', async () => {
    const { user } = await renderDetail(await insertObservation(database), { database });

    await user.press(screen.getByRole('button', { name: 'Identify' }));
    await pickTaxon(user, 'Vulpes vulpes');

    expect(await screen.findByRole('header', { name: 'Red fox' })).toBeOnTheScreen();
  });

  test.each(['Edit', 'Add photos'])('%s opens the editor', async (name) => {
    const { user, view, observationId } = await renderFoxDetail();

    await user.press(screen.getByRole('button', { name }));

    expect(view.getPathnameWithParams()).toBe(`/editor?observationId=${observationId}`);
  });

  test('the header shows the name once the hero has scrolled out', async () => {
    await renderFoxDetail();
    fireEvent(screen.getByTestId('detail-hero'), 'layout', {
      nativeEvent: { layout: { width: 393, height: 200 } },
    });

    scrollList('sighting-list', { y: 300 });

    expect(screen.getAllByRole('header', { name: 'Red fox' })).toHaveLength(2);
  });
});

describe('media', () => {
  test('the counter follows the carousel', async () => {
    await renderFoxDetail({ media: await writePhotoAndVideo() });

    scrollList('media-carousel', { x: 393 });

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('tapping a video plays it in the viewer', async () => {
    const { user } = await renderFoxDetail({ media: await writePhotoAndVideo() });

    await user.press(screen.getByRole('button', { name: 'Video 2 of 2' }));

    await waitFor(() =>
      expect(services.videoPlayer.getPlayingUris()).toEqual([
        expect.stringContaining('media/video'),
      ]),
    );
  });

  test('a missing file shows a placeholder', async () => {
    await renderFoxDetail({ media: [buildMedia()] });

    expect(await screen.findByText('Photo not available')).toBeOnTheScreen();
  });
});

describe('sighting history', () => {
  test('a row shows the time, count, position, origin and note', async () => {
    await renderFoxDetail({
      sightings: [{ individualCount: 2, source: 'exif', note: 'Carrying a vole.' }],
    });

    for (const text of [
      '1 May 2026, 09:00',
      '2 seen',
      '46.95100, 7.43900 · from photo',
      'Carrying a vole.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a position follows the LV95 setting', async () => {
    await renderFoxDetail(
      { sightings: [{ lat: 46.951081, lon: 7.438637 }] },
      { coordFormat: 'lv95' },
    );

    expect(screen.getByText(/^2 600 000 \/ 1 200 000/)).toBeOnTheScreen();
  });

  test('a position outside Switzerland falls back to WGS84 with a note', async () => {
    await renderFoxDetail({ sightings: [{ lat: 35.68, lon: 139.69 }] }, { coordFormat: 'lv95' });

    expect((await findSightingRows())[0]).toHaveTextContent(/35\.68000, 139\.69000.*WGS84/);
  });

  test('mounts less than one page of 5,000 sightings', async () => {
    await renderFoxDetail({ sightings: Array.from({ length: 5000 }, () => ({})) });

    expect(screen.getByLabelText('Sightings: 5,000')).toBeOnTheScreen();
    expect((await findSightingRows()).length).toBeLessThan(PAGE_SIZE);
  });

  test('scrolling to the end loads the next page', async () => {
    const firstPage = Array.from({ length: PAGE_SIZE }, () => ({}));
    await renderFoxDetail({
      sightings: [...firstPage, { observedAt: '2020-01-01', note: 'Oldest' }],
    });

    scrollList('sighting-list', { y: 3000 });

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });
});

test('reports that an unknown observation no longer exists', async () => {
  await renderApp({ url: '/observation/unknown', database });

  expect(await screen.findByText('This observation no longer exists')).toBeOnTheScreen();
});
