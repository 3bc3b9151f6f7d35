import { useTranslation } from 'react-i18next';
import type { BackupFile } from '../../domain/backup';
import {
  useProgressMutation,
  type ProgressMutation,
} from '../../hooks/useProgressMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { RemoteBackup } from '../../platform/backupRemote';
import type { AutomaticBackup } from '../../services/backup/automaticBackupFiles';
import { readBackup } from '../../services/backup/readBackup';
import { readRemoteBackup } from '../../services/backup/remoteBackups';

export type StoredBackupSource =
  | ({ kind: 'remote' } & RemoteBackup)
  | ({ kind: 'automatic' } & AutomaticBackup);

type BackupSource = { kind: 'picker' } | StoredBackupSource;

export interface LoadedBackup {
  backup: BackupFile;
  /** Tells the user which file `backup` came from. */
  sourceLabel: string | null;
  /** Set for an automatic backup. */
  sourcePath?: string;
}

/** Its result is null when the user cancels the picker. */
export type LoadBackupMutation = ProgressMutation<
  LoadedBackup | null,
  BackupSource
>;

/** Reads and validates a backup for the preview. It changes no data. */
export function useLoadBackup(): LoadBackupMutation {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { fileDialogs } = context.platform;

  return useProgressMutation(async (onProgress, source: BackupSource) => {
    switch (source.kind) {
      case 'remote':
        return {
          backup: await readRemoteBackup(context, source, onProgress),
          sourceLabel: source.name,
        };
      case 'automatic':
        return {
          backup: await readBackup(context, source.path, onProgress),
          sourceLabel: t(`backup.snapshots.reasons.${source.reason}`),
          sourcePath: source.path,
        };
      case 'picker': {
        const file = await fileDialogs.pickFile();
        return (
          file && {
            backup: await readBackup(context, file.path, onProgress),
            sourceLabel: file.name,
          }
        );
      }
    }
  });
}
