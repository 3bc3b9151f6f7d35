import type { ProgressListener, Timestamp } from '../domain/types';

export interface RemoteBackup {
  path: string;
  name: string;
  sizeBytes: number;
  modifiedAt: Timestamp;
}

export type BackupRemoteErrorCode =
  | 'offline'
  | 'unauthorized'
  | 'insufficientSpace'
  | 'notFound'
  | 'rateLimited'
  | 'unexpectedResponse';

/** After `unauthorized`, the remote has already removed its stored token. */
export class BackupRemoteError extends Error {
  readonly code: BackupRemoteErrorCode;

  constructor(code: BackupRemoteErrorCode, detail: string) {
    super(`BackupRemote request failed with ${code}: ${detail}`);
    this.name = 'BackupRemoteError';
    this.code = code;
  }
}

/** A failed request rejects with a `BackupRemoteError`. */
export interface BackupRemote {
  linkAccount(): Promise<'linked' | 'cancelled'>;
  /** Removes the stored token, also when offline. */
  unlinkAccount(): Promise<void>;
  /** Never overwrites an existing file. */
  uploadBackup(
    fileName: string,
    bytes: Uint8Array,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Newest first. */
  listBackups(): Promise<RemoteBackup[]>;
  downloadBackup(
    path: string,
    onProgress?: ProgressListener,
  ): Promise<Uint8Array>;
}
