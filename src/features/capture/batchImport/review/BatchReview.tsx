import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormColumn } from '@/components/layout/FormColumn';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { GroupCard } from './GroupCard';
import { GroupOverlay, type GroupOverlayKind } from './GroupOverlay';
import { ItemPreview } from './ItemPreview';
import { ReviewNotices } from './ReviewNotices';
import { useTapThrottle } from '../../doubleTap';
import { countItems } from '../batch';
import { type BatchGroup, isGroupComplete, type StoredItem } from '../batchGroup';
import { EmptyBatch } from '../EmptyBatch';
import { canJoinGroups, joinPreviousGroup, splitGroup } from '../groupEdits';
import type { BatchImport } from '../useBatchImport';

export function BatchReview({ batchImport }: { batchImport: BatchImport }): ReactNode {
  const { t } = useTranslation();
  const { batch, prepareTask, saveTask, applyEdit } = batchImport;
  const state = useStore(batch.store);
  const { groups } = state;
  const [overlay, setOverlay] = useState<{ kind: GroupOverlayKind; group: BatchGroup } | null>(
    null,
  );
  const [previewItem, setPreviewItem] = useState<StoredItem | null>(null);
  const throttleTap = useTapThrottle();
  const completeCount = groups.filter(isGroupComplete).length;
  const draftCount = groups.length - completeCount;

  function getSaveLabel(): string {
    if (draftCount === 0) return t('batchImport.save.all', { count: completeCount });
    if (completeCount === 0) return t('batchImport.save.none', { count: draftCount });
    return t('batchImport.save.some', { saved: completeCount, count: draftCount });
  }

  function startSplit(group: BatchGroup): void {
    if (group.items.length > 2) setOverlay({ kind: 'split', group });
    else applyEdit((current) => splitGroup(current, group.id, [1]));
  }

  function joinGroup(group: BatchGroup): void {
    applyEdit((current) => joinPreviousGroup(current, group.id));
  }

  function renderGroup(group: BatchGroup, index: number): ReactElement {
    const previous = groups[index - 1];
    return (
      <GroupCard
        group={group}
        number={index + 1}
        canJoin={previous !== undefined && canJoinGroups(previous, group)}
        onPreview={setPreviewItem}
        onSplit={() => throttleTap(() => startSplit(group))}
        onJoin={() => throttleTap(() => joinGroup(group))}
        onOpenOverlay={(kind) => setOverlay({ kind, group })}
      />
    );
  }

  return (
    <>
      <FormColumn style={styles.column}>
        <FlashList
          data={groups}
          keyExtractor={(group) => group.id}
          renderItem={({ item, index }) => renderGroup(item, index)}
          ListHeaderComponent={
            <ReviewNotices state={state} onResume={() => prepareTask.startTask(batch)} />
          }
          ListEmptyComponent={countItems(state) === 0 ? <EmptyBatch /> : null}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
        />
      </FormColumn>
      {groups.length > 0 && (
        <BottomBar>
          <Button label={getSaveLabel()} onPress={() => saveTask.startTask(batch)} />
        </BottomBar>
      )}
      {overlay && (
        <GroupOverlay
          {...overlay}
          groups={groups}
          onEdit={applyEdit}
          onOpenOverlay={(kind) => setOverlay({ ...overlay, kind })}
          onClose={() => setOverlay(null)}
        />
      )}
      {previewItem && <ItemPreview item={previewItem} onClose={() => setPreviewItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  listContent: { paddingHorizontal: spacing.lg },
});
