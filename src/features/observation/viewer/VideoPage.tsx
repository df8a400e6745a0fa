import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMediaUri } from '@/services/useMediaUri';
import { useServices } from '@/services/useServices';

import { TOOLBAR_HEIGHT } from './ViewerToolbar';

interface VideoPageProps {
  uri: string;
  thumbUri: string;
  isActive: boolean;
  onError: () => void;
}

/** Only the active page mounts a player, so a video stops when it is swiped away. */
export function VideoPage({ uri, thumbUri, isActive, onError }: VideoPageProps): ReactNode {
  const { videoPlayer } = useServices();
  const posterUri = useMediaUri(thumbUri);
  const insets = useSafeAreaInsets();

  // The native controls lie along the player's edges and must not be covered.
  return (
    <View style={[styles.frame, insets, { top: insets.top + TOOLBAR_HEIGHT }]}>
      {isActive ? (
        <videoPlayer.View uri={uri} onError={onError} />
      ) : (
        <Image
          source={posterUri}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
