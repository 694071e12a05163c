import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./FakeModal'));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('./fakeBackHandler'),
);
// Testing Library replaces the fake clock on import, so the scheduler would keep dead timers.
jest.mock('scheduler', () => {
  jest.useRealTimers();
  const scheduler = jest.requireActual('scheduler');
  jest.useFakeTimers();
  return scheduler;
});

setUpTests();
// React captures a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
