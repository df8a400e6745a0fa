import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayer, VideoPlayerViewProps } from '../videoPlayer';

export function createDeviceVideoPlayer(): VideoPlayer {
  return { View: DeviceVideoView };
}

function DeviceVideoView({ uri, onError }: VideoPlayerViewProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.staysActiveInBackground = false;
    newPlayer.play();
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    // The player starts to load during render, so it can fail before the listener is attached.
    if (player.status === 'error') onError();
  }, [player, onError]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      // The caller already fills the screen, and on Android this mode starts a second activity.
      fullscreenOptions={{ enable: false }}
      // The default SurfaceView does not follow its parent's transform and opacity.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
