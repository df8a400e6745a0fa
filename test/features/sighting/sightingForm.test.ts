import * as v from 'valibot';

import {
  convertToSightingForm,
  createPhotoSightingForm,
  createSightingForm,
  needsPositionConfirmation,
  sightingFormSchema,
} from '@/features/sighting/sightingForm';
import { buildSighting } from '@test/support/factories';
import { TEST_NOW } from '@test/support/testClock';

const FIX = { lat: 46.948, lon: 7.4474, accuracyM: 6, timestamp: TEST_NOW };
const PHOTO = {
  position: { lat: 35.6, lon: 139.7 },
  accuracyM: 12,
  capturedAt: '2025-04-02T10:00:00',
  utcOffsetMinutes: 540,
};

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a form value survives JSON and its schema', () => {
  const value = createSightingForm(FIX);
  expect(v.parse(sightingFormSchema, JSON.parse(JSON.stringify(value)))).toEqual(value);
});

test('the schema rejects an invalid time', () => {
  expect(v.is(sightingFormSchema, { ...createSightingForm(FIX), observedAt: '14.6.2026' })).toBe(
    false,
  );
});

test('a photo’s position and time take precedence over the device’s', () => {
  expect(createPhotoSightingForm(PHOTO, FIX)).toMatchObject({
    observedAt: '2025-04-02T10:00:00',
    utcOffsetMinutes: 540,
    position: { lat: 35.6, lon: 139.7, accuracyM: 12, source: 'exif' },
  });
});

test('a photo without a date takes the current time', () => {
  expect(createPhotoSightingForm({ ...PHOTO, capturedAt: null }, FIX)).toMatchObject({
    observedAt: '2026-06-14T07:12:00',
    utcOffsetMinutes: 120,
  });
});

describe('needsPositionConfirmation', () => {
  test.each([
    ['2026-06-14T07:02:00', false],
    ['2026-06-14T07:01:59', true],
  ])('for a sighting at %s with a fix at 07:12 is %s', (observedAt, expected) => {
    expect(needsPositionConfirmation({ ...createSightingForm(FIX), observedAt })).toBe(expected);
  });

  test('is true for an old photo with the device’s fix', () => {
    expect(
      needsPositionConfirmation(createPhotoSightingForm({ ...PHOTO, position: null }, FIX)),
    ).toBe(true);
  });

  test('is false for an old photo with its own position', () => {
    expect(needsPositionConfirmation(createPhotoSightingForm(PHOTO, FIX))).toBe(false);
  });

  test('is false for a draft that is saved hours later', () => {
    const value = createSightingForm(FIX);
    jest.advanceTimersByTime(5 * 3_600_000);
    expect(needsPositionConfirmation(value)).toBe(false);
  });

  test('is true for a saved GPS sighting whose date was edited', () => {
    const value = convertToSightingForm(buildSighting());
    expect(needsPositionConfirmation({ ...value, observedAt: '2026-04-01T09:00:00' })).toBe(true);
  });
});

test('a new sighting has no count', () => {
  expect(createSightingForm(FIX).individualCount).toBeNull();
});
