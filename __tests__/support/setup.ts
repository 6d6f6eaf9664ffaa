import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

// FlashList renders only what fits, and nothing has a size without a native layout pass.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// jest loads the precompiled Swipeable, whose callbacks are not worklets; Playwright tests the swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
}));

// react-native-dropdown-picker reads this deprecated export for a modal that the app does not use.
const ReactNative = jest.requireActual('react-native');
Object.defineProperty(ReactNative, 'SafeAreaView', { value: ReactNative.View });

configure({ asyncUtilTimeout: 30_000 });

// The whole app runs against real SQLite and HTTP, whose results arrive at any time, as on a phone.
// Tests wait for what appears on screen, so React need not expect each update inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
