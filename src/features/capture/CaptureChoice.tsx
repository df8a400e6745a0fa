import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconComponent } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, spacing } from '@/core/theme/tokens';

const ICON_SIZE = 28;

interface CaptureChoiceProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function CaptureChoice({
  icon,
  label,
  onPress,
  isPrimary = false,
  disabled = false,
  loading = false,
}: CaptureChoiceProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const enabledColor = isPrimary ? 'onPrimary' : 'primary';
  const color = disabled ? 'onSurfaceVariant' : enabledColor;

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.choice, isPrimary && styles.primary, disabled && styles.disabled]}
    >
      {loading ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon icon={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText variant="button" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    width: '100%',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 92,
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  spinner: { height: ICON_SIZE },
}));
