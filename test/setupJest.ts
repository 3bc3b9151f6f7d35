import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15000 });

// Screen tests run the whole app on real timers and wait for its results.
// Queries, lists and navigators then update outside act(), which is expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The query cache's five-minute timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: interval => clearInterval(interval),
});
