import { render } from '@testing-library/react-native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';

import { createDeviceVideoPlayer } from '@/services/device/videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer(status: VideoPlayer['status'] = 'loading') {
  const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  const player = { status, play: jest.fn(), addListener } as unknown as VideoPlayer;
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
    setUpPlayer?.(player);
    return player;
  });
  const onError = jest.fn();
  const { View } = createDeviceVideoPlayer();
  render(<View uri="file:///clip.mov" onError={onError} />);
  return { player, onError, emitStatusChange: addListener.mock.calls[0][1] };
}

test('starts playback on mount', () => {
  expect(renderPlayer().player.play).toHaveBeenCalledTimes(1);
});

test('configures the player to pause in the background', () => {
  expect(renderPlayer().player.staysActiveInBackground).toBe(false);
});

test('reports only the error status as a failure', () => {
  const { onError, emitStatusChange } = renderPlayer();

  emitStatusChange({ status: 'readyToPlay' });
  emitStatusChange({ status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a failure that precedes the mount', () => {
  expect(renderPlayer('error').onError).toHaveBeenCalledTimes(1);
});
