import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/core/theme/colors';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { getHitSlop, Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'tonal' | 'outline' | 'text' | 'destructive' | 'destructiveTonal';
type ButtonSize = 'large' | 'medium' | 'small';

const VARIANTS: Record<ButtonVariant, { contentColor: ColorToken; defaultSize: ButtonSize }> = {
  primary: { contentColor: 'onPrimary', defaultSize: 'large' },
  destructive: { contentColor: 'onError', defaultSize: 'large' },
  destructiveTonal: { contentColor: 'error', defaultSize: 'medium' },
  tonal: { contentColor: 'primary', defaultSize: 'medium' },
  outline: { contentColor: 'primary', defaultSize: 'medium' },
  text: { contentColor: 'primary', defaultSize: 'medium' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: ButtonSize;
  trailingIcon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const resolvedSize = size ?? VARIANTS[variant].defaultSize;
  const contentColor = disabled ? 'onSurfaceVariant' : VARIANTS[variant].contentColor;
  const iconSize = resolvedSize === 'small' ? 16 : 20;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={getHitSlop(styles[resolvedSize].minHeight)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[resolvedSize],
        styles[variant],
        variant === 'text' && resolvedSize === 'small' && styles.inline,
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !loading && <Icon icon={icon} size={iconSize} color={contentColor} />}
      <AppText
        variant={resolvedSize === 'large' ? 'buttonLarge' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  large: { minHeight: sizes.primaryAction },
  medium: { minHeight: sizes.touchTarget },
  small: {
    minHeight: sizes.chip,
    minWidth: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  primary: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.error },
  destructiveTonal: { backgroundColor: colors.errorContainer },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
  text: { paddingHorizontal: spacing.md },
  inline: { paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.surfaceVariant },
}));
