import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { setWindowSize } from './setWindowSize';
import { TEST_NOW } from './testClock';

// expo-router's test library replaces Reanimated with this module, which lacks several exports.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 60 }),
}));

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  setWindowSize(393, 852);
});
