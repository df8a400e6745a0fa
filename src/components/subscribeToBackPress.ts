import { BackHandler, Platform } from 'react-native';

/** Intercepts Android's back action. Returns the clean-up of the calling effect. */
export function subscribeToBackPress(onBack: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
