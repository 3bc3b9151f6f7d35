import { unzipSync, zipSync } from 'fflate';
import type {
  ArchiveMember,
  Archiver,
  FileSystem,
} from '../../src/platform/files';
import { getBaseName } from './fileSystem';

/** Reads and writes real zip archives on `fileSystem`. */
export function createFakeArchiver(fileSystem: FileSystem): Archiver {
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
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter({ name, originalSize }) {
          members.push({ name, declaredSize: originalSize });
          return false;
        },
      });
      return members;
    },

    async extractArchive(archivePath, outputDirectory) {
      const members = unzipSync(await fileSystem.readBytes(archivePath));
      await fileSystem.createDirectory(outputDirectory);
      for (const [name, bytes] of Object.entries(members)) {
        await fileSystem.writeBytes(`${outputDirectory}/${name}`, bytes);
      }
    },
  };
}
