import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/core/theme/tokens';

import { getCellOffset, getNearestCellIndex, TILE_SIZE, type TileOffset } from './tileLayout';

const LONG_PRESS_MS = 250;
const DRAG_SCALE = 1.08;
const TRANSITION = { duration: motion.shortMs };

interface DraggableCellProps {
  /** The tile's index in the draft. */
  index: number;
  /** The cell in which it is drawn, which differs from `index` during a drag. */
  cellIndex: number;
  columnCount: number;
  tileCount: number;
  /** Called when the drag starts and whenever it reaches another cell. */
  onDrag: (toIndex: number) => void;
  /** Receives `index` when the drag was cancelled. */
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

export function DraggableCell({
  index,
  cellIndex,
  columnCount,
  tileCount,
  onDrag,
  onDrop,
  children,
}: DraggableCellProps): ReactNode {
  const dragOffset = useSharedValue<TileOffset | null>(null);
  const targetIndex = useSharedValue(index);

  const gesture = Gesture.Pan()
    .withTestId(`media-drag-${index}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      'worklet';
      dragOffset.set(getCellOffset(index, columnCount));
      targetIndex.set(index);
      scheduleOnRN(onDrag, index);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const origin = getCellOffset(index, columnCount);
      const offset = { x: origin.x + translationX, y: origin.y + translationY };
      const nearestIndex = getNearestCellIndex(offset, columnCount, tileCount);
      if (nearestIndex !== targetIndex.get()) scheduleOnRN(onDrag, nearestIndex);
      dragOffset.set(offset);
      targetIndex.set(nearestIndex);
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      dragOffset.set(null);
      scheduleOnRN(onDrop, isCompleted ? targetIndex.get() : index);
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const offset = dragOffset.get();
    const cellOffset = getCellOffset(cellIndex, columnCount);
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? withTiming(cellOffset.x, TRANSITION) },
        { translateY: offset?.y ?? withTiming(cellOffset.y, TRANSITION) },
        { scale: withTiming(offset ? DRAG_SCALE : 1, TRANSITION) },
      ],
    };
  });

  // Only the transform positions the tile, so a new order causes no jump in the layout.
  return (
    <>
      <View style={styles.spacer} />
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.tile, animatedStyle]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { width: TILE_SIZE, height: TILE_SIZE, pointerEvents: 'none' },
  tile: { position: 'absolute', top: 0, left: 0 },
});
