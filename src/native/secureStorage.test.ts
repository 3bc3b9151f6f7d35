import * as keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => require('../../test/keychainMock'));

beforeEach(() => jest.resetAllMocks());

describe('getSecret', () => {
  it('returns the password of the item, without access control', async () => {
    keychain.getGenericPassword.mockResolvedValue({ password: 'token' });

    expect(await secureStorage.getSecret('dropboxToken')).toBe('token');
    expect(keychain.getGenericPassword).toHaveBeenCalledWith({
      service: 'dropboxToken',
    });
  });

  it('returns null for a missing item', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await secureStorage.getSecret('passcodeHash')).toBeNull();
  });
});

describe('setSecret', () => {
  it('writes an item that needs no prompt and stays on this phone', async () => {
    keychain.setGenericPassword.mockResolvedValue({ service: 'passcodeHash' });

    await secureStorage.setSecret('passcodeHash', 'hash');

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'passcodeHash',
      'hash',
      {
        service: 'passcodeHash',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it('rejects when the library resolves with false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(
      secureStorage.setSecret('passcodeHash', 'hash'),
    ).rejects.toThrow('returned false');
  });
});

describe('clearSecrets', () => {
  it("also removes the authenticator's items", async () => {
    await secureStorage.clearSecrets();

    expect(keychain.resetGenericPassword.mock.calls.flat()).toEqual([
      { service: 'passcodeHash' },
      { service: 'dropboxToken' },
      { service: 'biometricCheck' },
      { service: 'screenLockCheck' },
    ]);
  });
});
