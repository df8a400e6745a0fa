import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { breakpoints, spacing } from '@/core/theme/tokens';

import { FormColumn } from './FormColumn';
import { useBottomPadding } from './useBottomPadding';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { Divider } from '../Divider';
import { useToastClearance } from '../overlay/useToastClearance';

interface BottomBarProps {
  children: ReactNode;
  showDivider?: boolean;
}

export function BottomBar({ children, showDivider = true }: BottomBarProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const [height, setHeight] = useState(0);
  useToastClearance({ bottom: height });
  const { height: windowHeight } = useWindowDimensions();
  // On a phone in landscape, the keyboard and this bar would leave no height for the focused field.
  const isHidden = useIsKeyboardVisible() && windowHeight < breakpoints.short;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={isHidden && styles.hidden}
    >
      {showDivider && <Divider />}
      <FormColumn style={[styles.content, { paddingBottom }]}>{children}</FormColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
