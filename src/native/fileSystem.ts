import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../platform/files';

export const fileSystem: FileSystem = {
  // A subdirectory, because the system and libraries also use the cache.
  cacheDirectory: `${CachesDirectoryPath}/hashpenny-files`,
  dataDirectory: DocumentDirectoryPath,
  createDirectory: path => mkdir(path),
  listDirectory: async path => ((await exists(path)) ? readdir(path) : []),
  getFileSize: async path => (await stat(path)).size,
  readBytes: async path => fromBase64(await readFile(path, 'base64')),
  async readFirstBytes(path, byteCount) {
    // On Android, `read` rejects for an empty file.
    const isEmpty = (await fileSystem.getFileSize(path)) === 0;
    return fromBase64(isEmpty ? '' : await read(path, byteCount, 0, 'base64'));
  },
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  writeBytes: (path, bytes) => writeFile(path, toBase64(bytes), 'base64'),
  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  async removePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
