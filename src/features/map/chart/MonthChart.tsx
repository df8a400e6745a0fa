import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { MonthBar } from './MonthBar';

const MAX_BAR_HEIGHTS = { small: 32, large: 96, extraLarge: 280 };

interface MonthChartProps {
  /** Twelve counts, January first. */
  counts: readonly number[];
  size: keyof typeof MAX_BAR_HEIGHTS;
  /** From 1 to 12. */
  selectedMonth?: number | null;
  /** Receives null when the selected month is pressed again. */
  onSelectMonth?: (month: number | null) => void;
}

export function MonthChart({
  counts,
  size,
  selectedMonth = null,
  onSelectMonth,
}: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const { monthNames, monthInitials } = useDateFormatter();
  const maxCount = Math.max(1, ...counts);

  function renderMonth(count: number, index: number): ReactNode {
    const month = index + 1;
    const isSelected = month === selectedMonth;
    const label = `${monthNames[index]}, ${t('common.sightingCount', { count })}`;
    const bar = (
      <MonthBar
        count={count}
        height={(count / maxCount) * MAX_BAR_HEIGHTS[size]}
        initial={monthInitials[index] ?? ''}
        isSelected={isSelected}
        isDimmed={selectedMonth !== null && !isSelected}
      />
    );

    return onSelectMonth ? (
      <Touchable
        key={month}
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={() => onSelectMonth(isSelected ? null : month)}
        style={styles.month}
      >
        {bar}
      </Touchable>
    ) : (
      <View key={month} accessible role="img" accessibilityLabel={label} style={styles.month}>
        {bar}
      </View>
    );
  }

  return <View style={styles.chart}>{counts.map(renderMonth)}</View>;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  month: { flex: 1, justifyContent: 'flex-end' },
});
