import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppSelector } from '../store/hooks';

/** Reads `message` to a screen reader, but never while the app is locked. */
export function useAnnouncement(message: string): void {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  useEffect(() => {
    if (!isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isLocked, message]);
}
