import { utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { BACKUP_JSON_NAME, type BackupFile } from '../../domain/backup';
import type { ProgressListener } from '../../domain/types';
import {
  InvalidArchiveError,
  type ArchiveMember,
  type FileSystem,
} from '../../platform/files';
import type { AppPlatform } from '../../platform/types';
import { runInTemporaryDirectory } from '../exportFiles';
import type { ServiceContext } from '../types';
import { assertBackupSize, InvalidBackupError } from './errors';
import { validateBackup } from './validateBackup';

const SIGNATURE_BYTE_COUNT = 256;

/** Matches a ".." segment, and the "._" metadata files that macOS adds. */
const IGNORED_MEMBER_PATTERN = /(^|\/)\.[._]/;

/**
 * Reads and validates the backup at `path`, zipped or not. The content decides
 * how it is read; the file name is ignored.
 */
export async function readBackup(
  { platform }: ServiceContext,
  path: string,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const json = await readJson(platform, path).catch(error => {
    throw error instanceof InvalidArchiveError
      ? new InvalidBackupError(error.message)
      : error;
  });
  return validateBackup(json, onProgress);
}

async function readJson(platform: AppPlatform, path: string): Promise<unknown> {
  // `trimStart` also removes the BOM that a text editor may have added.
  const signature = utf8toStringLoose(
    await platform.fileSystem.readFirstBytes(path, SIGNATURE_BYTE_COUNT),
  ).trimStart();
  if (signature.startsWith('PK')) {
    return readZippedJson(platform, path);
  }
  if (signature.startsWith('{')) {
    return readPlainJson(platform.fileSystem, path);
  }
  throw new InvalidBackupError(
    `"${path}" is neither a zip archive nor a JSON object`,
  );
}

async function readZippedJson(
  { archiver, fileSystem }: AppPlatform,
  archivePath: string,
): Promise<unknown> {
  const member = findBackupMember(await archiver.listMembers(archivePath));
  assertBackupSize(member.declaredSize);
  return runInTemporaryDirectory(fileSystem, async outputDirectory => {
    await archiver.extractMember(archivePath, member.name, outputDirectory);
    return readPlainJson(fileSystem, `${outputDirectory}/${member.name}`);
  });
}

/** A desktop may have renamed `backup.json` or zipped it inside a directory. */
function findBackupMember(members: ArchiveMember[]): ArchiveMember {
  const jsonMembers = members.filter(
    ({ name }) => /\.json$/i.test(name) && !IGNORED_MEMBER_PATTERN.test(name),
  );
  const namedMembers = jsonMembers.filter(
    ({ name }) => name.split('/').pop() === BACKUP_JSON_NAME,
  );
  const candidates = namedMembers.length > 0 ? namedMembers : jsonMembers;
  if (candidates.length !== 1) {
    throw new InvalidBackupError(
      `members must hold one ${BACKUP_JSON_NAME}, got ${candidates.length}`,
    );
  }
  return candidates[0];
}

async function readPlainJson(
  fileSystem: FileSystem,
  jsonPath: string,
): Promise<unknown> {
  assertBackupSize(await fileSystem.getFileSize(jsonPath));
  const bytes = await fileSystem.readBytes(jsonPath);
  try {
    return JSON.parse(utf8toString(bytes).trimStart());
  } catch (error) {
    throw new InvalidBackupError(`"${jsonPath}" is not UTF-8 JSON: ${error}`);
  }
}
