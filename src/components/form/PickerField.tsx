import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Touchable } from '../Touchable';
import { FieldValue, type FieldValueProps } from './FieldValue';

interface PickerFieldProps extends Omit<FieldValueProps, 'trailingIcon'> {
  /** Read by screen readers only. */
  label: string;
  placeholder: string;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerField({ label, onPress, ...valueProps }: PickerFieldProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={valueProps.value ?? valueProps.placeholder}
      onPress={() => onPress()}
    >
      <FieldValue {...valueProps} trailingIcon={ChevronRight} />
    </Touchable>
  );
}
