import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../platform/security';

/** Listed here because enumerating protected items shows a prompt on iOS. */
const KEYCHAIN_SERVICES = [
  'passcodeHash',
  'dropboxToken',
  'biometricCheck',
  'screenLockCheck',
] as const;

export type KeychainService = (typeof KEYCHAIN_SERVICES)[number];

async function removeItem(service: KeychainService): Promise<void> {
  await resetGenericPassword({ service });
}

export const secureStorage: SecureStorage = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for "${name}"`);
    }
  },

  removeSecret: removeItem,

  async clearSecrets() {
    await Promise.all(KEYCHAIN_SERVICES.map(removeItem));
  },
};
