import { randomBytes } from '@noble/hashes/utils.js';
import { createFakeLifecycle, createFakeLinks } from '../../dev/fakes/device';
import { createFakeSecureStorage } from '../../dev/fakes/security';
import { createDropboxRemote } from '../../src/services/dropbox/createDropboxRemote';
import { DropboxServer } from './dropboxServer';
import { APP_KEY } from './oauthService';

const runningServers = [];

// Sockets need real ticks; the client's timeouts are advanced by the test.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  runningServers.splice(0).forEach(server => server.stop());
  jest.useRealTimers();
});

/** Returns the real client and a local server, which stops after the test. */
export async function createDropboxFixture() {
  const server = new DropboxServer();
  runningServers.push(server);
  const options = {
    appKey: APP_KEY,
    endpoints: await server.start(),
    secureStorage: createFakeSecureStorage(new Map()),
    links: createFakeLinks(),
    lifecycle: createFakeLifecycle(),
    getRandomBytes: randomBytes,
  };
  return { ...options, server, remote: createDropboxRemote(options) };
}

export async function createLinkedDropboxFixture() {
  const fixture = await createDropboxFixture();
  const { remote, links, server } = fixture;
  const result = remote.linkAccount();
  links.receiveUrl(server.oauth.approveAuthorization(links.openedUrls[0]));
  await result;
  server.requests = [];
  return fixture;
}
