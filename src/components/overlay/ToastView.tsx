import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { motion, radius, sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import { type Toast, useToastStore } from '@/stores/toastStore';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const TONE_ICONS = { success: Check, error: CircleAlert, info: Info };

interface ToastViewProps {
  toast: Toast;
}

export function ToastView({ toast }: ToastViewProps): ReactNode {
  const { message, tone = 'success', action } = toast;
  const styles = useStyles();
  const { hasLargeFont } = useBreakpoint();
  const dismissToast = useToastStore((state) => state.dismissToast);
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [dismissToast, durationMs]);

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.shortMs)}
      style={[styles.toast, !hasLargeFont && styles.row, !action && styles.passive]}
    >
      {!hasLargeFont && <Icon icon={TONE_ICONS[tone]} color="onInverseSurface" />}
      <AppText
        variant="secondary"
        color="onInverseSurface"
        accessibilityRole="alert"
        style={[styles.message, !hasLargeFont && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          hitSlop={spacing.md}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={hasLargeFont ? styles.stackedAction : styles.rowAction}
        >
          <AppText variant="label" color="onInverseSurface">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.primaryAction,
    paddingHorizontal: sizes.listRowInset,
    backgroundColor: colors.inverseSurface,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.sm },
  rowMessage: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end', paddingBottom: spacing.md },
  rowAction: { alignSelf: 'stretch', justifyContent: 'center', maxWidth: '45%' },
}));
