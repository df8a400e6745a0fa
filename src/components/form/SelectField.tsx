import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/core/theme/tokens';

import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import { DialogSelect } from './DialogSelect';
import { Field } from './Field';
import { FieldValue } from './FieldValue';
import type { SelectionProps } from './selection';
import { WheelSelect } from './WheelSelect';

const TRIGGER_RADII = { field: radius.control, row: 0, chip: radius.chip };

interface SelectFieldProps<Value> extends SelectionProps<Value> {
  label: string;
  variant?: 'field' | 'row' | 'chip';
  error?: string;
}

/** Shows the selected option and opens the platform's picker. */
export function SelectField<Value extends string>({
  variant = 'field',
  error,
  ...selectProps
}: SelectFieldProps<Value>): ReactNode {
  const { label, options, value } = selectProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const triggers = {
    field: (
      <FieldValue value={selectedLabel} trailingIcon={ChevronDown} isInvalid={Boolean(error)} />
    ),
    row: <ListRow title={label} value={selectedLabel} showChevron />,
    chip: (
      <View style={styles.chip}>
        <Chip label={selectedLabel} variant="dropdown" />
      </View>
    ),
  };

  return (
    <Field label={variant === 'field' ? label : undefined} error={error}>
      {Platform.OS === 'ios' ? (
        <WheelSelect {...selectProps} selectedLabel={selectedLabel}>
          {triggers[variant]}
        </WheelSelect>
      ) : (
        <DialogSelect {...selectProps} borderRadius={TRIGGER_RADII[variant]}>
          {triggers[variant]}
        </DialogSelect>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The native picker has no `hitSlop`, so the chip is stretched to a full touch target.
  chip: { flexDirection: 'row', minHeight: sizes.touchTarget },
});
