import {
  unzipSync,
  zipSync,
  type UnzipFileFilter,
  type Unzipped,
} from 'fflate';
import {
  InvalidArchiveError,
  type ArchiveMember,
  type Archiver,
  type FileSystem,
} from '../../src/platform/files';
import { getBaseName, getParentPath } from './fileSystem';

/** Reads and writes real zip archives on `fileSystem`. */
export function createFakeArchiver(fileSystem: FileSystem): Archiver {
  async function unzipFile(
    archivePath: string,
    filter: UnzipFileFilter,
  ): Promise<Unzipped> {
    const bytes = await fileSystem.readBytes(archivePath);
    try {
      return unzipSync(bytes, { filter });
    } catch (error) {
      throw new InvalidArchiveError(`Cannot read "${archivePath}": ${error}`);
    }
  }

  return {
    async zipFile(sourcePath, archivePath) {
      const bytes = await fileSystem.readBytes(sourcePath);
      await fileSystem.writeBytes(
        archivePath,
        zipSync({ [getBaseName(sourcePath)]: bytes }, { level: 1 }),
      );
    },

    async listMembers(archivePath) {
      const members: ArchiveMember[] = [];
      await unzipFile(archivePath, ({ name, originalSize }) => {
        members.push({ name, declaredSize: originalSize });
        return false;
      });
      return members;
    },

    async extractMember(archivePath, memberName, outputDirectory) {
      const members = await unzipFile(
        archivePath,
        ({ name }) => name === memberName,
      );
      const outputPath = `${outputDirectory}/${memberName}`;
      await fileSystem.createDirectory(getParentPath(outputPath));
      await fileSystem.writeBytes(outputPath, members[memberName]);
    },
  };
}
