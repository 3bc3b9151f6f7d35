import axios, {
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ProgressListener } from '../../domain/types';
import { BackupRemoteError } from '../../platform/backupRemote';

export interface HttpRequest extends Pick<
  AxiosRequestConfig,
  'data' | 'responseType'
> {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  onUploadProgress?: ProgressListener;
  onDownloadProgress?: ProgressListener;
}

const IDLE_TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_AFTER_SECONDS = 1;

/**
 * Aborts after `IDLE_TIMEOUT_MS` without progress. The `timeout` of axios is
 * unsuitable, because Android applies it to the whole transfer.
 */
async function sendWithIdleTimeout(
  request: HttpRequest,
): Promise<AxiosResponse> {
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  function reportProgress(
    { progress }: AxiosProgressEvent,
    listener: ProgressListener | undefined,
  ): void {
    restartTimeout();
    if (progress !== undefined) {
      listener?.(progress);
    }
  }

  restartTimeout();
  try {
    return await axios.request({
      ...request,
      signal: controller.signal,
      validateStatus: null,
      onUploadProgress: event =>
        reportProgress(event, request.onUploadProgress),
      onDownloadProgress: event =>
        reportProgress(event, request.onDownloadProgress),
    });
  } catch (error) {
    throw new BackupRemoteError('offline', `${request.url}: ${error}`);
  } finally {
    clearTimeout(timeout);
  }
}

/**
 * Resolves with a response of any status, and rejects with `offline` when none
 * arrives. Repeats `request` once after a 429 with a short `Retry-After`.
 */
export async function sendRequest(
  request: HttpRequest,
): Promise<AxiosResponse> {
  const response = await sendWithIdleTimeout(request);
  if (response.status !== 429) {
    return response;
  }
  const retryAfterMs =
    (Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS) *
    1000;
  if (retryAfterMs > IDLE_TIMEOUT_MS) {
    return response;
  }
  await new Promise(resolve => setTimeout(resolve, retryAfterMs));
  return sendWithIdleTimeout(request);
}
