import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTheme } from '@/core/theme/ThemeProvider';
import { spacing } from '@/core/theme/tokens';

import { formatCompactCount } from '../formatCompactCount';

const CORNER_RADIUS = 4;
const EMPTY_BAR_HEIGHT = 2;

interface MonthBarProps {
  count: number;
  height: number;
  initial: string;
  isSelected: boolean;
  isDimmed: boolean;
}

export function MonthBar({
  count,
  height,
  initial,
  isSelected,
  isDimmed,
}: MonthBarProps): ReactNode {
  const { formatNumber } = useTranslation();
  const { colors } = useTheme();
  const isEmpty = count === 0;
  const barHeight = isEmpty ? EMPTY_BAR_HEIGHT : Math.max(Math.round(height), CORNER_RADIUS);
  const textProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'onSurface' : 'onSurfaceVariant',
    align: 'center',
    // Twelve columns must fit side by side.
    maxFontSizeMultiplier: 1.2,
  } as const;

  return (
    <>
      {!isEmpty && (
        <AppText {...textProps} style={styles.count}>
          {formatCompactCount(count, formatNumber)}
        </AppText>
      )}
      <Svg width="100%" height={barHeight}>
        {/* The lower corners lie outside the viewport, so only the upper ones appear rounded. */}
        <Rect
          x="10%"
          width="80%"
          height={barHeight + CORNER_RADIUS}
          rx={isEmpty ? 0 : CORNER_RADIUS}
          fill={isEmpty ? colors.outlineVariant : colors.primary}
          opacity={isDimmed && !isEmpty ? 0.35 : 1}
        />
      </Svg>
      <AppText {...textProps} style={styles.initial}>
        {initial}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // Four characters are wider than a column on a small phone.
  count: { fontSize: 11, marginHorizontal: -spacing.sm },
  initial: { marginTop: spacing.xs },
});
