import { useEffect } from 'react';
import { useStore } from 'react-redux';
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
        const isEditorOpen = store.getState().entryEditor.target !== null;
        store.dispatch(coverApp({ isEditorOpen }));
      } else if (state === 'active' && backgroundStartMs !== null) {
        const elapsedMs = clock.getUptimeMs() - backgroundStartMs;
        backgroundStartMs = null;
        store.dispatch(
          elapsedMs >= RELOCK_TIMEOUT_MS ? lockApp() : uncoverApp(),
        );
      }
    });
  }, [clock, lifecycle, lockEnabled, store]);
}
