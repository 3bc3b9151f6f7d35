import { useEffect } from 'react';
import { logError } from '../platform/logError';
import { postDueEntries } from '../services/recurring/postDueEntries';
import { useServiceContext } from './useServiceContext';
import { useToday } from './useToday';

/**
 * Posts due entries at launch, when the date changes, on foreground and after
 * every commit, which covers a saved rule and a restored backup. A failed
 * attempt is repeated on the next of these events.
 */
export function useRecurringPosting(): void {
  const context = useServiceContext();
  const today = useToday();
  useEffect(() => {
    function startPosting(): void {
      postDueEntries(context).catch(error => logError('postDueEntries', error));
    }
    startPosting();
    const removeCommitListener =
      context.database.addCommitListener(startPosting);
    const removeLifecycleListener = context.platform.lifecycle.addListener(
      state => {
        if (state === 'active') {
          startPosting();
        }
      },
    );
    return () => {
      removeCommitListener();
      removeLifecycleListener();
    };
  }, [context, today]);
}
