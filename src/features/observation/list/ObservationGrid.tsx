import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { SectionLabel } from '@/components/SectionLabel';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { sizes, spacing } from '@/core/theme/tokens';
import type { ObservationFilter } from '@/types/observation';

import { createMonthRows, createTileRows, type GridRow } from './gridRows';
import { ObservationTile } from './ObservationTile';
import { TileRow } from './TileRow';
import { useGridColumns } from './useGridColumns';
import { useObservationPages } from './useObservationPages';

interface ObservationGridProps {
  filter: ObservationFilter;
  /** Scrolls with the tiles, and also stands above the empty, loading and error states. */
  header?: ReactElement;
  emptyState: ReactNode;
  hasMonthHeadings?: boolean;
}

/** A virtualized grid of the observations that match `filter`, newest sighting first. */
export function ObservationGrid({
  filter,
  header,
  emptyState,
  hasMonthHeadings = false,
}: ObservationGridProps): ReactNode {
  const { formatMonth } = useDateFormatter();
  const { columnCount, onLayout } = useGridColumns();
  const { query, loadNextPage } = useObservationPages(filter);
  const createRows = hasMonthHeadings ? createMonthRows : createTileRows;
  const rows = createRows(query.data ?? [], columnCount);

  const listRef = useRef<FlashListRef<GridRow>>(null);
  const filterKey = JSON.stringify(filter);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'month') {
      return (
        <View style={styles.monthHeading}>
          <SectionLabel title={formatMonth(row.firstDay)} />
        </View>
      );
    }
    return (
      <TileRow
        items={row.observations}
        columnCount={columnCount}
        renderTile={(observation) => (
          <ObservationTile observation={observation} searchText={filter.text} />
        )}
      />
    );
  }

  return (
    <View style={styles.container} onLayout={onLayout}>
      {rows.length > 0 ? (
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          ListHeaderComponent={header}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          // Anchoring to the first visible row would scroll a newly saved observation out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          {header}
          <QueryContent query={query}>{() => emptyState}</QueryContent>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingBottom: sizes.floatingButton + spacing.xxl },
  monthHeading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
