import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { MonthChart } from '@/features/map/chart/MonthChart';
import { sumMonthCounts } from '@/features/map/chart/sumMonthCounts';
import { useMonthCounts } from '@/features/map/chart/useMonthCounts';
import { MiniMap } from '@/features/map/MiniMap';

interface SightingDistributionProps {
  observationId: string;
  onOpenIn: () => void;
}

export function SightingDistribution({
  observationId,
  onOpenIn,
}: SightingDistributionProps): ReactNode {
  const { t } = useTranslation();
  const filter = { observationId };
  const { data: monthCounts } = useMonthCounts(filter);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('detail.stats.sightings')}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('map.openIn.title')}
            trailingIcon={ExternalLink}
            onPress={onOpenIn}
          />
        }
      />
      <Card>
        <MiniMap filter={filter} style={styles.map} />
        {monthCounts && (
          <View style={styles.chart}>
            <MonthChart counts={sumMonthCounts(monthCounts)} size="small" />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  map: { height: 176 },
  chart: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
