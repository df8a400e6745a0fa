import type { ComponentType } from 'react';

/** `value` and every result hold the wall-clock reading in their UTC fields. */
export interface DateTimePickerOptions {
  mode: 'date' | 'datetime';
  value: Date;
}

export interface DateTimePickerViewProps extends DateTimePickerOptions {
  onChange: (value: Date) => void;
}

/** A view that the app places in its own sheet. */
export interface InlineDateTimePicker {
  presentation: 'inline';
  View: ComponentType<DateTimePickerViewProps>;
}

export interface DialogDateTimePicker {
  presentation: 'dialog';
  /** Resolves to null when the user cancels. */
  openDialog: (options: DateTimePickerOptions) => Promise<Date | null>;
}

export type DateTimePicker = InlineDateTimePicker | DialogDateTimePicker;
