/** Paths are absolute and have no URL scheme. Text is UTF-8. */
export interface FileSystem {
  /** Emptied at every launch. It may not exist yet. */
  cacheDirectory: string;
  /** Private to the app, and never purged by the operating system. */
  dataDirectory: string;
  /** Creates missing parents too. Succeeds when `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the children; none when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes when the file is shorter. */
  readFirstBytes(path: string, byteCount: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. Succeeds when `path` is missing. */
  removePath(path: string): Promise<void>;
}

export interface ArchiveMember {
  name: string;
  /** The uncompressed size that the archive's header claims. */
  declaredSize: number;
}

/** The file is not a zip archive, or it is damaged or encrypted. */
export class InvalidArchiveError extends Error {
  name = 'InvalidArchiveError';
}

/** Reading rejects with `InvalidArchiveError` when the content is at fault. */
export interface Archiver {
  /** Zips one file under its base name. `archivePath` must not exist. */
  zipFile(sourcePath: string, archivePath: string): Promise<void>;
  listMembers(archivePath: string): Promise<ArchiveMember[]>;
  /** Writes one member to `outputDirectory`/`memberName`. */
  extractMember(
    archivePath: string,
    memberName: string,
    outputDirectory: string,
  ): Promise<void>;
}

export interface PickedFile {
  /** A copy in the cache directory. */
  path: string;
  name: string | null;
}

export type ShareResult = 'shared' | 'cancelled';

export interface FileDialogs {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
  /**
   * Keeps the system's dialogs off the lock screen. While suspended, a share is
   * cancelled, and a pick waits to reopen its picker.
   */
  setSuspended(isSuspended: boolean): void;
}
