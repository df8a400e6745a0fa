import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import { listSightings } from '@/db/sightings/sightingQueries';
import { SightingSheet } from '@/features/sighting/SightingSheet';
import type { SightingInput } from '@/types/sighting';
import { createFakeServices } from '@test/fakes/createFakeServices';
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
  const readSightings = async () => (await listSightings(database, id)).items;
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

  async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
  return { user, database, services, original, readSightings, pressButton };
}

describe('adding', () => {
  test('saves a sighting now and here, with its count and note', async () => {
    const { user, pressButton, readSightings } = await renderSheet();
    await pressButton('Increase Count');
    await user.paste(screen.getByLabelText('Note (optional)'), 'With a vole ');
    await pressButton('Save sighting');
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
    const { pressButton, readSightings, original } = await renderSheet();
    await pressButton('Save sighting');
    await pressButton('Undo');
    expect(await readSightings()).toEqual([original]);
  });

  test('stops the watch after saving', async () => {
    const { pressButton, services } = await renderSheet();
    await pressButton('Save sighting');
    await advanceTime(1000);
    await advanceTime(2000);
    expect(services.location.getWatchCount()).toBe(0);
  });

  test('refuses to save without a position', async () => {
    const services = createFakeServices();
    services.location.fix = null;
    const { pressButton, readSightings } = await renderSheet({ services });
    await pressButton('Save sighting');
    expect(screen.getByText(/A sighting needs a position/)).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('refuses a future time', async () => {
    const { user, pressButton, readSightings } = await renderSheet();
    await changeDateTime(user, '2026-06-14T07:20:00');
    await pressButton('Save sighting');
    expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('a failed save is reported and can be retried', async () => {
    const { database, pressButton, readSightings } = await renderSheet();
    jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('Write failed.'));
    await pressButton('Save sighting');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await pressButton('Save sighting');
    expect(await readSightings()).toHaveLength(2);
  });
});

describe('"Were you here?"', () => {
  async function saveWithEarlierDate(options?: Parameters<typeof renderSheet>[0]) {
    const sheet = await renderSheet(options);
    await changeDateTime(sheet.user, '2026-06-10T18:00:00');
    await sheet.pressButton('Save sighting');
    return sheet;
  }

  test('is asked before a sighting with an edited date is saved', async () => {
    const { readSightings } = await saveWithEarlierDate();
    expect(screen.getByText('Were you here?')).toBeOnTheScreen();
    expect(await readSightings()).toHaveLength(1);
  });

  test('saves the current position', async () => {
    const { pressButton, readSightings } = await saveWithEarlierDate();
    await pressButton('Use my current position');
    expect((await readSightings())[0]).toMatchObject({ lat: 46.948, source: 'gps' });
  });

  test('saves the previous sighting’s position as a manual one', async () => {
    const { pressButton, readSightings } = await saveWithEarlierDate();
    await pressButton('Same as the previous sighting');
    expect((await readSightings())[0]).toMatchObject({
      lat: 46.5,
      lon: 8,
      source: 'manual',
      accuracyM: null,
    });
  });

  test('saves a position from the map', async () => {
    const { services, pressButton, readSightings } = await saveWithEarlierDate();
    await pressButton('Choose on the map');
    await tapMap(services, { lat: 47.1, lon: 9.2 });
    await pressButton('Use this position');
    expect((await readSightings())[0]).toMatchObject({ lat: 47.1, lon: 9.2, source: 'manual' });
  });

  test('lets a saved sighting keep its position', async () => {
    const { pressButton, readSightings } = await saveWithEarlierDate({ isEditing: true });
    await pressButton('Yes, keep this position');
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
    const { user, pressButton, readSightings, original } = await renderSheet({
      isEditing: true,
      sighting,
    });
    await user.paste(screen.getByLabelText('Note (optional)'), 'Limping');
    await pressButton('Save sighting');
    expect(await readSightings()).toEqual([
      { ...original, note: 'Limping', updatedAt: expect.any(String) },
    ]);
  });
});

describe('closing', () => {
  test('does not ask when only a fix has arrived', async () => {
    const { pressButton } = await renderSheet();
    await pressButton('Close');
    expect(screen.queryByText(/Add sighting|Discard your changes/)).toBeNull();
  });

  test('keeps a typed note when the user keeps editing', async () => {
    const { user, pressButton } = await renderSheet();
    await user.paste(screen.getByLabelText('Note (optional)'), 'Two cubs');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Two cubs');
  });
});
