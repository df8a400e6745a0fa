import type { ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import type { Media } from '@/types/media';
import type { Size } from '@/types/size';

import { UnavailableMedia } from './UnavailableMedia';
import { useMediaSource } from './useMediaSource';
import { VideoPage } from './VideoPage';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ViewerPageProps {
  item: Media;
  accessibilityLabel: string;
  viewport: Size;
  isActive: boolean;
  pagerGestures: readonly PanGesture[];
}

export function ViewerPage({ item, ...pageProps }: ViewerPageProps): ReactNode {
  const { uri, onError } = useMediaSource(item);

  if (uri === null) {
    return <UnavailableMedia kind={item.kind} />;
  }
  if (item.kind === 'video') {
    return (
      <VideoPage
        uri={uri}
        thumbUri={item.thumbUri}
        isActive={pageProps.isActive}
        onError={onError}
      />
    );
  }
  return <ZoomablePhoto {...pageProps} uri={uri} onError={onError} />;
}
