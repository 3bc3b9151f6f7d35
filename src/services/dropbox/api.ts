import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import type { ProgressListener } from '../../domain/types';
import type { DropboxOptions } from './options';
import { assertSuccess, parseResponse } from './responses';
import { sendAuthorizedRequest } from './tokens';

const fileMetadataSchema = z.object({
  name: z.string(),
  size: z.number(),
  server_modified: z.iso.datetime(),
});

const listFolderResultSchema = z.object({
  entries: z.array(
    z.discriminatedUnion('.tag', [
      fileMetadataSchema.extend({ '.tag': z.literal('file') }),
      z.object({ '.tag': z.enum(['folder', 'deleted']) }),
    ]),
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});

export type FileMetadata = z.infer<typeof fileMetadataSchema>;

/** An HTTP header holds only ASCII, so other characters become JSON escapes. */
function encodeHeaderArgument(argument: object): string {
  return JSON.stringify(argument).replace(
    /[\u007f-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function callRpcRoute(
  options: DropboxOptions,
  route: string,
  argument: object | null,
): Promise<AxiosResponse> {
  return sendAuthorizedRequest(options, {
    method: 'POST',
    url: `${options.endpoints.apiUrl}/2/${route}`,
    headers: { 'Content-Type': 'application/json' },
    data: JSON.stringify(argument),
  });
}

/** When `path` exists, Dropbox appends a number to the new file's name. */
export async function uploadFile(
  options: DropboxOptions,
  path: string,
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<void> {
  const argument = { path, mode: 'add', autorename: true, mute: true };
  const response = await sendAuthorizedRequest(options, {
    method: 'POST',
    url: `${options.endpoints.contentUrl}/2/files/upload`,
    headers: {
      'Content-Type': 'application/octet-stream',
      'Dropbox-API-Arg': encodeHeaderArgument(argument),
    },
    // Given a typed array, axios sends its whole backing buffer.
    data: bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.length),
    onUploadProgress: onProgress,
  });
  parseResponse(response, fileMetadataSchema);
}

export async function downloadFile(
  options: DropboxOptions,
  path: string,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const response = await sendAuthorizedRequest(options, {
    method: 'GET',
    url: `${options.endpoints.contentUrl}/2/files/download`,
    headers: {
      // Every file has the same URL, and no backup belongs in the HTTP cache.
      'Cache-Control': 'no-cache, no-store',
      'Dropbox-API-Arg': encodeHeaderArgument({ path }),
    },
    responseType: 'arraybuffer',
    onDownloadProgress: onProgress,
  });
  assertSuccess(response);
  return new Uint8Array(response.data);
}

/** Returns the files in the root of the app folder, in no particular order. */
export async function listFiles(
  options: DropboxOptions,
): Promise<FileMetadata[]> {
  const files: FileMetadata[] = [];
  let response = await callRpcRoute(options, 'files/list_folder', { path: '' });
  while (true) {
    const page = parseResponse(response, listFolderResultSchema);
    files.push(...page.entries.filter(entry => entry['.tag'] === 'file'));
    if (!page.has_more) {
      return files;
    }
    response = await callRpcRoute(options, 'files/list_folder/continue', {
      cursor: page.cursor,
    });
  }
}

/** Disables the stored access token and its refresh token. */
export async function revokeTokens(options: DropboxOptions): Promise<void> {
  assertSuccess(await callRpcRoute(options, 'auth/token/revoke', null));
}
