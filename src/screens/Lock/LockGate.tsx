import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BackgroundCover } from '../../components/BackgroundCover/BackgroundCover';
import { useAppSelector } from '../../store/hooks';
import { LockScreen } from './LockScreen';
import { styles } from './styles';
import { useBackgroundLock } from './useBackgroundLock';
import { useLockoutCountdown } from './useLockoutCountdown';

/**
 * Unmounts `children` while locked, so that an unlock starts at Home. They are
 * only hidden when a draft or a running operation must resume.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  useBackgroundLock();
  useLockoutCountdown();
  const { isLocked, shouldResume, lockScreenKey } = useAppSelector(
    state => state.lock,
  );

  return (
    <View style={styles.fill}>
      {(!isLocked || shouldResume) && (
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={isLocked ? styles.hidden : styles.fill}>
          {children}
        </View>
      )}
      {isLocked && <LockScreen key={lockScreenKey} />}
      <BackgroundCover />
    </View>
  );
}
