import { notifyManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ProgressListener } from '../domain/types';
import { useFormatter } from './useFormatter';

export interface ProgressMutation<Result, Input> {
  /** Ignored while pending. `onSuccess` runs only if still mounted. */
  mutate(input: Input, onSuccess?: (result: Result) => void): void;
  reset(): void;
  isPending: boolean;
  /** Such as "42%". Undefined unless the operation is partly done. */
  progressLabel: string | undefined;
  input: Input | undefined;
  result: Result | undefined;
  error: Error | null;
}

export const PROGRESS_MUTATION_KEY = ['progressMutation'];

/**
 * A mutation for an `operation` that takes long or leaves the app. If the app
 * locks meanwhile, unlocking returns to the same screen instead of Home.
 */
export function useProgressMutation<Result, Input = void>(
  operation: (onProgress: ProgressListener, input: Input) => Promise<Result>,
  onErrorAfterUnmount?: () => void,
): ProgressMutation<Result, Input> {
  const { formatPercent } = useFormatter();
  const [percentage, setPercentage] = useState(0);
  // `isPending` changes a render later, too late to stop a double tap.
  const isRunning = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  // Scheduled like the mutation's own updates, so the two arrive in order.
  const reportProgress = notifyManager.batchCalls((fraction: number) =>
    setPercentage(Math.round(fraction * 100)),
  );
  const mutation = useMutation({
    mutationKey: PROGRESS_MUTATION_KEY,
    mutationFn: (input: Input) => operation(reportProgress, input),
    onError() {
      if (!isMounted.current) {
        onErrorAfterUnmount?.();
      }
    },
    onSettled() {
      isRunning.current = false;
    },
    // The result can hold a whole ledger.
    gcTime: 0,
  });
  const isPartlyDone = mutation.isPending && percentage > 0 && percentage < 100;
  return {
    mutate(input, onSuccess) {
      if (!isRunning.current) {
        isRunning.current = true;
        setPercentage(0);
        mutation.mutate(input, { onSuccess });
      }
    },
    reset: mutation.reset,
    isPending: mutation.isPending,
    progressLabel: isPartlyDone ? formatPercent(percentage / 100) : undefined,
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
  };
}
