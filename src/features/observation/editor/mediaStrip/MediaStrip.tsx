import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { spacing } from '@/core/theme/tokens';
import { useServices } from '@/services/useServices';
import { useToast } from '@/stores/toastStore';
import type { MediaInput } from '@/types/media';

import { AddMediaButton } from './AddMediaButton';
import { MediaItemSheet } from './MediaItemSheet';
import { MediaTile, PendingMediaTile, TILE_SIZE } from './MediaTile';
import type { DraftSession } from '../../draft/draftSession';
import { moveMedia, removeMedia, restoreMedia } from '../../draft/mediaEdits';

export function MediaStrip({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const media = useStore(session.store, ({ draft }) => draft.media);
  const pendingCount = useStore(session.store, (state) => state.pendingCount);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedItem, setSelectedItem] = useState<MediaInput | null>(null);
  const mediaCount = media.length + pendingCount;
  const previousCountRef = useRef(mediaCount);

  useEffect(() => {
    if (mediaCount > previousCountRef.current) scrollRef.current?.scrollToEnd();
    previousCountRef.current = mediaCount;
  }, [mediaCount, scrollRef]);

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
    <View style={styles.row}>
      {mediaCount > 0 && (
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.row}
        >
          {media.length > 0 && (
            <Sortable.Grid
              data={media}
              rows={1}
              rowHeight={TILE_SIZE}
              columnGap={spacing.sm}
              scrollableRef={scrollRef}
              autoScrollDirection="horizontal"
              overDrag="horizontal"
              activeItemScale={0.92}
              onDragStart={haptics.playImpact}
              onDragEnd={({ data, toIndex }) =>
                data[toIndex] && moveMedia(session, data[toIndex], toIndex)
              }
              renderItem={({ item, index }) => (
                <MediaTile
                  item={item}
                  index={index}
                  onPress={() => setSelectedItem(item)}
                  onRemove={() => removeItem(item)}
                />
              )}
            />
          )}
          {Array.from({ length: pendingCount }, (_, index) => (
            <PendingMediaTile key={index} />
          ))}
        </Animated.ScrollView>
      )}
      <AddMediaButton session={session} mediaCount={mediaCount} />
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
  row: { flexDirection: 'row', gap: spacing.sm },
  scrollView: { flexGrow: 0 },
});
