import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import { ZoomablePhoto } from '@/features/observation/viewer/ZoomablePhoto';
import { useMediaUri } from '@/services/useMediaUri';
import type { Size } from '@/types/size';

import type { StoredItem } from '../batchGroup';

interface ItemPreviewProps {
  item: StoredItem;
  onClose: () => void;
}

/** Shows a photo, or the first frame of a video, large enough to identify the species. */
export function ItemPreview({ item: { source, media }, onClose }: ItemPreviewProps): ReactNode {
  const [viewport, setViewport] = useState<Size | null>(null);
  const [showsOriginal, setShowsOriginal] = useState(media.kind === 'photo');
  const uri = useMediaUri(showsOriginal ? media.fileUri : media.thumbUri);

  return (
    <FullScreenOverlay visible onClose={onClose}>
      <Screen>
        <ScreenHeader title={source.fileName} onBack={onClose} />
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          {viewport && uri !== null && (
            <ZoomablePhoto
              uri={uri}
              accessibilityLabel={source.fileName}
              viewport={viewport}
              isActive
              pagerGestures={[]}
              onError={() => setShowsOriginal(false)}
            />
          )}
        </View>
      </Screen>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
