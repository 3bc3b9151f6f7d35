import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { BackupRemoteError } from '../../platform/backupRemote';
import type { Lifecycle, Unsubscribe } from '../../platform/device';
import type { DropboxOptions } from './options';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Encodes to 43 characters, the minimum length of a PKCE code verifier. */
const RANDOM_BYTE_COUNT = 32;

/** The redirect and the `active` state arrive in no guaranteed order. */
const REDIRECT_TIMEOUT_MS = 1000;

/** Calls `listener` when the app has been active for `REDIRECT_TIMEOUT_MS`. */
function addReturnListener(
  lifecycle: Lifecycle,
  listener: () => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = lifecycle.addListener(state => {
    clearTimeout(timeout);
    if (state === 'active') {
      timeout = setTimeout(listener, REDIRECT_TIMEOUT_MS);
    }
  });
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** React Native's `URL` parses only http(s) addresses. */
function parseQuery(url: string): URLSearchParams {
  return new URLSearchParams(url.match(/\?([^#]*)/)?.[1] ?? '');
}

/**
 * Opens `authorizeUrl` and resolves with the first URL that `isRedirect`
 * accepts, or with null when the user returns to the app without one.
 */
async function runBrowserFlow(
  { links, lifecycle }: DropboxOptions,
  authorizeUrl: string,
  isRedirect: (url: string) => boolean,
): Promise<string | null> {
  const subscriptions: Unsubscribe[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        links.addListener(url => {
          if (isRedirect(url)) {
            resolve(url);
          }
        }),
        addReturnListener(lifecycle, () => resolve(null)),
      );
      links.openUrl(authorizeUrl).catch(reject);
    });
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }
}

/** Returns null when the user denied access. */
function parseAuthorizationCode(redirectUrl: string): string | null {
  const query = parseQuery(redirectUrl);
  const code = query.get('code');
  const error = query.get('error');
  if (code === null && error !== 'access_denied') {
    throw new BackupRemoteError(
      'unexpectedResponse',
      `the redirect has no code, and error is "${error}"`,
    );
  }
  return code;
}

/** Runs the PKCE flow in the system browser. Resolves with null on cancel. */
export async function requestAuthorization(
  options: DropboxOptions,
): Promise<AuthorizationGrant | null> {
  const { appKey, endpoints, getRandomBytes } = options;
  const redirectUri = `db-${appKey}://2/token`;
  const codeVerifier = toBase64url(getRandomBytes(RANDOM_BYTE_COUNT));
  const state = toBase64url(getRandomBytes(RANDOM_BYTE_COUNT));
  const query = new URLSearchParams({
    client_id: appKey,
    response_type: 'code',
    token_access_type: 'offline',
    code_challenge: toBase64url(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
    redirect_uri: redirectUri,
    state,
  });

  const redirectUrl = await runBrowserFlow(
    options,
    `${endpoints.authorizeUrl}?${query.toString()}`,
    url =>
      url.startsWith(`${redirectUri}?`) &&
      parseQuery(url).get('state') === state,
  );
  const code = redirectUrl && parseAuthorizationCode(redirectUrl);
  return code ? { code, codeVerifier, redirectUri } : null;
}
