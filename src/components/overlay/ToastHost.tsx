import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme/tokens';
import { useToastStore } from '@/stores/toastStore';

import { ToastView } from './ToastView';

/** Positions the current toast above the keyboard and outside every registered clearance. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const clearances = useToastStore((state) => state.clearances);
  const margins = {
    marginLeft: insets.left,
    marginRight: insets.right + Math.max(0, ...clearances.map(({ right }) => right)),
    marginBottom: Math.max(insets.bottom, ...clearances.map(({ bottom }) => bottom)),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.slot, margins]}>
        {toast && <ToastView key={toast.id} toast={toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slot: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + spacing.xs,
    pointerEvents: 'box-none',
  },
});
