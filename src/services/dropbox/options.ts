import type { Lifecycle, Links } from '../../platform/device';
import type { SecureStorage } from '../../platform/security';

export const DROPBOX_ENDPOINTS = {
  authorizeUrl: 'https://www.dropbox.com/oauth2/authorize',
  apiUrl: 'https://api.dropboxapi.com',
  contentUrl: 'https://content.dropboxapi.com',
};

export interface DropboxOptions {
  appKey: string;
  endpoints: typeof DROPBOX_ENDPOINTS;
  secureStorage: SecureStorage;
  links: Links;
  lifecycle: Lifecycle;
  /** Must be cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}
