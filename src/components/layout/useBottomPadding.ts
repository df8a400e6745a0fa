import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme/tokens';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the padding that keeps content clear of the home bar, which an open keyboard covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? spacing.md : Math.max(insets.bottom + spacing.xs, spacing.lg);
}
