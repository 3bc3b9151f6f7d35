import { BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES } from '../../domain/backup';

export class InvalidBackupError extends Error {
  name = 'InvalidBackupError';
}

export class BackupTooNewError extends Error {
  name = 'BackupTooNewError';

  constructor(formatVersion: number) {
    super(
      `formatVersion must be at most ${BACKUP_FORMAT_VERSION}, got ${formatVersion}`,
    );
  }
}

export class BackupTooLargeError extends Error {
  name = 'BackupTooLargeError';
}

/** The automatic backup before an action failed, so the action did not run. */
export class AutomaticBackupError extends Error {
  name = 'AutomaticBackupError';
  readonly cause: unknown;

  constructor(cause: unknown) {
    super(`Automatic backup failed: ${cause}`);
    this.cause = cause;
  }
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupTooLargeError(
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, got ${sizeBytes}`,
    );
  }
}
