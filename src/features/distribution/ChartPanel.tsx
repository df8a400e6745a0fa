import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SelectField } from '@/components/form/SelectField';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { MonthCount } from '@/db/distribution/monthCounts';
import type { Period } from '@/db/distribution/pinQueries';
import { MonthChart } from '@/features/map/chart/MonthChart';
import { sumMonthCounts } from '@/features/map/chart/sumMonthCounts';
import type { ObservationFilter } from '@/types/observation';

import { useChartSummary } from './useChartSummary';

const ALL_YEARS = 'all';

/** Below this window height, the large chart would leave too little height for the map. */
const MIN_HEIGHT_FOR_LARGE_CHART = 700;

interface ChartPanelProps {
  filter: ObservationFilter;
  monthCounts: readonly MonthCount[];
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function ChartPanel({
  filter,
  monthCounts,
  period,
  onChangePeriod,
}: ChartPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const largeChartSize = useBreakpoint().isWide ? 'extraLarge' : 'large';
  const counts = sumMonthCounts(monthCounts, period.year);
  const summary = useChartSummary(filter, period, counts);
  const years = [...new Set(monthCounts.map(({ year }) => year))].reverse();

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AppText
          variant="section"
          accessibilityRole="header"
          maxFontSizeMultiplier={1.5}
          style={styles.flexible}
        >
          {t('distribution.chartTitle')}
        </AppText>
        <SelectField
          variant="chip"
          label={t('distribution.year')}
          options={[
            { value: ALL_YEARS, label: t('distribution.allYears') },
            ...years.map((year) => ({ value: year, label: year })),
          ]}
          value={period.year ?? ALL_YEARS}
          onChange={(value) =>
            onChangePeriod({ ...period, year: value === ALL_YEARS ? null : value })
          }
        />
      </View>
      <View style={styles.summaryRow}>
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.flexible}>
          {summary}
        </AppText>
        {period.month !== null && (
          <Button
            variant="text"
            size="small"
            label={t('distribution.allMonths')}
            onPress={() => onChangePeriod({ ...period, month: null })}
          />
        )}
      </View>
      <MonthChart
        counts={counts}
        size={height >= MIN_HEIGHT_FOR_LARGE_CHART ? largeChartSize : 'small'}
        selectedMonth={period.month}
        onSelectMonth={(month) => onChangePeriod({ ...period, month })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // As tall as its button, so that selecting a month does not resize the map.
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.chip,
  },
  flexible: { flex: 1 },
});
