import { act, screen } from '@testing-library/react-native';

import { MiniMap } from '@/features/map/MiniMap';
import { PickerMap } from '@/features/map/PickerMap';
import {
  getMapMarker,
  getMapPage,
  listMapCommands,
  postMapEvent,
  tapMap,
} from '@test/support/mapSteps';
import { advanceTime, renderInApp, type RenderOptions } from '@test/support/renderApp';

const BERN = { lat: 46.948, lon: 7.4474 };

function renderPicker(onChange = jest.fn()) {
  return renderInApp(<PickerMap position={BERN} onChange={onChange} />);
}

test('reports a tapped position', async () => {
  const onChange = jest.fn();
  const { services } = await renderPicker(onChange);
  await tapMap(services, { lat: 47, lon: 8 });
  expect(onChange).toHaveBeenCalledWith({ lat: 47, lon: 8 });
});

test('resolves a tile request of the page', async () => {
  const { services } = await renderPicker();
  const address = { baseMap: 'swiss', z: 9, x: 266, y: 180 } as const;
  await postMapEvent(services, { type: 'tileRequested', requestId: 7, address });
  expect(listMapCommands(services, 'resolveTile')).toMatchObject([
    { requestId: 7, result: { ok: true } },
  ]);
});

test('sends only the base map when the toggle changes it', async () => {
  const { services, user } = await renderPicker();
  const { commands } = getMapPage(services);
  const initialCommandCount = commands.length;
  await user.press(screen.getByRole('radio', { name: 'OpenStreetMap' }));
  expect(commands.slice(initialCommandCount)).toEqual([{ type: 'setBaseMap', baseMap: 'osm' }]);
});

test('reports that OpenStreetMap is shown outside the Swiss coverage', async () => {
  const { services } = await renderPicker();
  await postMapEvent(services, { type: 'coverageChanged', hasSwissCoverage: false });
  expect(screen.getByText('No Swiss map for this view. Showing OpenStreetMap.')).toBeVisible();
});

test('opens the attribution of the displayed map outside the app', async () => {
  const { services, user } = await renderPicker();
  await postMapEvent(services, { type: 'coverageChanged', hasSwissCoverage: false });
  await user.press(screen.getByRole('link', { name: '© OpenStreetMap contributors' }));
  expect(services.linking.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

describe('with missing tiles', () => {
  async function renderOfflinePicker() {
    const { services } = await renderPicker();
    await postMapEvent(services, { type: 'tileFailureChanged', failure: 'offline' });
    return services;
  }

  test('shows the offline notice', async () => {
    await renderOfflinePicker();
    expect(screen.getByText('Offline. Your pins are still in place.')).toBeVisible();
  });

  test('retries every ten seconds until the tiles have loaded', async () => {
    const services = await renderOfflinePicker();
    await advanceTime(20_000);
    await postMapEvent(services, { type: 'tileFailureChanged', failure: null });
    await advanceTime(20_000);
    expect(listMapCommands(services, 'retryTiles')).toHaveLength(2);
  });
});

test('restores the marker and the viewport in a new page after the process has ended', async () => {
  const { services } = await renderPicker();
  const viewport = { center: { lat: 47, lon: 8 }, zoom: 12 };
  await postMapEvent(services, { type: 'viewportChanged', viewport });
  const terminatedPage = getMapPage(services);

  await act(async () => terminatedPage.terminateProcess());

  expect(getMapPage(services)).not.toBe(terminatedPage);
  expect(getMapMarker(services)).toMatchObject(BERN);
  expect(listMapCommands(services, 'setViewport')).toMatchObject([{ viewport }]);
});

describe('mini map', () => {
  function renderMiniMap(options?: RenderOptions) {
    return renderInApp(<MiniMap position={BERN} accuracyM={25} />, options);
  }

  test('opens its position full screen', async () => {
    const { services, user } = await renderMiniMap();
    await user.press(screen.getByRole('button', { name: 'Open map' }));
    expect(listMapCommands(services, 'configure')).toMatchObject([{ config: { mode: 'browse' } }]);
    expect(getMapMarker(services)).toMatchObject({ ...BERN, accuracyM: 25 });
  });

  test('reports that OpenStreetMap replaces the Swiss map', async () => {
    const { services } = await renderMiniMap();
    await postMapEvent(services, { type: 'coverageChanged', hasSwissCoverage: false });
    expect(screen.getByText('OpenStreetMap instead of the Swiss map')).toBeVisible();
  });

  test('has no fallback notice when OpenStreetMap is the chosen base map', async () => {
    const { services } = await renderMiniMap({ settings: { baseMap: 'osm' } });
    await postMapEvent(services, { type: 'coverageChanged', hasSwissCoverage: false });
    expect(screen.queryByText('OpenStreetMap instead of the Swiss map')).toBeNull();
  });

  test('reports that it is offline', async () => {
    const { services } = await renderMiniMap();
    await postMapEvent(services, { type: 'tileFailureChanged', failure: 'offline' });
    expect(screen.getByText('Offline')).toBeVisible();
  });

  test('restores no stale viewport after the process has ended', async () => {
    const { services } = await renderMiniMap();
    const viewport = { center: { lat: 47, lon: 8 }, zoom: 12 };
    await postMapEvent(services, { type: 'viewportChanged', viewport });

    await act(async () => getMapPage(services).terminateProcess());

    expect(listMapCommands(services, 'setViewport')).toEqual([]);
  });
});
