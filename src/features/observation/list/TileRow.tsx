import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

interface TileRowProps<Item> {
  items: readonly Item[];
  columnCount: number;
  renderTile: (item: Item) => ReactNode;
}

/** Cells are keyed by column, so that a recycled list row reuses its tiles. */
export function TileRow<Item>({ items, columnCount, renderTile }: TileRowProps<Item>): ReactNode {
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => items[columnIndex]);
  return (
    <View style={styles.row}>
      {cells.map((item, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {item !== undefined && renderTile(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md / 2,
  },
  cell: { flex: 1 },
});
