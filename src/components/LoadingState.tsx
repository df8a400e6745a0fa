import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTheme } from '@/core/theme/ThemeProvider';
import { spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { useHasElapsed } from './useHasElapsed';

/** Most local reads finish sooner, and a spinner that appears for one frame looks like a fault. */
const SPINNER_DELAY_MS = 300;

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS);

  if (!isSpinnerVisible) {
    return <View style={styles.container} />;
  }

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={message ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator size="large" color={colors.primary} />
      {message !== undefined && (
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 140,
    padding: spacing.xl,
  },
});
