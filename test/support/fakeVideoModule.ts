import { View } from 'react-native';

/** A player that emits no events. Tests set its `status` before the screen mounts. */
export const fakePlayer = {
  status: 'readyToPlay',
  playing: false,
  currentTime: 0,
  play: jest.fn(),
  addListener: () => ({ remove: () => {} }),
};

export function useVideoPlayer(_source, setup) {
  setup(fakePlayer);
  return fakePlayer;
}

export const VideoView = View;
