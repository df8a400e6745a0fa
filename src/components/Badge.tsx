import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  overPhoto: { foreground: 'onPhotoOverlay', background: 'photoOverlay' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: keyof typeof TONES;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon,
  tone = 'primary',
  accessibilityLabel,
  style,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        accessibilityLabel={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
