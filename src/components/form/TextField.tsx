import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { fontFamilies } from '@/core/theme/typography';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the field without a message, for an error that several fields share. */
  invalid?: boolean;
  hint?: string;
  mono?: boolean;
  /** Gives a multiline input the initial height of a paragraph. */
  tall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  invalid = false,
  hint,
  mono = false,
  tall = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={hideLabel ? undefined : label} error={error} hint={hint} style={style}>
      <FieldFrame isFocused={isFocused} isInvalid={invalid || Boolean(error)}>
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          // iOS scrolls the form to the cursor only if a multiline input does not scroll itself.
          scrollEnabled={false}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            mono && styles.mono,
            inputProps.multiline && styles.multiline,
            tall && styles.tall,
          ]}
        />
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: sizes.input, paddingHorizontal: sizes.listRowInset },
  mono: { fontFamily: fontFamilies.mono },
  multiline: {
    minHeight: 76,
    paddingVertical: sizes.listRowInset,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 168 },
});
