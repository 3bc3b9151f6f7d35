import { act, waitFor } from '@testing-library/react-native';

/**
 * Keeps a call of `adapter[methodName]` pending. Returns a function that waits
 * for that call, then rejects it.
 */
export function deferFailure(adapter, methodName) {
  let rejectCall;
  adapter[methodName] = () =>
    new Promise((_resolve, reject) => {
      rejectCall = reject;
    });
  return async () => {
    await waitFor(() => expect(rejectCall).toBeDefined());
    await act(async () => rejectCall(new Error('EIO: injected failure')));
  };
}
