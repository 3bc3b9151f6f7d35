import { createId } from '../../domain/ids';
import type { Timestamp } from '../../domain/types';
import type { FileSystem } from '../../platform/files';
import { discardPath } from '../exportFiles';

const REASONS = [
  'daily',
  'restore',
  'bookDelete',
  'tagMerge',
  'tagDelete',
  'csvImport',
] as const;

export type AutomaticBackupReason = (typeof REASONS)[number];

export interface AutomaticBackupDetails {
  reason: AutomaticBackupReason;
  createdAt: Timestamp;
  entryCount: number;
  /** The result of `getLedgerFingerprint` for the backed-up rows. */
  fingerprint: string;
}

export interface AutomaticBackup extends AutomaticBackupDetails {
  path: string;
  /** Orders the backups. Unlike `createdAt`, it ignores the phone's clock. */
  sequenceNumber: number;
}

/** The name holds every detail, so no index can disagree with the files. */
const FILE_NAME_PATTERN = new RegExp(
  `^(\\d+)_(${REASONS.join('|')})_(\\d+)_(\\d+)_([0-9a-f]+)\\.zip$`,
);
const PARTIAL_SUFFIX = '.partial';

function getDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/automatic-backups`;
}

function formatFileName(
  sequenceNumber: number,
  { reason, createdAt, entryCount, fingerprint }: AutomaticBackupDetails,
): string {
  const epochMs = Date.parse(createdAt);
  return `${sequenceNumber}_${reason}_${epochMs}_${entryCount}_${fingerprint}.zip`;
}

function parseFileName(
  directory: string,
  fileName: string,
): AutomaticBackup | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) {
    return null;
  }
  const [, sequenceNumber, reason, epochMs, entryCount, fingerprint] = match;
  return {
    path: `${directory}/${fileName}`,
    sequenceNumber: Number(sequenceNumber),
    reason: reason as AutomaticBackupReason,
    createdAt: new Date(Number(epochMs)).toISOString(),
    entryCount: Number(entryCount),
    fingerprint,
  };
}

/** Lists the complete automatic backups, last written first. */
export async function listAutomaticBackups(
  fileSystem: FileSystem,
): Promise<AutomaticBackup[]> {
  const directory = getDirectory(fileSystem);
  const fileNames = await fileSystem.listDirectory(directory);
  return fileNames
    .map(fileName => parseFileName(directory, fileName))
    .filter(backup => backup !== null)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/**
 * Gives the file that `writeArchive` writes a listed name only once it is
 * complete. Resolves with its final path.
 */
export async function storeAutomaticBackup(
  fileSystem: FileSystem,
  writeArchive: (archivePath: string) => Promise<AutomaticBackupDetails>,
): Promise<string> {
  const directory = getDirectory(fileSystem);
  const partialPath = `${directory}/${createId()}${PARTIAL_SUFFIX}`;
  await fileSystem.createDirectory(directory);
  try {
    const details = await writeArchive(partialPath);
    const [latestBackup] = await listAutomaticBackups(fileSystem);
    const sequenceNumber = (latestBackup?.sequenceNumber ?? 0) + 1;
    const path = `${directory}/${formatFileName(sequenceNumber, details)}`;
    await fileSystem.moveFile(partialPath, path);
    return path;
  } catch (error) {
    await discardPath(fileSystem, partialPath);
    throw error;
  }
}

/** Removes the files that a terminated process left half-written. */
export async function removePartialBackups(
  fileSystem: FileSystem,
): Promise<void> {
  const directory = getDirectory(fileSystem);
  for (const fileName of await fileSystem.listDirectory(directory)) {
    if (fileName.endsWith(PARTIAL_SUFFIX)) {
      await discardPath(fileSystem, `${directory}/${fileName}`);
    }
  }
}
