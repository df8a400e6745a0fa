import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import { radius, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { getHitSlop, Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  warning: { foreground: 'warning', background: 'warningContainer', defaultIcon: TriangleAlert },
  error: { foreground: 'error', background: 'errorContainer', defaultIcon: CircleAlert },
  info: { foreground: 'primary', background: 'primaryContainer', defaultIcon: Info },
} as const;

interface BannerProps {
  message: string;
  /** A bold sentence in front of `message`. */
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  actions?: readonly Omit<ButtonAction, 'icon'>[];
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  actions = [],
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, defaultIcon } = TONES[tone];
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? defaultIcon} color={foreground} />
      <View style={styles.body}>
        <AppText variant="secondary" color={foreground} accessibilityRole="alert">
          {title ? <AppText variant="label">{title} </AppText> : null}
          <AppText>{message}</AppText>
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                hitSlop={getHitSlop(sizes.chip)}
                onPress={() => onPress()}
                style={styles.action}
              >
                <AppText variant="label" color={foreground} style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  body: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
  action: {
    justifyContent: 'center',
    minHeight: sizes.chip,
    minWidth: sizes.chip,
    maxWidth: '100%',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
