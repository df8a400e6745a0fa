import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import type { AlbumNode } from '@/db/album/albumQueries';
import { useGridColumns } from '@/features/observation/list/useGridColumns';
import { useObservationPages } from '@/features/observation/list/useObservationPages';

import { AlbumListRow } from './AlbumListRow';
import { type AlbumRow, createAlbumRows } from './albumRows';

interface AlbumGroupListProps {
  node: AlbumNode;
  header: ReactElement;
}

export function AlbumGroupList({ node, header }: AlbumGroupListProps): ReactNode {
  const { columnCount, onLayout } = useGridColumns();
  const { query, loadNextPage } = useObservationPages(node.ownFilter);
  const listRef = useRef<FlashListRef<AlbumRow>>(null);
  useScrollToTop(listRef);

  return (
    <View style={styles.container} onLayout={onLayout}>
      <FlashList
        ref={listRef}
        data={createAlbumRows(node, query.data ?? [], columnCount)}
        renderItem={({ item }) => (
          <AlbumListRow
            row={item}
            node={node}
            columnCount={columnCount}
            onShowMore={loadNextPage}
          />
        )}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.lg },
});
