import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { formColumnStyle } from './FormColumn';
import { useBottomPadding } from './useBottomPadding';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollBody({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollBodyProps): ReactNode {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        formColumnStyle,
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
