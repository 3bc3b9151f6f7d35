import { useQueryClient } from '@tanstack/react-query';

/** For a screen whose one "Try again" button covers several queries. */
export function useRetryFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
}
