import { createHash, randomUUID } from 'node:crypto';
import {
  assertValidInput,
  buildErrorBody,
  HttpError,
  parseRpcArgument,
} from './protocol';

export const APP_KEY = 'testappkey12345';
const REDIRECT_URI = `db-${APP_KEY}://2/token`;

const REQUIRED_AUTHORIZE_PARAMETERS = {
  client_id: APP_KEY,
  response_type: 'code',
  redirect_uri: REDIRECT_URI,
  code_challenge_method: 'S256',
};

function assertValidGrant(condition) {
  if (!condition) {
    throw new HttpError(400, { error: 'invalid_grant' });
  }
}

function matchesChallenge(codeVerifier, codeChallenge) {
  return (
    /^[\w.~-]{43,128}$/.test(codeVerifier) &&
    createHash('sha256').update(codeVerifier).digest('base64url') ===
      codeChallenge
  );
}

/** The authorization code flow with PKCE, for an app without a secret. */
export class OAuthService {
  authorizationsByCode = new Map();
  accessTokens = new Map();
  refreshTokens = new Set();

  /** Returns the redirect that follows the user's approval of `authorizeUrl`. */
  approveAuthorization(authorizeUrl) {
    const query = new URL(authorizeUrl).searchParams;
    for (const [name, value] of Object.entries(REQUIRED_AUTHORIZE_PARAMETERS)) {
      assertValidInput(query.get(name) === value, `${name} must be ${value}`);
    }
    const code = randomUUID();
    this.authorizationsByCode.set(code, query);
    return `${REDIRECT_URI}?code=${code}&state=${query.get('state')}`;
  }

  expireAccessTokens() {
    for (const token of this.accessTokens.values()) {
      token.isExpired = true;
    }
  }

  revokeAllTokens() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  authenticateRequest({ headers }) {
    const [, accessToken] = headers.authorization?.match(/^Bearer (.+)/) ?? [];
    assertValidInput(accessToken, 'the Authorization header is missing');
    const token = this.accessTokens.get(accessToken);
    if (!token) {
      throw new HttpError(401, buildErrorBody('invalid_access_token'));
    }
    if (token.isExpired) {
      throw new HttpError(401, buildErrorBody('expired_access_token'));
    }
  }

  handleToken({ method, headers, body }) {
    assertValidInput(method === 'POST', 'the method must be POST');
    assertValidInput(
      headers['content-type'] === 'application/x-www-form-urlencoded',
      'Content-Type must be application/x-www-form-urlencoded',
    );
    const form = new URLSearchParams(body.toString());
    assertValidInput(form.get('client_id') === APP_KEY, 'unknown client_id');
    switch (form.get('grant_type')) {
      case 'authorization_code':
        return this.redeemCode(form);
      case 'refresh_token':
        assertValidGrant(this.refreshTokens.has(form.get('refresh_token')));
        return this.issueAccessToken();
      default:
        throw new HttpError(400, { error: 'unsupported_grant_type' });
    }
  }

  handleRevoke(request) {
    assertValidInput(parseRpcArgument(request) === null, 'expected null');
    this.revokeAllTokens();
    return null;
  }

  redeemCode(form) {
    const query = this.authorizationsByCode.get(form.get('code'));
    this.authorizationsByCode.delete(form.get('code'));
    assertValidGrant(
      query &&
        form.get('redirect_uri') === REDIRECT_URI &&
        matchesChallenge(
          form.get('code_verifier'),
          query.get('code_challenge'),
        ),
    );
    if (query.get('token_access_type') !== 'offline') {
      return this.issueAccessToken();
    }
    const refreshToken = randomUUID();
    this.refreshTokens.add(refreshToken);
    return { ...this.issueAccessToken(), refresh_token: refreshToken };
  }

  issueAccessToken() {
    const accessToken = `sl.${randomUUID()}`;
    this.accessTokens.set(accessToken, { isExpired: false });
    return {
      access_token: accessToken,
      token_type: 'bearer',
      expires_in: 14400,
    };
  }
}
