import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ThemeProvider } from '@/core/theme/ThemeProvider';
import { spacing } from '@/core/theme/tokens';
import type { Media } from '@/types/media';

import { CarouselPage } from './CarouselPage';
import { MediaCounter } from '../../viewer/MediaCounter';

interface MediaCarouselProps {
  items: readonly Media[];
  width: number;
  height: number;
}

export function MediaCarousel({ items, width, height }: MediaCarouselProps): ReactNode {
  const [scrolledIndex, setScrolledIndex] = useState(0);
  // An edit can remove the displayed item, and an overscroll can pass either end.
  const activeIndex = Math.max(0, Math.min(scrolledIndex, items.length - 1));

  // Dark in both themes, because the status bar and the buttons over it are white.
  return (
    <ThemeProvider colorScheme="dark">
      <View style={{ height }}>
        <FlatList
          // The scroll offset is valid for one width only.
          key={width}
          testID="media-carousel"
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={items}
          initialScrollIndex={activeIndex}
          initialNumToRender={2}
          windowSize={3}
          getItemLayout={(_items, index) => ({ index, length: width, offset: index * width })}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <CarouselPage
              item={item}
              index={index}
              count={items.length}
              style={{ width, height }}
            />
          )}
        />
        <MediaCounter index={activeIndex} count={items.length} style={styles.counter} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md, pointerEvents: 'none' },
});
