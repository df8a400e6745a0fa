import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { Button, type ButtonAction, type ButtonVariant } from '../Button';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useAnnouncement } from '../useAnnouncement';
import { type OverlayProps, Portal } from './Portal';
import { Scrim } from './Scrim';
import { useLayerTransition } from './useLayerTransition';

export interface DialogAction extends ButtonAction {
  /** Defaults to `primary` for the first action and to `outline` for the others. */
  variant?: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
}

interface ConfirmDialogProps extends OverlayProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** An action does not call `onClose`, so the dialog can stay open while the action runs. */
  actions: readonly DialogAction[];
  /** The label of the last button, which calls `onClose`. */
  cancelLabel?: string;
}

export function ConfirmDialog({ visible, ...dialogProps }: ConfirmDialogProps): ReactNode {
  if (!visible) {
    return null;
  }

  return (
    <Portal onClose={dialogProps.onClose}>
      <Dialog {...dialogProps} />
    </Portal>
  );
}

function Dialog({
  title,
  message,
  children,
  actions,
  cancelLabel,
  onClose,
}: Omit<ConfirmDialogProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.lg;
  const marginBottom = useBottomPadding();
  const progress = useLayerTransition();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [0.05, 1]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Scrim onPress={onClose} />
      <Animated.View
        role="alertdialog"
        style={[styles.panel, { marginTop, marginBottom }, animatedStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText variant="section" accessibilityRole="header">
            {title}
          </AppText>
          {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions.map(({ variant, ...action }, index) => (
              <Button
                key={index}
                {...action}
                variant={variant ?? (index === 0 ? 'primary' : 'outline')}
                size="large"
                style={styles.action}
              />
            ))}
            <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} variant="text" />
          </View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.sheet,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
  action: { paddingHorizontal: spacing.sm },
}));
