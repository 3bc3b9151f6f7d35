import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import {
  BackupRemoteError,
  type BackupRemoteErrorCode,
} from '../../platform/backupRemote';

const MAX_DETAIL_LENGTH = 300;

const ERROR_CODES_BY_TAG: [tag: string, code: BackupRemoteErrorCode][] = [
  ['insufficient_space', 'insufficientSpace'],
  ['member_folder_insufficient_space', 'insufficientSpace'],
  ['not_found', 'notFound'],
  ['too_many_write_operations', 'rateLimited'],
];

/** The body is parsed JSON, plain text or, for a download, bytes. */
function getBodyText({ config, data }: AxiosResponse): string {
  if (config.responseType === 'arraybuffer') {
    return utf8toStringLoose(new Uint8Array(data));
  }
  return typeof data === 'string' ? data : JSON.stringify(data);
}

/** Matches at any depth, because each route nests its error unions differently. */
export function hasErrorTag(response: AxiosResponse, tag: string): boolean {
  return response.status >= 400 && getBodyText(response).includes(`"${tag}"`);
}

export function createResponseError(
  code: BackupRemoteErrorCode,
  response: AxiosResponse,
): BackupRemoteError {
  const body = getBodyText(response).slice(0, MAX_DETAIL_LENGTH);
  return new BackupRemoteError(
    code,
    `${response.config.url} returned ${response.status} ${body}`,
  );
}

function getErrorCode(response: AxiosResponse): BackupRemoteErrorCode {
  if (response.status === 429) {
    return 'rateLimited';
  }
  const match = ERROR_CODES_BY_TAG.find(([tag]) => hasErrorTag(response, tag));
  return match ? match[1] : 'unexpectedResponse';
}

export function assertSuccess(response: AxiosResponse): void {
  if (response.status !== 200) {
    throw createResponseError(getErrorCode(response), response);
  }
}

export function parseResponse<Body>(
  response: AxiosResponse,
  schema: ZodType<Body>,
): Body {
  assertSuccess(response);
  const result = schema.safeParse(response.data);
  if (!result.success) {
    // The body is omitted, because it may hold a token.
    throw new BackupRemoteError(
      'unexpectedResponse',
      `${response.config.url} returned a body that does not match its schema`,
    );
  }
  return result.data;
}
