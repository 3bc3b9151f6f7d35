import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import { InvalidArchiveError, type Archiver } from '../platform/files';

/**
 * The library reports both a damaged archive and a failed write as ERR_UNZIP.
 * These are the messages of a failed write on Android and on iOS.
 */
const WRITE_FAILURE_PATTERN = /ENOSPC|EDQUOT|failed to write/;

function throwReadError(error: Error): never {
  throw WRITE_FAILURE_PATTERN.test(error.message)
    ? error
    : new InvalidArchiveError(error.message);
}

export const archiver: Archiver = {
  async zipFile(sourcePath, archivePath) {
    // A string instead of an array would name a directory.
    await zip([sourcePath], archivePath, BEST_SPEED);
  },

  async listMembers(archivePath) {
    const entries = await listContents(archivePath).catch(throwReadError);
    return entries.map(({ path, size }) => ({
      name: path,
      declaredSize: size,
    }));
  },

  async extractMember(archivePath, memberName, outputDirectory) {
    await unzip(archivePath, outputDirectory, { entries: [memberName] }).catch(
      throwReadError,
    );
  },
};
