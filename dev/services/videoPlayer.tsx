import type { ReactNode } from 'react';

import type { VideoPlayer, VideoPlayerViewProps } from '@/services/videoPlayer';

export function createPreviewVideoPlayer(): VideoPlayer {
  return { View: PreviewVideoView };
}

function PreviewVideoView({ uri, onError }: VideoPlayerViewProps): ReactNode {
  return (
    <video
      src={uri}
      autoPlay
      controls
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
