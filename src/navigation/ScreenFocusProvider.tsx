import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenFocusContext } from '../hooks/useDatabaseQuery';

function ScreenFocusProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
  );
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
