import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SightingFields } from '@/features/sighting/SightingFields';
import { createPhotoSightingForm, createSightingForm } from '@/features/sighting/sightingForm';
import type { Settings } from '@/types/settings';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { enterPosition, openManualEntry } from '@test/support/positionSteps';
import { advanceTime, renderInApp } from '@test/support/renderApp';

const EMPTY_METADATA = {
  position: null,
  accuracyM: null,
  capturedAt: null,
  utcOffsetMinutes: null,
};
const PARIS_METADATA = { ...EMPTY_METADATA, position: { lat: 48.8566, lon: 2.3522 } };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function renderFields(initialValue = createSightingForm(null), settings?: Partial<Settings>) {
  const onKeepAsDraft = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    return <SightingFields value={value} onChange={setValue} onKeepAsDraft={onKeepAsDraft} />;
  }
  return { onKeepAsDraft, ...(await renderInApp(<Form />, { services, settings })) };
}

describe('automatic position', () => {
  test('shows the fix with its accuracy', async () => {
    await renderFields();
    expect(screen.getByText('46.94800, 7.44740')).toBeOnTheScreen();
    expect(screen.getByText('GPS, ±6 m')).toBeOnTheScreen();
  });

  test('accepts a fix worse than 100 m with a warning after 15 s', async () => {
    services.location.emitFix({ accuracyM: 180 });
    await renderFields();
    expect(screen.queryByText(/This position is imprecise/)).toBeNull();
    await advanceTime(15_000);
    expect(screen.getByRole('alert', { name: /This position is imprecise/ })).toBeOnTheScreen();
    expect(screen.getByText('GPS, ±180 m')).toBeOnTheScreen();
  });

  test('"Locate again" replaces a poor fix', async () => {
    services.location.emitFix({ accuracyM: 180 });
    const { user } = await renderFields();
    await advanceTime(20_000);
    act(() => services.location.emitFix({ accuracyM: 8 }));
    await user.press(screen.getByRole('button', { name: 'Locate again' }));
    expect(screen.getByText('GPS, ±8 m')).toBeOnTheScreen();
  });

  test('offers "Keep as draft" after 15 s without a fix', async () => {
    services.location.fix = null;
    const { user, onKeepAsDraft } = await renderFields();
    await advanceTime(15_000);
    await user.press(screen.getByRole('button', { name: 'Keep as draft' }));
    expect(onKeepAsDraft).toHaveBeenCalledTimes(1);
  });

  test('keeps watching after it reports no signal', async () => {
    services.location.fix = null;
    await renderFields();
    await advanceTime(20_000);
    expect(screen.getByRole('alert', { name: /No GPS signal yet/ })).toBeOnTheScreen();
    act(() => services.location.emitFix({ accuracyM: 25 }));
    expect(screen.getByText('GPS, ±25 m')).toBeOnTheScreen();
  });

  test('an old draft takes the current position only on request', async () => {
    const { user } = await renderFields({
      ...createSightingForm(null),
      searchStartedAt: Date.now() - 3_600_000,
    });
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Use my current position' }));
    expect(screen.getByText('GPS, ±6 m')).toBeOnTheScreen();
  });
});

describe('restricted access', () => {
  test('a denied permission shows a banner and opens manual entry', async () => {
    services.location.permission.status = 'denied';
    await renderFields();
    expect(screen.getByRole('alert', { name: /Location is off for Dryas/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  test('manual entry stays closed after the user closes it', async () => {
    services.location.permission.status = 'denied';
    const { user } = await renderFields();
    await user.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(20_000);
    expect(screen.queryByLabelText('Latitude')).toBeNull();
  });

  test('disabled location services have their own message', async () => {
    services.location.isServiceEnabled = false;
    await renderFields();
    expect(screen.getByRole('alert', { name: /Location services are off/ })).toBeOnTheScreen();
  });

  test('approximate access has its own message', async () => {
    services.location.isApproximate = true;
    services.location.emitFix({ accuracyM: 2000 });
    await renderFields();
    expect(screen.getByRole('alert', { name: /Approximate location only/ })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a photo without a position gets the device fix and a label', async () => {
    await renderFields(createPhotoSightingForm(EMPTY_METADATA, null));
    expect(screen.getByText('GPS, ±6 m')).toBeOnTheScreen();
    expect(screen.getByText('No position in this photo')).toBeOnTheScreen();
  });

  test('a photo without a date is labelled', async () => {
    await renderFields(createPhotoSightingForm(EMPTY_METADATA, null));
    expect(screen.getByText(/^No date in this photo/)).toBeOnTheScreen();
  });

  test('a photo with a position starts no watch', async () => {
    await renderFields(createPhotoSightingForm(PARIS_METADATA, null));
    expect(screen.getByText('From photo')).toBeOnTheScreen();
    expect(services.location.getWatchCount()).toBe(0);
  });
});

test('LV95 falls back to WGS84 with a note outside Switzerland', async () => {
  await renderFields(createPhotoSightingForm(PARIS_METADATA, null), { coordFormat: 'lv95' });
  expect(screen.getByText('48.85660, 2.35220')).toBeOnTheScreen();
  expect(screen.getByText(/Outside the Swiss grid/)).toBeOnTheScreen();
});

test('a typed LV95 position redisplays with the same whole metres', async () => {
  const { user } = await renderFields(undefined, { coordFormat: 'lv95' });
  await openManualEntry(user);
  await enterPosition(user, { easting: '2500001', northing: '1118003' });
  expect(screen.getByText('2 500 001 / 1 118 003')).toBeOnTheScreen();
});

test('confirming unchanged coordinates keeps the fix', async () => {
  const { user } = await renderFields();
  await openManualEntry(user);
  await user.press(screen.getByRole('button', { name: 'Use this position' }));
  expect(screen.getByText('GPS, ±6 m')).toBeOnTheScreen();
});

test('a system dialog sets the date and time', async () => {
  services.dateTimePicker = {
    presentation: 'dialog',
    openDialog: async () => new Date('2026-06-02T21:40:00Z'),
  };
  const { user } = await renderFields();
  await user.press(screen.getByRole('button', { name: /^Date and time/ }));
  expect(await screen.findByText('2 June 2026, 21:40')).toBeOnTheScreen();
});

test('"Today" becomes "Yesterday" when the app returns on the next day', async () => {
  await renderFields();
  jest.setSystemTime(new Date('2026-06-15T08:00:00+02:00'));
  await act(async () => services.appState.setForeground(true));
  expect(screen.getByText('Yesterday, 07:12')).toBeOnTheScreen();
});
