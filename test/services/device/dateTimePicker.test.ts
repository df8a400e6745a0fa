import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DialogDateTimePicker } from '@/services/dateTimePicker';
import { createDeviceDateTimePicker } from '@/services/device/dateTimePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTED_DATE = new Date('2026-06-02T07:12:00Z');
const SELECTED_TIME = new Date('2026-06-02T21:40:00Z');

/** A dialog without an entry in `selections` is dismissed. */
function openDialog(mode: 'date' | 'datetime', selections: { date?: Date; time?: Date }) {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation((options) => {
    const date = selections[options.mode ?? 'date'];
    if (date)
      options.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
    else options.onDismiss?.();
  });
  const picker = createDeviceDateTimePicker() as DialogDateTimePicker;
  return picker.openDialog({ mode, value: new Date('2026-06-14T07:12:00Z') });
}

test('Android prompts for the time on the selected date', async () => {
  expect(await openDialog('datetime', { date: SELECTED_DATE, time: SELECTED_TIME })).toBe(
    SELECTED_TIME,
  );
  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: 'time', value: SELECTED_DATE, timeZoneName: 'UTC' }),
  );
});

test('a date-only field skips the time dialog', async () => {
  expect(await openDialog('date', { date: SELECTED_DATE })).toBe(SELECTED_DATE);
});

test('dismissing the time dialog cancels the selection', async () => {
  expect(await openDialog('datetime', { date: SELECTED_DATE })).toBeNull();
});
