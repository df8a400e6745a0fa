import { FlashList } from '@shopify/flash-list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DryasMark } from '@/components/DryasMark';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { ListGroupItem } from '@/components/ListGroupItem';
import { SectionHeader } from '@/components/SectionHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { useHasElapsed } from '../useHasElapsed';
import { EntryRow } from './EntryRow';
import type { QuickListState } from './quickListStore';

export const DOUBLE_TAP_INTERVAL_MS = 300;

interface EntryListProps {
  list: QuickListState;
  header: ReactNode;
}

export function EntryList({ list, header }: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  // This list replaces the search results, so it would receive the second tap of a double tap.
  const acceptsTouches = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  const taxonCount = new Set(list.entries.map(({ taxon }) => taxon.id)).size;

  return (
    <View style={[styles.container, !acceptsTouches && styles.inert]}>
      <FlashList
        data={list.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={list.entries.length}>
            <EntryRow
              entry={item}
              onChangeCount={(count) => list.changeCount(item, count)}
              onRemove={() => list.removeEntry(item.id)}
            />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {list.undoStack.length > 0 && (
              <SectionHeader
                title={t('quickRecord.list.savedCount', { count: taxonCount })}
                trailing={
                  <Button
                    variant="text"
                    size="small"
                    icon={Undo2}
                    label={t('common.undo')}
                    onPress={list.undoLastChange}
                  />
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <DryasMark size={64} />
            <AppText variant="section" align="center">
              {t('quickRecord.list.emptyTitle')}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              {t('quickRecord.list.emptyMessage')}
            </AppText>
          </View>
        }
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  emptyState: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
