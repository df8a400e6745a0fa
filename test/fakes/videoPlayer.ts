import { useEffect } from 'react';

import type { VideoPlayerViewProps } from '@/services/videoPlayer';

export function createFakeVideoPlayer() {
  const mountedViews = new Set<VideoPlayerViewProps>();

  function View(props: VideoPlayerViewProps) {
    useEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);
    return null;
  }

  return {
    View,
    getPlayingUris: () => [...mountedViews].map((view) => view.uri),
    failPlayback: () => [...mountedViews].forEach((view) => view.onError()),
  };
}
