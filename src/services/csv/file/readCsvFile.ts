import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { FileSystem } from '../../../platform/files';
import { MAX_FILE_MEBIBYTES } from '../limits';
import type { CsvTable } from '../types';
import { CsvFileError } from './CsvFileError';
import { findTable } from './findTable';
import { parseRows } from './parseRows';

export const DEFAULT_ENCODING = 'utf-8';

/** Zip (.xlsx, .ods, .numbers), OLE (.xls) and PDF. */
const BINARY_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0', '%PDF'];

/**
 * Reads the table in the file at `path`, or rejects with a `CsvFileError`.
 * `encoding` is a WHATWG label; a byte order mark takes precedence over it.
 */
export async function readCsvFile(
  fileSystem: Pick<FileSystem, 'getFileSize' | 'readBytes'>,
  path: string,
  encoding: string = DEFAULT_ENCODING,
): Promise<CsvTable> {
  if ((await fileSystem.getFileSize(path)) > MAX_FILE_MEBIBYTES * 2 ** 20) {
    throw new CsvFileError('tooLarge');
  }
  const bytes = await fileSystem.readBytes(path);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (BINARY_SIGNATURES.includes(signature)) {
    throw new CsvFileError('notText');
  }
  const text = decodeText(bytes, encoding);
  // ASCII text in UTF-16 is also valid UTF-8, with U+0000 in every other byte.
  if (text.slice(0, 2).includes('\0')) {
    throw new CsvFileError('undecodable');
  }
  return findTable(await parseRows(text));
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding, {
    fatal: true,
  });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new CsvFileError('undecodable');
  }
}
