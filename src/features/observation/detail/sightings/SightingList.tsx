import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { FormColumn } from '@/components/layout/FormColumn';
import { ListGroupItem } from '@/components/ListGroupItem';
import { spacing } from '@/core/theme/tokens';
import type { DatabasePages } from '@/db/hooks/useDatabasePages';
import type { Sighting } from '@/types/sighting';

import { SightingRow } from './SightingRow';

interface SightingListProps {
  pages: DatabasePages<Sighting>;
  header: ReactElement;
  onScroll: (offset: number) => void;
  onSelect: (sighting: Sighting) => void;
}

export function SightingList({
  pages: { query, loadNextPage },
  header,
  onScroll,
  onSelect,
}: SightingListProps): ReactNode {
  const sightings = query.data ?? [];

  return (
    <FlashList
      testID="sighting-list"
      data={sightings}
      keyExtractor={(sighting) => sighting.id}
      ListHeaderComponent={header}
      ListFooterComponent={query.isError ? <ErrorState onRetry={() => query.refetch()} /> : null}
      // Otherwise a sighting that is added at the top scrolls the header by one row.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <FormColumn style={styles.row}>
          <ListGroupItem index={index} count={sightings.length}>
            <SightingRow sighting={item} onPress={() => onSelect(item)} />
          </ListGroupItem>
        </FormColumn>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
});
