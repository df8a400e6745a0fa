import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Calls the newest listener. The test must spy on `BackHandler.addEventListener` before it renders. */
export function pressAndroidBack() {
  const listener = jest.mocked(BackHandler.addEventListener).mock.lastCall![1];
  act(() => void listener({ type: 'hardwareBackPress', timeStamp: 0 }));
}
