import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { BackupRemoteError } from '../../platform/backupRemote';
import { loadJsonSecret } from '../loadJsonSecret';
import type { AuthorizationGrant } from './authorization';
import { sendRequest, type HttpRequest } from './httpRequest';
import type { DropboxOptions } from './options';
import { createResponseError, hasErrorTag, parseResponse } from './responses';

const accessTokenSchema = z.object({ access_token: z.string() });
const tokensSchema = accessTokenSchema.extend({ refresh_token: z.string() });

type Tokens = z.infer<typeof tokensSchema>;

function saveTokens(
  { secureStorage }: DropboxOptions,
  tokens: Tokens,
): Promise<void> {
  return secureStorage.setSecret('dropboxToken', JSON.stringify(tokens));
}

export function removeTokens({ secureStorage }: DropboxOptions): Promise<void> {
  return secureStorage.removeSecret('dropboxToken');
}

async function loadTokens(options: DropboxOptions): Promise<Tokens> {
  const tokens = await loadJsonSecret(
    options.secureStorage,
    'dropboxToken',
    tokensSchema,
  );
  if (tokens === null) {
    await removeTokens(options);
    throw new BackupRemoteError(
      'unauthorized',
      'dropboxToken is missing or unreadable',
    );
  }
  return tokens;
}

function sendTokenRequest(
  { appKey, endpoints }: DropboxOptions,
  parameters: Record<string, string>,
): Promise<AxiosResponse> {
  return sendRequest({
    method: 'POST',
    url: `${endpoints.apiUrl}/oauth2/token`,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: new URLSearchParams({ client_id: appKey, ...parameters }).toString(),
  });
}

/** Removes the stored tokens and rejects when `response` refuses them. */
async function assertAuthorized(
  options: DropboxOptions,
  response: AxiosResponse,
): Promise<void> {
  if (response.status === 401 || hasErrorTag(response, 'invalid_grant')) {
    await removeTokens(options);
    throw createResponseError('unauthorized', response);
  }
}

/** Exchanges `grant` for tokens and stores them. */
export async function redeemGrant(
  options: DropboxOptions,
  grant: AuthorizationGrant,
): Promise<void> {
  const response = await sendTokenRequest(options, {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  await saveTokens(options, parseResponse(response, tokensSchema));
}

async function refreshTokens(
  options: DropboxOptions,
  expiredTokens: Tokens,
): Promise<Tokens> {
  const response = await sendTokenRequest(options, {
    grant_type: 'refresh_token',
    refresh_token: expiredTokens.refresh_token,
  });
  await assertAuthorized(options, response);
  const tokens = {
    ...expiredTokens,
    ...parseResponse(response, accessTokenSchema),
  };
  await saveTokens(options, tokens);
  return tokens;
}

function addAuthorization(request: HttpRequest, tokens: Tokens): HttpRequest {
  return {
    ...request,
    headers: {
      ...request.headers,
      Authorization: `Bearer ${tokens.access_token}`,
    },
  };
}

/** Refreshes an expired access token and repeats `request` once. */
export async function sendAuthorizedRequest(
  options: DropboxOptions,
  request: HttpRequest,
): Promise<AxiosResponse> {
  const tokens = await loadTokens(options);
  let response = await sendRequest(addAuthorization(request, tokens));
  if (hasErrorTag(response, 'expired_access_token')) {
    const newTokens = await refreshTokens(options, tokens);
    response = await sendRequest(addAuthorization(request, newTokens));
  }
  await assertAuthorized(options, response);
  return response;
}
