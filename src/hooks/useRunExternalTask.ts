import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import {
  finishExternalTask,
  startExternalTask,
} from '../store/slices/lockSlice';

type RunExternalTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Wraps a task that leaves the app, such as a file pick or a sign-in. If the
 * app locks meanwhile, unlocking returns to the same screen instead of Home.
 */
export function useRunExternalTask(): RunExternalTask {
  const dispatch = useAppDispatch();
  return useCallback(
    async task => {
      dispatch(startExternalTask());
      try {
        return await task();
      } finally {
        dispatch(finishExternalTask());
      }
    },
    [dispatch],
  );
}
