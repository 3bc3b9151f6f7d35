import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { PROGRESS_MUTATION_KEY } from '../../hooks/useProgressMutation';
import { usePlatform } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { RELOCK_TIMEOUT_MS } from '../../services/lock/constants';
import { coverApp, lockApp, uncoverApp } from '../../store/slices/lockSlice';
import type { RootState } from '../../store/store';

/**
 * With the lock on, covers the app in the background and locks it on a return
 * after `RELOCK_TIMEOUT_MS`. The `inactive` state starts no timeout, because
 * the Face ID prompt causes it too.
 */
export function useBackgroundLock(): void {
  const { appSwitcherCover, clock, lifecycle } = usePlatform();
  const { lockEnabled } = useSettings();
  const store = useStore<RootState>();
  const queryClient = useQueryClient();

  useEffect(() => {
    appSwitcherCover.setEnabled(lockEnabled);
  }, [appSwitcherCover, lockEnabled]);

  useEffect(() => {
    if (!lockEnabled) {
      store.dispatch(uncoverApp());
      return undefined;
    }
    let backgroundStartMs: number | null = null;
    return lifecycle.addListener(state => {
      if (state === 'background' && backgroundStartMs === null) {
        backgroundStartMs = clock.getUptimeMs();
        const shouldResume =
          store.getState().entryEditor.target !== null ||
          queryClient.isMutating({ mutationKey: PROGRESS_MUTATION_KEY }) > 0;
        store.dispatch(coverApp({ shouldResume }));
      } else if (state === 'active' && backgroundStartMs !== null) {
        const elapsedMs = clock.getUptimeMs() - backgroundStartMs;
        backgroundStartMs = null;
        store.dispatch(
          elapsedMs >= RELOCK_TIMEOUT_MS ? lockApp() : uncoverApp(),
        );
      }
    });
  }, [clock, lifecycle, lockEnabled, queryClient, store]);
}
