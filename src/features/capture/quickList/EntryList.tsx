import { FlashList } from '@shopify/flash-list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DryasMark } from '@/components/DryasMark';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { ListGroupItem } from '@/components/ListGroupItem';
import { SectionHeader } from '@/components/SectionHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { DelayedTouchView, useTapThrottle } from '../doubleTap';
import { EntryRow } from './EntryRow';
import type { QuickListState } from './quickListStore';

interface EntryListProps {
  list: QuickListState;
  header: ReactElement;
}

export function EntryList({ list, header }: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const throttleTap = useTapThrottle();
  const taxonCount = new Set(list.entries.map(({ taxon }) => taxon.id)).size;

  return (
    <DelayedTouchView style={styles.container}>
      {list.undoStack.length > 0 && (
        <View style={styles.summary}>
          <SectionHeader
            title={t('quickRecord.list.savedCount', { count: taxonCount })}
            trailing={
              <Button
                variant="text"
                size="small"
                icon={Undo2}
                label={t('common.undo')}
                onPress={() => throttleTap(list.undoLastChange)}
              />
            }
          />
        </View>
      )}
      <FlashList
        data={list.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={list.entries.length}>
            <EntryRow
              entry={item}
              onChangeCount={(count) => list.changeCount(item, count)}
              onRemove={() => throttleTap(() => list.removeEntry(item.id))}
            />
          </ListGroupItem>
        )}
        ListHeaderComponent={header}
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
    </DelayedTouchView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyState: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
