import type { ComponentType } from 'react';

export interface VideoPlayerViewProps {
  uri: string;
  /** The file is missing or cannot be decoded. */
  onError: () => void;
}

export interface VideoPlayer {
  /**
   * Fills its parent and shows the platform's controls. Playback starts on mount, pauses when the
   * app enters the background, and stops on unmount.
   */
  View: ComponentType<VideoPlayerViewProps>;
}
