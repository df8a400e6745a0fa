import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMeasuredSize } from '@/components/layout/useMeasuredSize';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { useServices } from '@/services/useServices';
import { useToast } from '@/stores/toastStore';
import type { MediaInput } from '@/types/media';

import { AddMediaButton } from './AddMediaButton';
import { DraggableCell } from './DraggableCell';
import { MediaItemSheet } from './MediaItemSheet';
import { MediaTile, PendingMediaTile } from './MediaTile';
import { getCellIndex, getColumnCount, TILE_GAP, type TileMove } from './tileLayout';
import type { DraftSession } from '../../draft/draftSession';
import { moveMedia, removeMedia, restoreMedia } from '../../draft/mediaEdits';

export function MediaStrip({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const media = useStore(session.store, ({ draft }) => draft.media);
  const pendingCount = useStore(session.store, (state) => state.pendingCount);
  const { size, onLayout } = useMeasuredSize();
  const [selectedItem, setSelectedItem] = useState<MediaInput | null>(null);
  const [activeMove, setActiveMove] = useState<TileMove | null>(null);

  function previewMove(move: TileMove): void {
    haptics.playImpact();
    setActiveMove(move);
  }

  function dropItem(item: MediaInput, toIndex: number): void {
    setActiveMove(null);
    if (media[toIndex] !== item) moveMedia(session, item, toIndex);
  }

  function removeItem(item: MediaInput): void {
    const index = media.indexOf(item);
    removeMedia(session, item);
    showToast({
      message: t(`editor.media.${item.kind}Removed`),
      tone: 'info',
      action: { label: t('common.undo'), onPress: () => restoreItem(item, index) },
    });
  }

  function restoreItem(item: MediaInput, index: number): void {
    if (restoreMedia(session, item, index)) return;
    showToast({ message: t('editor.media.limit', { max: MAX_MEDIA_COUNT }), tone: 'error' });
  }

  return (
    <View style={styles.strip} onLayout={onLayout}>
      {media.map((item, index) => (
        <DraggableCell
          key={item.id}
          index={index}
          cellIndex={getCellIndex(index, activeMove)}
          columnCount={getColumnCount(size.width)}
          tileCount={media.length}
          onDrag={(toIndex) => previewMove({ fromIndex: index, toIndex })}
          onDrop={(toIndex) => dropItem(item, toIndex)}
        >
          <MediaTile
            item={item}
            index={index}
            onPress={() => setSelectedItem(item)}
            onRemove={() => removeItem(item)}
          />
        </DraggableCell>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <PendingMediaTile key={index} />
      ))}
      <AddMediaButton session={session} mediaCount={media.length + pendingCount} />
      {selectedItem && (
        <MediaItemSheet
          item={selectedItem}
          index={media.indexOf(selectedItem)}
          count={media.length}
          onMove={(index) => moveMedia(session, selectedItem, index)}
          onRemove={() => removeItem(selectedItem)}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, zIndex: 1 },
});
