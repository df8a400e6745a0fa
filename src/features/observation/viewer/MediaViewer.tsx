import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useMeasuredSize } from '@/components/layout/useMeasuredSize';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { Media } from '@/types/media';

import { usePagerGestures } from './usePagerGestures';
import { ViewerPage } from './ViewerPage';
import { ViewerToolbar } from './ViewerToolbar';

/** A drag in this bottom strip belongs to the video's scrubber. */
const VIDEO_CONTROLS_HEIGHT = 140;

interface MediaViewerProps {
  items: readonly Media[];
  initialMediaId: string | undefined;
  onClose: () => void;
}

export function MediaViewer({ items, initialMediaId, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const { size, onLayout } = useMeasuredSize();
  const initialIndex = items.findIndex((item) => item.id === initialMediaId);
  const [activeIndex, setActiveIndex] = useState(Math.max(initialIndex, 0));
  const { gestures, animatedStyle } = usePagerGestures({
    index: activeIndex,
    pageCount: items.length,
    pageWidth: size.width,
    excludedHeight: items[activeIndex]?.kind === 'video' ? VIDEO_CONTROLS_HEIGHT : 0,
    onIndexChange: setActiveIndex,
    onDismiss: onClose,
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(...gestures)}>
        <View testID="viewer-viewport" onLayout={onLayout} style={styles.viewport}>
          <Animated.View
            testID="viewer-pages"
            style={[styles.pages, { width: size.width * items.length }, animatedStyle]}
          >
            {items.map((item, index) => (
              <View key={item.id} aria-hidden={index !== activeIndex} style={styles.page}>
                {Math.abs(index - activeIndex) <= 1 && (
                  <ViewerPage
                    item={item}
                    accessibilityLabel={t(`detail.media.${item.kind}`, {
                      number: index + 1,
                      total: items.length,
                    })}
                    viewport={size}
                    isActive={index === activeIndex}
                    pagerGestures={gestures}
                  />
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerToolbar
        index={activeIndex}
        count={items.length}
        onIndexChange={setActiveIndex}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
