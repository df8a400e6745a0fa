import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { ObservationDetail } from '@/types/observation';

/** With larger text, the three cells are stacked. */
const MAX_ROW_FONT_SCALE = 1.3;

export function SightingStats({ observation }: { observation: ObservationDetail }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { formatDay } = useDateFormatter();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useBreakpoint();
  const cells = [
    { label: t('detail.stats.sightings'), value: formatNumber(observation.sightingCount) },
    { label: t('detail.stats.first'), value: formatDay(observation.firstObservedAt) },
    { label: t('detail.stats.last'), value: formatDay(observation.lastObservedAt) },
  ];

  return (
    <Card style={[styles.card, fontScale <= MAX_ROW_FONT_SCALE && styles.row]}>
      {cells.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[
            styles.cell,
            isNarrow && styles.narrowCell,
            value.includes(' ') && styles.wrappingCell,
          ]}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant="tile" style={isNarrow && styles.narrowValue}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gaps show the card's background, which divides the cells in either direction.
  card: { gap: 1, backgroundColor: colors.outlineVariant },
  row: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  narrowCell: { paddingHorizontal: spacing.sm },
  narrowValue: { fontSize: 15 },
  // A cell that shrinks would break a one-word value inside the word.
  wrappingCell: { flexShrink: 1 },
}));
