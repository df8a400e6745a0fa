import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { ListGroupItem } from '@/components/ListGroupItem';
import { spacing } from '@/core/theme/tokens';
import type { TaxonSummary } from '@/types/taxon';

interface TaxonListProps<Item> {
  taxa: readonly Item[];
  renderRow: (taxon: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  onLoad?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

export function TaxonList<Item extends TaxonSummary>({
  taxa,
  renderRow,
  header,
  footer,
  ...listProps
}: TaxonListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      {...listProps}
      data={taxa}
      keyExtractor={(taxon) => taxon.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={taxa.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible row, which hides rows that move above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
