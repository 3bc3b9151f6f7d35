import { strToU8 } from 'fflate';
import type { FileSystem } from '../../src/platform/files';

/** A file is the list of chunks that were written to it. */
export type FileNode = Uint8Array[] | 'directory';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  if (chunks.length === 1) {
    return chunks[0];
  }
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSystem(nodes: Map<string, FileNode>): FileSystem {
  const cacheDirectory = '/cache';
  const dataDirectory = '/data';
  nodes.set(cacheDirectory, 'directory');
  nodes.set(dataDirectory, 'directory');

  function getChunks(path: string): Uint8Array[] {
    const node = nodes.get(path);
    if (!Array.isArray(node)) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return node;
  }

  function setChunks(path: string, chunks: Uint8Array[]): void {
    if (nodes.get(getParentPath(path)) !== 'directory') {
      throw new Error(`ENOENT: no parent directory for "${path}"`);
    }
    nodes.set(path, chunks);
  }

  return {
    cacheDirectory,
    dataDirectory,
    async createDirectory(path) {
      for (let current = path; current; current = getParentPath(current)) {
        nodes.set(current, 'directory');
      }
    },
    listDirectory: async path =>
      [...nodes.keys()]
        .filter(childPath => getParentPath(childPath) === path)
        .map(getBaseName),
    getFileSize: async path => countBytes(getChunks(path)),
    readBytes: async path => concatenateChunks(getChunks(path)),
    readFirstBytes: async (path, byteCount) =>
      concatenateChunks(getChunks(path)).slice(0, byteCount),
    writeText: async (path, text) => setChunks(path, [strToU8(text)]),
    async appendText(path, text) {
      // In place: the preview's `nodes.set` would store the whole file again.
      getChunks(path).push(strToU8(text));
    },
    writeBytes: async (path, bytes) => setChunks(path, [bytes]),
    async moveFile(sourcePath, targetPath) {
      if (nodes.has(targetPath)) {
        throw new Error(`EEXIST: targetPath "${targetPath}" exists`);
      }
      setChunks(targetPath, getChunks(sourcePath));
      nodes.delete(sourcePath);
    },
    async removePath(path) {
      for (const nodePath of [...nodes.keys()]) {
        if (nodePath === path || nodePath.startsWith(`${path}/`)) {
          nodes.delete(nodePath);
        }
      }
    },
  };
}
