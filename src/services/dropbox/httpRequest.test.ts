/** @jest-environment node */
import { setImmediate } from 'node:timers/promises';
import { createLinkedDropboxFixture } from '../../../test/dropbox/createDropboxFixture';

let remote;
let server;

beforeEach(async () => {
  ({ remote, server } = await createLinkedDropboxFixture());
});

async function waitUntil(condition) {
  while (!condition()) {
    await setImmediate();
  }
}

function enqueueRateLimit(retryAfterSeconds) {
  server.enqueueReply({
    status: 429,
    headers: { 'Retry-After': String(retryAfterSeconds) },
    body: {
      error_summary: 'too_many_requests/..',
      error: {
        reason: { '.tag': 'too_many_requests' },
        retry_after: retryAfterSeconds,
      },
    },
  });
}

/** Waits for the client to start a timer of `delayMs`, then runs it. */
async function runRetryDelay(delayMs) {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  await waitUntil(() =>
    setTimeoutSpy.mock.calls.some(call => call[1] === delayMs),
  );
  setTimeoutSpy.mockRestore();
  jest.advanceTimersByTime(delayMs);
}

describe('the idle timeout', () => {
  it('rejects with offline after 15 s without a response', async () => {
    const interception = server.interceptNextRequest();
    const result = remote.listBackups();
    await interception;

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ code: 'offline' });
  });

  it('lets a transfer that makes progress run past 15 s', async () => {
    const onProgress = jest.fn();
    const interception = server.interceptNextRequest();
    const result = remote.downloadBackup('/backup.zip', onProgress);
    const response = await interception;
    response.writeHead(200, { 'Content-Length': 3 });

    for (const byteCount of [1, 2, 3]) {
      jest.advanceTimersByTime(14_999);
      response.write(Buffer.from([byteCount]));
      await waitUntil(() => onProgress.mock.calls.length >= byteCount);
    }

    expect(await result).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe('a failed request', () => {
  it('rejects with offline when a download is cut off', async () => {
    const interception = server.interceptNextRequest();
    const result = remote.downloadBackup('/backup.zip');
    const response = await interception;

    response.writeHead(200, { 'Content-Length': 100 });
    response.write(Buffer.alloc(50), () => response.destroy());

    await expect(result).rejects.toMatchObject({ code: 'offline' });
  });

  it.each([400, 403, 503])(
    'stays linked after a plain-text %i',
    async status => {
      server.enqueueReply({ status, body: 'Something went wrong' });

      await expect(remote.listBackups()).rejects.toMatchObject({
        code: 'unexpectedResponse',
        message: expect.stringContaining(`${status} Something went wrong`),
      });
      expect(await remote.listBackups()).toEqual([]);
    },
  );
});

describe('a 429 response', () => {
  it('is retried after Retry-After', async () => {
    enqueueRateLimit(2);

    const result = remote.listBackups();
    await runRetryDelay(2000);

    expect(await result).toEqual([]);
  });

  it('is retried only once', async () => {
    enqueueRateLimit(2);
    enqueueRateLimit(2);

    const result = remote.listBackups();
    await runRetryDelay(2000);

    await expect(result).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('is not retried when Retry-After exceeds 15 s', async () => {
    enqueueRateLimit(300);

    await expect(remote.listBackups()).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect(server.requests).toHaveLength(1);
  });
});
