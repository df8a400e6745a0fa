import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import { useObservationCounts } from '@/features/observation/list/useObservationCounts';
import type { ObservationFilter } from '@/types/observation';

interface SpeciesListCardProps {
  title: string;
  filter: ObservationFilter;
  onPress: () => void;
}

export function SpeciesListCard({ title, filter, onPress }: SpeciesListCardProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeFont } = useBreakpoint();
  const counts = useObservationCounts(filter);
  const countText = counts ? t('common.speciesCount', { count: counts.speciesCount }) : '…';

  return (
    <Card style={[styles.card, hasLargeFont && styles.fullWidth]}>
      <Touchable
        accessibilityLabel={`${title}, ${countText}`}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.title}>
            {title}
          </AppText>
          <Icon icon={ChevronRight} size={16} color="onSurfaceVariant" />
        </View>
        <AppText variant="section">{countText}</AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: sizes.listRowInset,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
