/** @jest-environment node */
import { createDropboxFixture } from '../../../test/dropbox/createDropboxFixture';

async function startSignIn() {
  const fixture = await createDropboxFixture();
  const { remote, links, lifecycle, server } = fixture;
  const result = remote.linkAccount();
  lifecycle.setState('background');
  const redirectUrl = server.oauth.approveAuthorization(links.openedUrls[0]);
  return { ...fixture, result, redirectUrl };
}

function returnToApp(lifecycle) {
  lifecycle.setState('active');
  jest.advanceTimersByTime(1000);
}

describe('linkAccount', () => {
  it('obtains tokens that the server accepts', async () => {
    const { remote, links, result, redirectUrl } = await startSignIn();

    links.receiveUrl(redirectUrl);

    expect(await result).toBe('linked');
    expect(await remote.listBackups()).toEqual([]);
  });

  it('accepts a redirect that arrives just after the return', async () => {
    const { links, lifecycle, result, redirectUrl } = await startSignIn();

    lifecycle.setState('active');
    jest.advanceTimersByTime(500);
    links.receiveUrl(redirectUrl);

    expect(await result).toBe('linked');
  });

  it('keeps waiting when the app is active only briefly', async () => {
    const { links, lifecycle, result, redirectUrl } = await startSignIn();

    lifecycle.setState('active');
    lifecycle.setState('background');
    jest.advanceTimersByTime(300_000);
    links.receiveUrl(redirectUrl);

    expect(await result).toBe('linked');
  });

  it('is cancelled by a return without a redirect', async () => {
    const { lifecycle, secureStorage, result } = await startSignIn();

    returnToApp(lifecycle);

    expect(await result).toBe('cancelled');
    expect(await secureStorage.getSecret('dropboxToken')).toBeNull();
  });

  it('is cancelled when the user denies access', async () => {
    const { links, result, redirectUrl } = await startSignIn();

    links.receiveUrl(redirectUrl.replace(/code=[^&]+/, 'error=access_denied'));

    expect(await result).toBe('cancelled');
  });

  it('rejects when the redirect carries another error', async () => {
    const { links, result, redirectUrl } = await startSignIn();

    links.receiveUrl(redirectUrl.replace(/code=[^&]+/, 'error=server_error'));

    await expect(result).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });

  it('never redeems a code whose state differs', async () => {
    const { links, lifecycle, server, result, redirectUrl } =
      await startSignIn();

    links.receiveUrl(redirectUrl.replace(/state=.+/, 'state=stale'));
    returnToApp(lifecycle);

    expect(await result).toBe('cancelled');
    expect(server.requests).toEqual([]);
  });

  it.each(['state', 'code_challenge'])(
    'uses a new %s each time',
    async name => {
      const { remote, links } = await createDropboxFixture();

      remote.linkAccount();
      remote.linkAccount();

      const [firstValue, secondValue] = links.openedUrls.map(url =>
        new URL(url).searchParams.get(name),
      );
      expect(firstValue).not.toBe(secondValue);
    },
  );

  it('stores nothing when the connection drops during the exchange', async () => {
    const { links, server, secureStorage, result, redirectUrl } =
      await startSignIn();
    server.dropNextRequest();

    links.receiveUrl(redirectUrl);

    await expect(result).rejects.toMatchObject({ code: 'offline' });
    expect(await secureStorage.getSecret('dropboxToken')).toBeNull();
  });

  it('rejects when no browser opens', async () => {
    const { remote, links } = await createDropboxFixture();
    links.openUrl = () => Promise.reject(new Error('No activity found'));

    await expect(remote.linkAccount()).rejects.toThrow('No activity found');
  });
});
