import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { motion, radius, sizes, spacing } from '@/core/theme/tokens';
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
      style={[styles.toast, !action && styles.passive]}
    >
      <Icon icon={TONE_ICONS[tone]} color="onInverseSurface" />
      <AppText
        variant="secondary"
        color="onInverseSurface"
        accessibilityRole="alert"
        style={styles.message}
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
          style={styles.action}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.primaryAction,
    paddingHorizontal: sizes.listRowInset,
    backgroundColor: colors.inverseSurface,
    borderRadius: radius.control,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', maxWidth: '45%' },
}));
