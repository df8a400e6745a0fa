import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorToken } from '@/core/theme/colors';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes } from '@/core/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { getHitSlop, Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'onSurface',
  outlined: 'onSurface',
  tonal: 'primary',
  overPhoto: 'onPhotoOverlay',
} satisfies Record<string, ColorToken>;

const DIMENSIONS = {
  small: { sideLength: 24, iconSize: 16, borderRadius: radius.chip },
  medium: { sideLength: sizes.touchTarget, iconSize: 22, borderRadius: radius.control },
  large: { sideLength: sizes.primaryAction, iconSize: 24, borderRadius: radius.control },
};

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: keyof typeof DIMENSIONS;
  color?: ColorToken;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = 'medium',
  color,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { sideLength, iconSize, borderRadius } = DIMENSIONS[size];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      hitSlop={getHitSlop(sideLength)}
      onPress={() => onPress()}
      pressedStyle={variant === 'plain' ? styles.plainPressed : undefined}
      style={[
        styles.button,
        { width: sideLength, height: sideLength, borderRadius },
        variant !== 'plain' && styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} size={iconSize} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plainPressed: { backgroundColor: colors.pressed },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
  tonal: { backgroundColor: colors.primaryContainer },
  overPhoto: { backgroundColor: colors.photoOverlay },
  disabled: { opacity: 0.4 },
}));
