import type {
  FileDialogs,
  FileSystem,
  ShareResult,
} from '../../src/platform/files';
import { getBaseName } from './fileSystem';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Tests and the preview replace the two handlers to act as the user. */
export interface FakeFileDialogs extends FileDialogs {
  sharedFiles: NamedFile[];
  isSuspended: boolean;
  onPick(): Promise<NamedFile | null>;
  onShare(file: NamedFile): Promise<ShareResult>;
}

export function createFakeFileDialogs(fileSystem: FileSystem): FakeFileDialogs {
  const dialogs: FakeFileDialogs = {
    sharedFiles: [],
    isSuspended: false,
    setSuspended(isSuspended) {
      dialogs.isSuspended = isSuspended;
    },
    onPick: async () => null,
    async onShare(file) {
      dialogs.sharedFiles.push(file);
      return 'shared';
    },

    async pickFile() {
      const file = await dialogs.onPick();
      if (!file) {
        return null;
      }
      const path = `${fileSystem.cacheDirectory}/picked-file`;
      await fileSystem.writeBytes(path, file.bytes);
      return { path, name: file.name };
    },

    async shareFile(path) {
      const bytes = await fileSystem.readBytes(path);
      return dialogs.onShare({ name: getBaseName(path), bytes });
    },
  };
  return dialogs;
}
