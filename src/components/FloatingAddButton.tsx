import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { Icon } from './Icon';
import { useToastClearance } from './overlay/useToastClearance';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingAddButton({
  accessibilityLabel,
  onPress,
}: FloatingAddButtonProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();
  // On a phone the navigation bar below the button covers the bottom inset; a tablet has none.
  const bottom = spacing.lg + (isTablet ? insets.bottom : 0);
  useToastClearance(
    isTablet
      ? { bottom: bottom + sizes.floatingButton }
      : { right: sizes.floatingButton + spacing.md },
  );

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      pressedStyle={styles.pressed}
      style={[styles.button, { bottom, right: spacing.lg + insets.right }]}
    >
      <Icon icon={Plus} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: sizes.floatingButton / 2,
  },
  pressed: { transform: [{ scale: 0.92 }] },
}));
