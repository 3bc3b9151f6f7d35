import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openDatabase } from '../database/openDatabase';
import { toLocalDate } from '../domain/dates';
import type { AppPlatform } from '../platform/types';
import { loadAppearance } from '../services/appearance';
import { initializeLedger } from '../services/firstLaunch';
import type { ServiceContext } from '../services/types';
import { createAppStore, type AppStore } from '../store/store';
import { DEFAULT_BOOK_COLOR } from '../styles/bookColors';
import { createQueryClient } from './queryClient';
import { getAppDataQuery } from './useAppData';

interface AppRuntime {
  services: ServiceContext;
  queryClient: QueryClient;
  store: AppStore;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retryStartup: () => void }
  | { status: 'ready'; runtime: AppRuntime };

async function createRuntime(
  platform: AppPlatform,
  t: TFunction,
): Promise<AppRuntime> {
  const connection = await platform.openSqlConnection();
  const database = await openDatabase(connection, platform.clock);
  const services = { database, platform };
  await initializeLedger(services, {
    name: t('common.defaultBookName'),
    color: DEFAULT_BOOK_COLOR.base,
  });
  const queryClient = createQueryClient(database);
  const [{ settings }, appearance] = await Promise.all([
    queryClient.fetchQuery(getAppDataQuery(database)),
    loadAppearance(platform.flags),
  ]);
  const today = toLocalDate(platform.clock.getNow());
  return {
    services,
    queryClient,
    store: createAppStore(today, settings, appearance),
  };
}

/** Opens the database, then hides the splash screen on either outcome. */
export function useStartup(platform: AppPlatform): StartupState {
  const { t } = useTranslation();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const startApp = useCallback(() => {
    setState({ status: 'loading' });
    createRuntime(platform, t).then(
      runtime => setState({ status: 'ready', runtime }),
      error => setState({ status: 'failed', error, retryStartup: startApp }),
    );
  }, [platform, t]);
  useEffect(startApp, [startApp]);

  useEffect(() => {
    if (state.status !== 'loading') {
      platform.device.hideSplashScreen();
    }
  }, [platform, state.status]);

  return state;
}
