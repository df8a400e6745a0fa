import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme/tokens';

/** Returns the padding that keeps content clear of the home bar, which an open keyboard covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    // Android emits only the "did" events; on iOS the "will" events start the same transition.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsKeyboardVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardVisible ? spacing.md : Math.max(insets.bottom + spacing.xs, spacing.lg);
}
