import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes } from '@/core/theme/tokens';
import type { ObservationDetail } from '@/types/observation';

export function SightingStats({ observation }: { observation: ObservationDetail }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { formatDay } = useDateFormatter();
  const styles = useStyles();
  const cells = [
    { label: t('detail.stats.sightings'), value: formatNumber(observation.sightingCount) },
    { label: t('detail.stats.first'), value: formatDay(observation.firstObservedAt) },
    { label: t('detail.stats.last'), value: formatDay(observation.lastObservedAt) },
  ];

  return (
    <Card style={styles.card}>
      {cells.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`} style={styles.cell}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant="tile">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gaps show the card's background, so the dividers follow the cells when they wrap.
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.outlineVariant },
  cell: {
    flexGrow: 1,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
}));
