import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Lifecycle } from '../platform/device';
import type { FileDialogs, PickedFile } from '../platform/files';
import { createExportPath, discardPath } from '../services/exportFiles';
import { fileSystem } from './fileSystem';
import { NativeHashpenny } from './specs/NativeHashpenny';
import { getAndroidModule } from './specs/NativeHashpennyAndroid';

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

async function openPicker(): Promise<PickedFile | null> {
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
}

/** Resolves with false when the user cancels. */
async function openShareSheet(
  path: string,
  mimeType: string,
): Promise<boolean> {
  if (Platform.OS === 'android') {
    // There, react-native-share reports most completed shares as cancelled.
    return getAndroidModule().shareFile(path, mimeType);
  }
  const { success } = await Share.open({
    url: FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/'),
    failOnCancel: false,
  });
  return success;
}

export function createFileDialogs(lifecycle: Lifecycle): FileDialogs {
  let isSuspended = false;
  let isDialogOpen = false;
  let onSuspend: (() => void) | undefined;
  let onResume: (() => void) | undefined;

  function trackDialog<Result>(result: Promise<Result>): Promise<Result> {
    isDialogOpen = true;
    return result.finally(() => {
      isDialogOpen = false;
    });
  }

  async function pickFile(): Promise<PickedFile | null> {
    while (isSuspended) {
      await new Promise<void>(resolve => {
        onResume = resolve;
      });
    }
    const file = await trackDialog(openPicker());
    return file === null && isSuspended ? pickFile() : file;
  }

  return {
    pickFile,

    async shareFile(path, mimeType) {
      // A sheet opened in the background would be usable before the app locks.
      if (isSuspended || lifecycle.getState() === 'background') {
        return 'cancelled';
      }
      // iOS may never report the result of a sheet that the app has dismissed.
      const suspension = new Promise<boolean>(resolve => {
        onSuspend = () => resolve(false);
      });
      const isShared = await trackDialog(
        Promise.race([openShareSheet(path, mimeType), suspension]),
      );
      return isShared ? 'shared' : 'cancelled';
    },

    setSuspended(shouldSuspend) {
      isSuspended = shouldSuspend;
      if (!isSuspended) {
        onResume?.();
      } else if (isDialogOpen) {
        NativeHashpenny.dismissFileDialog();
        onSuspend?.();
      }
    },
  };
}
