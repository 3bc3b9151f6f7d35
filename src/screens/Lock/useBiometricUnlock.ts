import { useCallback, useEffect, useSyncExternalStore } from 'react';
import {
  useAuthentication,
  useHasEnrolledBiometrics,
} from '../../hooks/useAuthentication';
import { usePlatform } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import type { AuthenticationResult } from '../../platform/security';
import { verifyBiometrics } from '../../services/lock/authentication';
import { useAppSelector } from '../../store/hooks';

interface BiometricUnlock {
  /** The result of the latest prompt. */
  result: AuthenticationResult | undefined;
  /** Undefined when biometrics are off or not enrolled. */
  promptBiometrics: (() => void) | undefined;
}

/** Prompts by itself once per mount, when the app is active and not locked out. */
export function useBiometricUnlock(
  isEnabled: boolean,
  onUnlock: () => void,
): BiometricUnlock {
  const { lifecycle } = usePlatform();
  const { biometricEnabled } = useSettings();
  const isEnrolled = useHasEnrolledBiometrics();
  const isLockedOut = useAppSelector(state => state.lock.lockoutSeconds > 0);
  const isActive =
    useSyncExternalStore(lifecycle.addListener, lifecycle.getState) ===
    'active';
  const { mutate, data, isIdle, isPending } =
    useAuthentication(verifyBiometrics);

  const promptBiometrics = useCallback(() => {
    if (!isPending) {
      mutate();
    }
  }, [isPending, mutate]);

  const isAvailable = isEnabled && biometricEnabled && isEnrolled;
  const shouldPrompt = isAvailable && isIdle && isActive && !isLockedOut;
  useEffect(() => {
    if (shouldPrompt) {
      mutate();
    }
  }, [mutate, shouldPrompt]);

  useEffect(() => {
    if (data === 'succeeded') {
      onUnlock();
    }
  }, [data, onUnlock]);

  return {
    result: data,
    promptBiometrics: isAvailable ? promptBiometrics : undefined,
  };
}
