import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { type BatchGroup, getGroupSighting, type StoredItem } from '../batchGroup';
import type { GroupOverlayKind } from './GroupOverlay';
import { GroupSummary } from './GroupSummary';
import { ItemThumbnail } from './ItemThumbnail';

interface GroupCardProps {
  group: BatchGroup;
  /** Starts at 1. It tells the cards' buttons apart for screen readers. */
  number: number;
  canJoin: boolean;
  onPreview: (item: StoredItem) => void;
  onSplit: () => void;
  onJoin: () => void;
  onOpenOverlay: (kind: GroupOverlayKind) => void;
}

export function GroupCard({
  group,
  number,
  canJoin,
  onPreview,
  onSplit,
  onJoin,
  onOpenOverlay,
}: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const canSplit = group.items.length > 1;

  return (
    <Card style={styles.card}>
      <View style={styles.mediaRow}>
        <View style={styles.thumbnails}>
          {group.items.map((item) => (
            <Touchable
              key={item.media.id}
              accessibilityLabel={t('batchImport.group.preview', { name: item.source.fileName })}
              onPress={() => onPreview(item)}
            >
              <ItemThumbnail item={item} />
            </Touchable>
          ))}
        </View>
        {canSplit && (
          <Button
            variant="outline"
            size="small"
            icon={Split}
            label={t('batchImport.split.action')}
            accessibilityLabel={t('batchImport.split.label', { number })}
            onPress={onSplit}
          />
        )}
        {!canSplit && canJoin && (
          <Button
            variant="outline"
            size="small"
            icon={Merge}
            label={t('batchImport.join.action')}
            accessibilityLabel={t('batchImport.join.label', { number })}
            onPress={onJoin}
          />
        )}
      </View>
      <View style={styles.summaryRow}>
        <GroupSummary group={group} onPress={() => onOpenOverlay('taxon')} />
        {getGroupSighting(group).position === null && (
          <Button
            variant="tonal"
            label={t('batchImport.position.action')}
            accessibilityLabel={t('batchImport.position.label', { number })}
            onPress={() => onOpenOverlay('position')}
          />
        )}
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('batchImport.group.menu', { number })}
          onPress={() => onOpenOverlay('menu')}
          style={styles.menuButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  mediaRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  thumbnails: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menuButton: { marginRight: -spacing.sm },
});
