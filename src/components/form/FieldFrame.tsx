import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes } from '@/core/theme/tokens';

interface FieldFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The box of an input. Its border is a separate view, so a wider border moves no text. */
export function FieldFrame({ children, isFocused, isInvalid, style }: FieldFrameProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {children}
      <View style={[styles.border, isFocused && styles.focused, isInvalid && styles.invalid]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error },
}));
