import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

import type { SelectionProps } from './selection';

interface DialogSelectProps<Value> extends SelectionProps<Value> {
  label: string;
  /** The corner radius of `children`. */
  borderRadius: number;
  children: ReactNode;
}

/**
 * Android's picker opens its own dialog but cannot be styled, so `children` cover it and let touches
 * through. An `opacity` of 0 would hide the picker from TalkBack.
 */
export function DialogSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  borderRadius,
  children,
}: DialogSelectProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.container, { borderRadius }]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(nextValue) => onChange(nextValue)}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      <View aria-hidden style={styles.cover}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  picker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderWidth: 0,
  },
  cover: { backgroundColor: colors.surface, pointerEvents: 'none' },
}));
