import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { Divider } from '../Divider';
import { useToastClearance } from '../overlay/useToastClearance';
import { FormColumn } from './FormColumn';
import { useBottomPadding } from './useBottomPadding';

interface BottomBarProps {
  children: ReactNode;
  showDivider?: boolean;
}

export function BottomBar({ children, showDivider = true }: BottomBarProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const [height, setHeight] = useState(0);
  useToastClearance({ bottom: height });

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {showDivider && <Divider />}
      <FormColumn style={[styles.content, { paddingBottom }]}>{children}</FormColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
