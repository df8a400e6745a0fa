import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 / 0 for an empty job, counts as 0. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    backgroundColor: colors.outlineVariant,
    borderRadius: 2,
  },
  indicator: { height: 6, backgroundColor: colors.primary },
}));
