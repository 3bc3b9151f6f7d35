import { useEffect, useLayoutEffect, useState } from 'react';
import { usePlatform } from '../../hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { LOCKOUT_SECONDS } from '../../services/lock/constants';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setLockoutSeconds } from '../../store/slices/lockSlice';

const TICK_INTERVAL_MS = 250;

/**
 * Counts a lockout down on the uptime clock, which the user cannot change.
 * The stored `lockoutUntil` is never compared with the wall clock: it only
 * tells a cold start to begin the countdown again.
 */
export function useLockoutCountdown(): void {
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const { mutate: updateSettings } = useUpdateSettings();
  const isLockedOut = useAppSelector(state => state.lock.lockoutSeconds > 0);
  const [wasLockedOutAtStart] = useState(useSettings().lockoutUntil !== null);

  useLayoutEffect(() => {
    if (wasLockedOutAtStart) {
      dispatch(setLockoutSeconds(LOCKOUT_SECONDS));
    }
  }, [dispatch, wasLockedOutAtStart]);

  useEffect(() => {
    if (!isLockedOut) {
      return undefined;
    }
    const startMs = clock.getUptimeMs();
    const interval = setInterval(() => {
      const elapsedSeconds = Math.floor((clock.getUptimeMs() - startMs) / 1000);
      const remainingSeconds = Math.max(LOCKOUT_SECONDS - elapsedSeconds, 0);
      dispatch(setLockoutSeconds(remainingSeconds));
      if (remainingSeconds === 0) {
        updateSettings({ lockoutUntil: null });
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, dispatch, isLockedOut, updateSettings]);
}
