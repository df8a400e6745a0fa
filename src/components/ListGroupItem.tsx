import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** Row `index` of `count` in a virtualized list; together the rows look like one ListGroup. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactNode {
  return (
    <Card style={[index > 0 && styles.withPreviousRow, index < count - 1 && styles.withNextRow]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  withPreviousRow: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  withNextRow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
