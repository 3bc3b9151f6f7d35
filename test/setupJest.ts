import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15000 });

// Query results arrive on a timer, outside any act() scope of the test.
notifyManager.setNotifyFunction(notify => act(notify));

// The query cache's five-minute timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: interval => clearInterval(interval),
});
