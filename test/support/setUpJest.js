import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real drawer stays hidden until a native layout event, which Jest never sends.
jest.mock('react-native-drawer-layout', () => ({
  Drawer: ({ children, renderDrawerContent }) => (
    <>
      {children}
      {renderDrawerContent()}
    </>
  ),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

setUpTests();

/** A Wednesday, 14:00 in Chicago: within calling hours from Hawaii to Eastern. */
const TEST_START_TIME = new Date('2031-06-11T19:00:00Z');

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
