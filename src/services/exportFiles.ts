import { createId } from '../domain/ids';
import type { FileSystem } from '../platform/files';
import { logError } from '../platform/logError';

async function createTemporaryDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/**
 * Returns an unused path that ends in `fileName`. The file stays until the
 * next launch, because a share target may read it after the sheet has closed.
 */
export async function createExportPath(
  fileSystem: FileSystem,
  fileName: string,
): Promise<string> {
  return `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
}

/** Passes `task` an empty directory, and removes it when `task` settles. */
export async function runInTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    return await task(directory);
  } finally {
    await discardPath(fileSystem, directory);
  }
}

/** Removes `path`. Logs a failure, so that it hides no result or error. */
export function discardPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem
    .removePath(path)
    .catch(error => logError(`Removing "${path}"`, error));
}

/** Removes the exported, picked and temporary files that exist now. */
export async function clearCacheDirectory(
  fileSystem: FileSystem,
): Promise<void> {
  const { cacheDirectory } = fileSystem;
  for (const name of await fileSystem.listDirectory(cacheDirectory)) {
    await discardPath(fileSystem, `${cacheDirectory}/${name}`);
  }
}
