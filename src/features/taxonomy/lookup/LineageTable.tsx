import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { isItalicRank } from '@/core/observation/displayName';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { LineagePlan } from '@/db/taxa/lineages';

export function LineageTable({ plan }: { plan: LineagePlan }): ReactNode {
  const { t } = useTranslation();
  const { hasLargeFont } = useBreakpoint();

  return (
    <Card style={styles.table}>
      {plan.path.map(({ id, name, rank }) => {
        const isNew = plan.createdTaxa.some((taxon) => taxon.id === id);
        const rankLabel = t(`taxonomy.rank.${rank}`);
        const statusLabel = t(isNew ? 'lookup.newEntry' : 'lookup.existingEntry');
        return (
          <View
            key={id}
            accessible
            accessibilityLabel={`${rankLabel}, ${name}, ${statusLabel}`}
            style={styles.row}
          >
            <View style={[styles.labels, !hasLargeFont && styles.inlineLabels]}>
              <AppText variant="secondary" color="onSurfaceVariant" style={styles.rank}>
                {rankLabel}
              </AppText>
              <AppText scientific={isItalicRank(rank)} style={styles.name}>
                {name}
              </AppText>
            </View>
            {isNew ? <Badge label={statusLabel} /> : <Icon icon={Check} color="primary" />}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: sizes.listRowInset, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 38 },
  labels: { flex: 1 },
  inlineLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: { minWidth: 72 },
  name: { flexShrink: 1 },
});
