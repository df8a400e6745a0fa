import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/core/theme/tokens';

import { getHitSlop, Touchable } from '../Touchable';
import { Scrim } from './Scrim';
import { useLayerTransition } from './useLayerTransition';
import { useSheetDrag } from './useSheetDrag';

const HANDLE_AREA_HEIGHT = 20;

interface SheetFrameProps {
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the sliding, draggable panel of a BottomSheet. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const panelHeight = useSharedValue(windowHeight);
  const progress = useLayerTransition();
  const { gesture, dragOffset } = useSheetDrag(onClose);

  const animatedStyle = useAnimatedStyle(() => {
    const transitionOffset = (1 - progress.get()) * panelHeight.get();
    return { transform: [{ translateY: transitionOffset + dragOffset.get() }] };
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Scrim onPress={onClose} />
      <GestureDetector gesture={gesture}>
        <Animated.View
          role="dialog"
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
          style={[styles.panel, animatedStyle]}
        >
          <Touchable
            accessibilityLabel={t('common.close')}
            hitSlop={getHitSlop(HANDLE_AREA_HEIGHT)}
            onPress={() => onClose()}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Touchable>
          {children}
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: { alignSelf: 'center', justifyContent: 'center', height: HANDLE_AREA_HEIGHT },
  handle: { width: 36, height: 4, backgroundColor: colors.outline, borderRadius: 2 },
}));
