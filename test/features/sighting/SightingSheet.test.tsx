import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import { listSightings } from '@/db/sightings/sightingQueries';
import { SightingSheet } from '@/features/sighting/SightingSheet';
import type { SightingInput } from '@/types/sighting';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';
import { tapMap } from '@test/support/mapSteps';
import { changeDateTime } from '@test/support/positionSteps';
import { advanceTime, renderInApp } from '@test/support/renderApp';

function OpenSheet(props: Pick<ComponentProps<typeof SightingSheet>, 'observation' | 'sighting'>) {
  const [visible, setVisible] = useState(true);
  return <SightingSheet {...props} visible={visible} onClose={() => setVisible(false)} />;
}

async function renderSheet({
  isEditing = false,
  sighting = { lat: 46.5, lon: 8 } as Partial<SightingInput>,
  services = createFakeServices(),
} = {}) {
  const database = await createTestDatabase({ hasStarterTree: false });
  const id = await insertObservation(database, { sightings: [sighting] });

  async function readSightings() {
    return (await listSightings(database, id)).items;
  }

  const [original] = await readSightings();
  const observation = {
    id,
    taxon: null,
    commonNames: ['Red fox'],
    lastObservedAt: '2026-05-01T09:00:00',
    sightingCount: 1,
    coverThumbUri: null,
  };
  const { user } = await renderInApp(
    <OpenSheet observation={observation} sighting={isEditing ? original : undefined} />,
    { database, services },
  );

  return { user, database, services, original, readSightings };
}

describe('adding', () => {
  test('saves a sighting at the current time and position, with its count and note', async () => {
    const { user, readSightings } = await renderSheet();
    await pressButton(user, 'Increase Count');
    await user.paste(screen.getByLabelText('Note (optional)'), 'With a vole ');
    await pressButton(user, 'Save sighting');
    expect((await readSightings())[0]).toMatchObject({
      observedAt: '2026-06-14T07:12:00',
      utcOffsetMinutes: 120,
      lat: 46.948,
      lon: 7.4474,
      accuracyM: 6,
      source: 'gps',
      individualCount: 1,
      note: 'With a vole',
    });
  });

  test('a double tap saves once', async () => {
    const { readSightings } = await renderSheet();
    const button = screen.getByRole('button', { name: 'Save sighting' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(0);
    expect(await readSightings()).toHaveLength(2);
  });

  test('Undo removes the new sighting', async () => {
    const { user, readSightings, original } = await renderSheet();
    await pressButton(user, 'Save sighting');
    await pressButton(user, 'Undo');
    expect(await readSightings()).toEqual([original]);
  });

  test('stops the watch after saving', async () => {
    const { user, services } = await renderSheet();
    await pressButton(user, 'Save sighting');
    await advanceTime(1000);
    await advanceTime(2000);
    expect(services.location.getWatchCount()).toBe(0);
  });

  test('refuses to save without a position', async () => {
    const services = createFakeServices();
    services.location.fix = null;
    const { user, readSightings } = await renderSheet({ services });
    await pressButton(user, 'Save sighting');
    expect(screen.getByText(/A sighting needs a position/)).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('refuses a future time', async () => {
    const { user, readSightings } = await renderSheet();
    await changeDateTime(user, '2026-06-14T07:20:00');
    await pressButton(user, 'Save sighting');
    expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('a failed save is reported and can be retried', async () => {
    const { user, database, readSightings } = await renderSheet();
    jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('Write failed.'));
    await pressButton(user, 'Save sighting');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await pressButton(user, 'Save sighting');
    expect(await readSightings()).toHaveLength(2);
  });
});

describe('"Were you here?"', () => {
  async function saveBackdatedSighting(options?: Parameters<typeof renderSheet>[0]) {
    const sheet = await renderSheet(options);
    await changeDateTime(sheet.user, '2026-06-10T18:00:00');
    await pressButton(sheet.user, 'Save sighting');
    return sheet;
  }

  test('is shown before a sighting with an edited date is saved', async () => {
    const { readSightings } = await saveBackdatedSighting();
    expect(screen.getByText('Were you here?')).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('saves the current position', async () => {
    const { user, readSightings } = await saveBackdatedSighting();
    await pressButton(user, 'Use my current position');
    expect((await readSightings())[0]).toMatchObject({ lat: 46.948, source: 'gps' });
  });

  test('saves the previous sighting’s position as a manual one', async () => {
    const { user, readSightings } = await saveBackdatedSighting();
    await pressButton(user, 'Same as the previous sighting');
    expect((await readSightings())[0]).toMatchObject({
      lat: 46.5,
      lon: 8,
      source: 'manual',
      accuracyM: null,
    });
  });

  test('saves a position from the map', async () => {
    const { user, services, readSightings } = await saveBackdatedSighting();
    await pressButton(user, 'Choose on the map');
    await tapMap(services, { lat: 47.1, lon: 9.2 });
    await pressButton(user, 'Use this position');
    expect((await readSightings())[0]).toMatchObject({ lat: 47.1, lon: 9.2, source: 'manual' });
  });

  test('lets a saved sighting keep its position', async () => {
    const { user, readSightings } = await saveBackdatedSighting({ isEditing: true });
    await pressButton(user, 'Yes, keep this position');
    expect(await readSightings()).toMatchObject([
      { observedAt: '2026-06-10T18:00:00', lat: 46.5, source: 'gps' },
    ]);
  });
});

describe('editing', () => {
  test.each([
    { observedAt: '2026-03-29T02:30:45', utcOffsetMinutes: 540, lat: 35.123456789, accuracyM: 250 },
    { observedAt: '2025-03-04', utcOffsetMinutes: null },
  ])('a new note changes nothing else in a sighting of $observedAt', async (sighting) => {
    const { user, readSightings, original } = await renderSheet({
      isEditing: true,
      sighting,
    });
    await user.paste(screen.getByLabelText('Note (optional)'), 'Limping');
    await pressButton(user, 'Save sighting');
    expect(await readSightings()).toEqual([
      { ...original, note: 'Limping', updatedAt: expect.any(String) },
    ]);
  });
});

describe('closing', () => {
  test('does not prompt when only a fix has arrived', async () => {
    const { user } = await renderSheet();
    await pressButton(user, 'Close');
    expect(screen.queryByText(/Add sighting|Discard your changes/)).toBeNull();
  });

  test('keeps a typed note when the user keeps editing', async () => {
    const { user } = await renderSheet();
    await user.paste(screen.getByLabelText('Note (optional)'), 'Two cubs');
    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Two cubs');
  });
});
