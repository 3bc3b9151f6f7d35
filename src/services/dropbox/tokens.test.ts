/** @jest-environment node */
import { createLinkedDropboxFixture } from '../../../test/dropbox/createDropboxFixture';
import { buildErrorBody } from '../../../test/dropbox/protocol';

const LIST_PATH = '/api/2/files/list_folder';
const TOKEN_PATH = '/api/oauth2/token';
const EXPIRED_REPLY = {
  status: 401,
  body: buildErrorBody('expired_access_token'),
};

function getRequestPaths(server) {
  return server.requests.map(request => request.url);
}

async function expectUnlinked({ remote, secureStorage }) {
  await expect(remote.listBackups()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(await secureStorage.getSecret('dropboxToken')).toBeNull();
}

describe('an expired access token', () => {
  it('is refreshed once, and the new token is kept', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.oauth.expireAccessTokens();

    await remote.listBackups();
    await remote.listBackups();

    expect(getRequestPaths(server)).toEqual([
      LIST_PATH,
      TOKEN_PATH,
      LIST_PATH,
      LIST_PATH,
    ]);
  });

  it('can be refreshed again with the original refresh token', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.oauth.expireAccessTokens();
    await remote.listBackups();

    server.oauth.expireAccessTokens();

    expect(await remote.listBackups()).toEqual([]);
  });

  it('is recognized in the binary error body of a download', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.appFolder.addFile('backup.zip', Buffer.from([7]));
    server.oauth.expireAccessTokens();

    expect(await remote.downloadBackup('/backup.zip')).toEqual(
      Uint8Array.of(7),
    );
  });

  it('repeats an upload with its whole body', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.oauth.expireAccessTokens();

    await remote.uploadBackup('backup.zip', Uint8Array.of(1, 2, 3));

    expect(server.appFolder.findItem('/backup.zip').bytes).toEqual(
      Buffer.from([1, 2, 3]),
    );
  });

  it('stays linked when the connection drops during the refresh', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.enqueueReply(EXPIRED_REPLY);
    server.dropNextRequest();

    await expect(remote.listBackups()).rejects.toMatchObject({
      code: 'offline',
    });

    expect(await remote.listBackups()).toEqual([]);
  });

  it('unlinks when the refresh token is invalid', async () => {
    const fixture = await createLinkedDropboxFixture();
    fixture.server.oauth.expireAccessTokens();
    fixture.server.oauth.refreshTokens.clear();

    await expectUnlinked(fixture);
  });

  it('unlinks when the one retry is refused too', async () => {
    const fixture = await createLinkedDropboxFixture();
    fixture.server.enqueueReply(EXPIRED_REPLY);
    fixture.server.enqueueReply({ body: { access_token: 'sl.new' } });
    fixture.server.enqueueReply(EXPIRED_REPLY);

    await expectUnlinked(fixture);
  });
});

describe('an unusable token', () => {
  it('unlinks without a refresh when the user revoked access', async () => {
    const fixture = await createLinkedDropboxFixture();
    fixture.server.oauth.revokeAllTokens();

    await expectUnlinked(fixture);

    expect(getRequestPaths(fixture.server)).toEqual([LIST_PATH]);
  });

  it('unlinks without a request when the stored item is malformed', async () => {
    const fixture = await createLinkedDropboxFixture();
    await fixture.secureStorage.setSecret('dropboxToken', 'not JSON');

    await expectUnlinked(fixture);

    expect(fixture.server.requests).toEqual([]);
  });
});

describe('unlinkAccount', () => {
  it('revokes the refresh token, also after the access token expired', async () => {
    const { remote, server } = await createLinkedDropboxFixture();
    server.oauth.expireAccessTokens();

    await remote.unlinkAccount();

    expect(server.oauth.refreshTokens.size).toBe(0);
  });

  it('removes the stored tokens when offline', async () => {
    const { remote, server, secureStorage } =
      await createLinkedDropboxFixture();
    server.dropNextRequest();

    await remote.unlinkAccount();

    expect(await secureStorage.getSecret('dropboxToken')).toBeNull();
  });
});
