import { TextInput } from 'react-native';

import { convertToUtcDate } from '@/core/datetime/observedAt';
import type { DateTimePicker, DateTimePickerViewProps } from '@/services/dateTimePicker';

export const PICKER_INPUT_LABEL = 'Date picker input';

function PickerInput({ onChange }: DateTimePickerViewProps) {
  return (
    <TextInput
      accessibilityLabel={PICKER_INPUT_LABEL}
      onChangeText={(text) => onChange(convertToUtcDate(text))}
    />
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', View: PickerInput };
}
