import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from './components/ThemeProvider/ThemeProvider';
import { DatabaseTooNewError } from './database/openDatabase';
import { ServicesContext } from './hooks/useServiceContext';
import { useStartup } from './hooks/useStartup';
import { createLocalization, FormatterContext } from './locales/localization';
import { AppShell } from './navigation/AppShell';
import type { AppPlatform } from './platform/types';
import { ErrorBoundary } from './screens/Recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';

interface AppProps {
  platform: AppPlatform;
}

export function App({ platform }: AppProps): ReactElement {
  const [{ i18n, formatter }] = useState(() =>
    createLocalization(platform.device.getLocale()),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <FormatterContext value={formatter}>
            <ThemeProvider appearance="system">
              <ErrorBoundary>
                <Startup platform={platform} />
              </ErrorBoundary>
            </ThemeProvider>
          </FormatterContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup({ platform }: AppProps): ReactElement | null {
  const startup = useStartup(platform);
  if (startup.status === 'loading') {
    return null;
  }
  if (startup.status === 'failed') {
    const isTooNew = startup.error instanceof DatabaseTooNewError;
    return (
      <RecoveryScreen
        failure={isTooNew ? 'tooNew' : 'open'}
        onRetry={startup.retryStartup}
      />
    );
  }
  const { services, queryClient, store } = startup.runtime;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider store={store}>
          <AppShell />
        </StoreProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
