import { Dimensions } from 'react-native';

export function setWindowSize(width: number, height: number, fontScale = 1) {
  const size = { width, height, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}
