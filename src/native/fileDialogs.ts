import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileDialogs } from '../platform/files';
import { createExportPath, discardPath } from '../services/exportFiles';
import { fileSystem } from './fileSystem';

/** A provider's own file name may be null or contain any character. */
const COPY_FILE_NAME = 'picked-file';
const FILE_SCHEME = 'file://';

async function copyToCacheDirectory(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for "${uri}": ${copy.copyError}`);
  }
  // The library copies into a new directory that no launch would clear.
  const copyPath = decodeURIComponent(copy.localUri.slice(FILE_SCHEME.length));
  const path = await createExportPath(fileSystem, COPY_FILE_NAME);
  await fileSystem.moveFile(copyPath, path);
  await discardPath(fileSystem, copyPath.slice(0, copyPath.lastIndexOf('/')));
  return path;
}

export const fileDialogs: FileDialogs = {
  async pickFile() {
    try {
      // No type filter: mail and cloud providers often report a wrong type.
      const [{ uri, name }] = await pick({ mode: 'import' });
      return { path: await copyToCacheDirectory(uri), name };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/'),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
