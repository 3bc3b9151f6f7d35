import type { ReactElement, ReactNode } from 'react';
import { NoticeHost } from '../components/Notice/NoticeHost';
import { OverlayHost } from '../components/Overlay/OverlayHost';
import { ThemeProvider } from '../components/ThemeProvider/ThemeProvider';
import { useBackupMaintenance } from '../hooks/useBackupMaintenance';
import { useCurrentBook, useCurrentBookSync } from '../hooks/useBooks';
import { useRecentSearchSync } from '../hooks/useRecentSearchSync';
import { useRecurringPosting } from '../hooks/useRecurringPosting';
import { useTodaySync } from '../hooks/useToday';
import { useWidgetSync } from '../hooks/useWidgetSync';
import { EntryEditor } from '../screens/EntryEditor/EntryEditor';
import { LockGate } from '../screens/Lock/LockGate';
import { useAppSelector } from '../store/hooks';
import { BookColorContext } from '../styles/bookColors';
import { isDayListFocused } from './isDayListFocused';
import { RootNavigator } from './RootNavigator';
import { useDeepLinks } from './useDeepLinks';

/** A separate component, so that these hooks re-render no screen. */
function BackgroundTasks(): null {
  useTodaySync();
  useCurrentBookSync();
  useRecurringPosting();
  useRecentSearchSync();
  useWidgetSync();
  useBackupMaintenance();
  useDeepLinks();
  return null;
}

function UserTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const { color } = useCurrentBook();
  return (
    <ThemeProvider appearance={appearance}>
      <BookColorContext value={color}>{children}</BookColorContext>
    </ThemeProvider>
  );
}

/** The running app: the navigator and the entry editor, behind the lock. */
export function AppShell(): ReactElement {
  return (
    <UserTheme>
      <BackgroundTasks />
      <LockGate>
        <OverlayHost>
          <RootNavigator />
          <NoticeHost />
        </OverlayHost>
        <EntryEditor isDayListFocused={isDayListFocused} />
      </LockGate>
    </UserTheme>
  );
}
