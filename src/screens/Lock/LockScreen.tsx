import { useCallback, useEffect, type ReactElement } from 'react';
import { Keyboard, StatusBar } from 'react-native';
import { useHasPasscodeHash } from '../../hooks/usePasscode';
import { usePlatform } from '../../hooks/useServiceContext';
import { useAppDispatch } from '../../store/hooks';
import { unlockApp } from '../../store/slices/lockSlice';
import { useTheme } from '../../styles/theme';
import { PasscodeRecovery } from './PasscodeRecovery';
import { UnlockPrompt } from './UnlockPrompt';

export function LockScreen(): ReactElement {
  const { device, fileDialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const isDark = useTheme().scheme === 'dark';
  const hasPasscodeHash = useHasPasscodeHash();
  const handleUnlock = useCallback(() => dispatch(unlockApp()), [dispatch]);

  useEffect(() => {
    Keyboard.dismiss();
    // Back must not reach the hidden navigator and sheets.
    return device.addBackListener(() => {
      device.exitApp();
      return true;
    });
  }, [device]);

  useEffect(() => {
    fileDialogs.setSuspended(true);
    return () => fileDialogs.setSuspended(false);
  }, [fileDialogs]);

  return (
    <>
      {/* Overrides the style that a hidden sheet has set. */}
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {hasPasscodeHash === false ? (
        <PasscodeRecovery onRecovered={handleUnlock} />
      ) : (
        <UnlockPrompt
          canPromptBiometrics={hasPasscodeHash === true}
          onUnlock={handleUnlock}
        />
      )}
    </>
  );
}
