import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { DryasMark } from './DryasMark';
import { Icon, type IconComponent } from './Icon';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the Dryas mark. */
  icon?: IconComponent;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      <View style={styles.illustration}>
        {icon ? (
          <View style={styles.iconTile}>
            <Icon icon={icon} size={36} color="primary" />
          </View>
        ) : (
          <DryasMark size={120} />
        )}
      </View>
      <AppText variant="headline" align="center" accessibilityRole="header">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 420,
    padding: spacing.xxl,
  },
  narrowContent: { padding: spacing.lg },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
  iconTile: {
    padding: spacing.xl,
    backgroundColor: colors.primaryContainer,
    borderRadius: radius.sheet,
  },
  action: { marginTop: spacing.lg },
}));
