import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BackgroundCover } from '../../components/BackgroundCover/BackgroundCover';
import { useAppSelector } from '../../store/hooks';
import { LockScreen } from './LockScreen';
import { styles } from './styles';
import { useBackgroundLock } from './useBackgroundLock';
import { useLockoutCountdown } from './useLockoutCountdown';

/**
 * Mounts `children` at the first unlock. After that they stay mounted while
 * locked, so that a draft or a pending file pick survives.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  useBackgroundLock();
  useLockoutCountdown();
  const { isLocked, contentKey, lockScreenKey } = useAppSelector(
    state => state.lock,
  );
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }

  return (
    <View style={styles.fill}>
      {hasUnlocked && (
        <View
          key={contentKey}
          collapsable={false}
          aria-hidden={isLocked}
          style={isLocked ? styles.hidden : styles.fill}>
          {children}
        </View>
      )}
      {isLocked && <LockScreen key={`lock-${lockScreenKey}`} />}
      <BackgroundCover />
    </View>
  );
}
