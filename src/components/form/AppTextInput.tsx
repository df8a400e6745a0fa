import { type ReactNode, type Ref, startTransition, useOptimistic } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { getMaxFontScale, typography } from '@/core/theme/typography';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A themed, borderless, controlled TextInput. */
export function AppTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const styles = useStyles();
  // Through a Portal, `value` arrives one commit after the keystroke. TextInput would write the
  // stale `value` to the native field in that commit and move the cursor.
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChangeText(text: string): void {
    startTransition(() => setOptimisticValue(text));
    onChangeText(text);
  }

  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionHandleColor={colors.primary}
      {...inputProps}
      value={optimisticValue}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No `lineHeight`: on iOS it shifts the text of a single-line input downwards.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    padding: 0,
  },
}));
