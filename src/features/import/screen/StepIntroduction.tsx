import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { spacing } from '@/core/theme/tokens';

export function StepIntroduction({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.introduction}>
      <AppText variant="headline" accessibilityRole="header">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
