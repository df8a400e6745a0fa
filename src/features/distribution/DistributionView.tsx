import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { MonthCount } from '@/db/distribution/monthCounts';
import { ALL_TIME } from '@/db/distribution/pinQueries';
import { useMonthCounts } from '@/features/map/chart/useMonthCounts';
import type { ObservationFilter } from '@/types/observation';

import { ChartPanel } from './ChartPanel';
import { DistributionMap } from './DistributionMap';

export function DistributionView({ filter }: { filter: ObservationFilter }): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useMonthCounts(filter);

  function renderContent(monthCounts: MonthCount[]): ReactNode {
    if (monthCounts.length === 0) {
      return (
        <EmptyState
          icon={MapPinOff}
          title={t('distribution.empty.title')}
          message={t('distribution.empty.message')}
        />
      );
    }
    return <MapWithChart filter={filter} monthCounts={monthCounts} />;
  }

  return <QueryContent query={countsQuery}>{renderContent}</QueryContent>;
}

interface MapWithChartProps {
  filter: ObservationFilter;
  monthCounts: MonthCount[];
}

function MapWithChart({ filter, monthCounts }: MapWithChartProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useBreakpoint().isWide || width > height;
  const [selectedPeriod, setSelectedPeriod] = useState(ALL_TIME);
  // The last sighting of the selected year may have been deleted since.
  const isYearRecorded = monthCounts.some(({ year }) => year === selectedPeriod.year);
  const period = isYearRecorded ? selectedPeriod : { ...selectedPeriod, year: null };

  return (
    <View style={[styles.layout, isSideBySide && styles.row, { paddingBottom: insets.bottom }]}>
      <View style={styles.layout}>
        <DistributionMap filter={filter} period={period} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={isSideBySide ? styles.sidePanel : styles.bottomPanel}
      >
        <ChartPanel
          filter={filter}
          monthCounts={monthCounts}
          period={period}
          onChangePeriod={setSelectedPeriod}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: {
    flexGrow: 0,
    width: 380,
    maxWidth: '45%',
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
  bottomPanel: {
    flexGrow: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
