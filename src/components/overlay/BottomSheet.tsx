import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { AppText } from '../AppText';
import { type OverlayProps, Portal } from './Portal';
import { SheetFrame } from './SheetFrame';
import { BottomBar } from '../layout/BottomBar';
import { useBottomPadding } from '../layout/useBottomPadding';
import { SupportingText } from '../SupportingText';

interface SheetContentProps {
  title?: ReactNode;
  subtitle?: ReactNode;
  /** Pinned below the scrolling `children`. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Called when the scrolling area is laid out, as happens when the keyboard opens. */
  onScrollLayout?: () => void;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  onClose,
  ...contentProps
}: OverlayProps & SheetContentProps): ReactNode {
  if (!visible) {
    return null;
  }

  return (
    <Portal onClose={onClose}>
      <SheetFrame onClose={onClose}>
        <SheetContent {...contentProps} />
      </SheetFrame>
    </Portal>
  );
}

function SheetContent({
  title,
  subtitle,
  footer,
  scrollRef,
  onScrollLayout,
  children,
}: SheetContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const { isShort } = useBreakpoint();
  const hasFooter = Boolean(footer);
  const heading = Boolean(title) && (
    <View style={!isShort && styles.pinnedHeading}>
      <AppText variant="section" accessibilityRole="header">
        {title}
      </AppText>
      <SupportingText>{subtitle}</SupportingText>
    </View>
  );

  return (
    <>
      {!isShort && heading}
      <ScrollView
        ref={scrollRef}
        onLayout={onScrollLayout}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !hasFooter && { paddingBottom: bottomPadding }]}
      >
        {isShort && heading}
        {children}
      </ScrollView>
      {hasFooter && <BottomBar showDivider={false}>{footer}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  pinnedHeading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
