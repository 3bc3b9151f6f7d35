import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createTaskQueue } from '../database/taskQueue';
import { logError } from '../platform/logError';
import { removePartialBackups } from '../services/backup/automaticBackupFiles';
import { createDailyBackupIfDue } from '../services/backup/automaticBackups';
import { clearCacheDirectory } from '../services/exportFiles';
import { invalidateAutomaticBackups } from './useAutomaticBackups';
import { useServiceContext, usePlatform } from './useServiceContext';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** The time without a commit after which the daily backup starts. */
const IDLE_DELAY_MS = 3000;

function useLaunchCleanup(): void {
  const { fileSystem } = usePlatform();
  useEffect(() => {
    Promise.all([
      clearCacheDirectory(fileSystem),
      removePartialBackups(fileSystem),
    ]).catch(error => logError('Launch cleanup', error));
  }, [fileSystem]);
}

/** Checks for a due backup after launch, foreground, midnight and commits. */
function useDailyBackup(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { dailyBackupEnabled } = useSettings();
  const today = useToday();
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    if (!dailyBackupEnabled) {
      return undefined;
    }
    function runBackup(): void {
      enqueueTask(() => createDailyBackupIfDue(context))
        .then(() => invalidateAutomaticBackups(queryClient))
        .catch(error => logError('Daily backup', error));
    }
    let timeout = setTimeout(runBackup, IDLE_DELAY_MS);
    function restartTimeout(): void {
      clearTimeout(timeout);
      timeout = setTimeout(runBackup, IDLE_DELAY_MS);
    }
    const subscriptions = [
      context.database.addCommitListener(restartTimeout),
      context.platform.lifecycle.addListener(restartTimeout),
    ];
    return () => {
      clearTimeout(timeout);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [context, dailyBackupEnabled, enqueueTask, queryClient, today]);
}

export function useBackupMaintenance(): void {
  useLaunchCleanup();
  useDailyBackup();
}
